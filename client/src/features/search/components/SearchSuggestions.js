import { searchCatalog } from '@kakou/core';
import { useMemo } from 'react';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { useCatalogIndex } from '../../../hooks/useStores';

const SUGGESTION_GROUPS = [
  {
    title: 'Things to do',
    icon: 'compass-outline',
    queries: ['Beach', 'Snorkel', 'Falls', 'Lookout', 'Helicopter', 'Lūʻau', 'Garden'],
  },
  {
    title: 'Something to eat',
    icon: 'restaurant-outline',
    queries: ['Shave ice', 'Poke', 'Hawaiian', 'Coffee'],
  },
  {
    title: 'Around the island',
    icon: 'location-outline',
    queries: ['Hanalei', 'Poʻipū', 'Kōkeʻe', 'Wailua', 'Nā Pali'],
  },
];

/** Offers only the suggestions that the current catalog has results for. */
export function SearchSuggestions({ onSelect }) {
  const catalogIndex = useCatalogIndex();
  const groups = useMemo(
    () =>
      SUGGESTION_GROUPS.map((group) => ({
        ...group,
        queries: group.queries.filter((query) => searchCatalog(catalogIndex, query).length > 0),
      })).filter(({ queries }) => queries.length > 0),
    [catalogIndex],
  );

  return groups.map(({ title, icon, queries }) => (
    <Section key={title} title={title}>
      <Row>
        {queries.map((query) => (
          <Chip key={query} icon={icon} label={query} onPress={() => onSelect(query)} />
        ))}
      </Row>
    </Section>
  ));
}
