import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useCatalogIndex, useUnitSystem } from '../../../hooks/useStores';
import { describeLimits } from '../../../utils/describeFailure';

/** Shows the limits that every option shares. Price Compare shows each operator's own. */
export function LimitsSection({ place }) {
  const unitSystem = useUnitSystem();
  const phraseLists = useCatalogIndex()
    .getOptions(place.id)
    .map((option) => describeLimits(option, unitSystem));
  const sharedPhrases = phraseLists[0].filter((phrase) =>
    phraseLists.every((phrases) => phrases.includes(phrase)),
  );
  if (sharedPhrases.length === 0) return null;

  const hasOtherLimits = phraseLists.some((phrases) => phrases.length > sharedPhrases.length);
  return (
    <Section title="Who can go">
      <Row gap="xs">
        {sharedPhrases.map((phrase) => (
          <Badge key={phrase} label={phrase} />
        ))}
        {hasOtherLimits && <Badge tone="warning" label="Other limits vary by operator" />}
      </Row>
    </Section>
  );
}
