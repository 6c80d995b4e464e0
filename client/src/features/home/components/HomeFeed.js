import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { LeftOutNotice } from '../../../components/LeftOutNotice';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { Section } from '../../../components/Section';
import { useBottomInsets } from '../../../hooks/useBottomInsets';
import { useCatalogRefresh } from '../../../hooks/useCatalogRefresh';
import { useMatches } from '../../../hooks/useMatches';
import { useRunAction } from '../../../hooks/useRunAction';
import { useFilterStore, useMembers, usePreferenceStore } from '../../../hooks/useStores';
import { NO_ACTIVITY_FILTERS } from '../../../stores/filterStore';
import { useHighlights } from '../hooks/useHighlights';
import { AccessWarning } from './AccessWarning';
import { PlaceCarousel } from './PlaceCarousel';
import { RegionExplorer } from './RegionExplorer';
import { Shortcuts } from './Shortcuts';
import { TripCard } from './TripCard';

export function HomeFeed() {
  const navigation = useNavigation();
  const { aboveTabBar } = useBottomInsets();
  const refreshProps = useCatalogRefresh();
  const matches = useMatches();
  const { freePlaces, comparablePlaces, foodPlaces } = useHighlights(matches);
  const hasGroup = useMembers().length > 0;
  const updateActivityFilters = useFilterStore((state) => state.updateActivityFilters);
  const savePreference = usePreferenceStore((state) => state.savePreference);
  const runAction = useRunAction();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  // Home counts only what fits the group, so the list that it opens does too.
  function openActivities(filters) {
    updateActivityFilters({ ...NO_ACTIVITY_FILTERS, ...filters });
    runAction(() => savePreference('isGroupFilterOn', true));
    navigation.navigate('Activities');
  }

  return (
    <ScrollBody
      ref={scrollRef}
      bottomInset={aboveTabBar}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <Shortcuts />
      <TripCard matchCount={matches.places.length} />
      <LeftOutNotice />
      <AccessWarning />
      <PlaceCarousel
        title={hasGroup ? 'Free, and fits everyone' : 'Free to enjoy'}
        places={freePlaces}
        optionsByPlaceId={matches.optionsByPlaceId}
        onSeeAll={() => openActivities({ category: 'free' })}
      />
      <RegionExplorer places={matches.places} onSelect={(region) => openActivities({ region })} />
      <PlaceCarousel
        title="Tours worth comparing"
        places={comparablePlaces}
        optionsByPlaceId={matches.optionsByPlaceId}
        onSeeAll={() => openActivities({})}
      />
      <PlaceCarousel
        title="Where to eat"
        places={foodPlaces}
        onSeeAll={() => navigation.navigate('Food')}
      />
      <Section title="Good to know">
        <RowGroup>
          <ListRow
            icon="bulb-outline"
            title="Island tips"
            subtitle="Ocean safety, driving, weather and more"
            onPress={() => navigation.navigate('Tips')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="My Data"
            subtitle="See or delete what’s on this phone"
            onPress={() => navigation.navigate('MyData')}
          />
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
