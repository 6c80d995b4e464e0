import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';

const PRIVACY_PARAGRAPHS = [
  'Your group, dates, plans and notes are stored on this phone and are never sent to us. An iPhone backup can include them. Kākou has no ads and no tracking.',
  'Your location is read only while Near me is on, and stays on the phone.',
  'Your app store handles payment. Google Maps, YouTube, Vimeo and booking or review sites see a request only when you open them.',
];

const CREDIT_PARAGRAPHS = [
  'Place locations: USGS Geographic Names, Hawaiʻi DLNR Nā Ala Hele and Wikipedia. Coastline © OpenStreetMap contributors.',
  'Guide text marked “Not checked on site” was written by an AI model. Follow signs and lifeguards first.',
  'Typeface: Source Sans 3 (SIL Open Font License). Icons: Ionicons (MIT License).',
];

function TextSection({ title, paragraphs }) {
  return (
    <Section title={title}>
      <Card>
        {paragraphs.map((paragraph) => (
          <ThemedText key={paragraph} color="secondary">
            {paragraph}
          </ThemedText>
        ))}
      </Card>
    </Section>
  );
}

export function PrivacySection() {
  return <TextSection title="Privacy" paragraphs={PRIVACY_PARAGRAPHS} />;
}

export function CreditsSection() {
  return <TextSection title="Credits" paragraphs={CREDIT_PARAGRAPHS} />;
}
