import { searchCatalog } from '@kakou/core';
import { useMemo } from 'react';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SceneImage } from '../../../components/SceneImage';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { useCatalogIndex } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';

const SCENES_BY_QUERY = {
  Beach: 'beach',
  Snorkel: 'reef',
  Falls: 'waterfall',
  Lookout: 'canyon',
  Helicopter: 'helicopter',
  Lūʻau: 'luau',
  'Shave ice': 'shave-ice',
  Poke: 'poke-bowl',
  Coffee: 'coffee',
};
const AREA_QUERIES = ['Hanalei', 'Poʻipū', 'Kōkeʻe', 'Wailua', 'Nā Pali', 'Waimea'];

/** Offers only the suggestions that the current catalog has results for. */
export function SearchSuggestions({ onSelect }) {
  const styles = useStyles();
  const catalogIndex = useCatalogIndex();
  const [topics, areas] = useMemo(
    () =>
      [Object.keys(SCENES_BY_QUERY), AREA_QUERIES].map((queries) =>
        queries.filter((query) => searchCatalog(catalogIndex, query).length > 0),
      ),
    [catalogIndex],
  );

  return (
    <>
      {topics.length > 0 && (
        <Section title="Ideas to try">
          <Row>
            {topics.map((query) => (
              <Touchable key={query} onPress={() => onSelect(query)} style={styles.tile}>
                <SceneImage scene={SCENES_BY_QUERY[query]} style={styles.picture} />
                <ThemedText
                  variant="secondary"
                  weight="semibold"
                  maxFontSizeMultiplier={1.4}
                  style={styles.label}
                >
                  {query}
                </ThemedText>
              </Touchable>
            ))}
          </Row>
        </Section>
      )}
      {areas.length > 0 && (
        <Section title="Around the island">
          <Row>
            {areas.map((query) => (
              <Chip
                key={query}
                isInGrid
                icon="location-outline"
                label={query}
                onPress={() => onSelect(query)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picture: { height: 80 },
  label: { padding: SPACING.sm, textAlign: 'center' },
}));
