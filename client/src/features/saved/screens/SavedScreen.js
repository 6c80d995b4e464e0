import { CardList } from '../../../components/CardList';
import { HeaderButton } from '../../../components/HeaderButton';
import { MessageView } from '../../../components/MessageView';
import { ResultCount } from '../../../components/ResultCount';
import { TabScreen } from '../../../components/TabScreen';
import { useCatalogIndex, useFavoriteStore } from '../../../hooks/useStores';
import { useVisitDays } from '../../../hooks/useVisitDays';
import { formatCount } from '../../../utils/formatNumbers';
import { FavoriteRow } from '../components/FavoriteRow';

export function SavedScreen({ navigation }) {
  const favorites = useFavoriteStore((state) => state.favorites);
  const hasCatalog = useCatalogIndex() !== null;
  const days = useVisitDays();

  const itineraryButton = hasCatalog && (
    <HeaderButton
      icon="calendar-outline"
      label="Itinerary"
      onPress={() => navigation.navigate('Itinerary')}
    />
  );

  return (
    <TabScreen title="Saved" action={itineraryButton}>
      <CardList
        isInTab
        data={favorites}
        keyExtractor={(favorite) => favorite.placeId}
        // The key keeps a recycled cell from inheriting another row's swipe position.
        renderItem={({ item }) => <FavoriteRow key={item.placeId} favorite={item} days={days} />}
        header={
          favorites.length > 0 && (
            <ResultCount
              text={`${formatCount(favorites.length, 'place')} · Swipe left to delete`}
            />
          )
        }
        emptyView={
          <MessageView
            scene="pier"
            title="Nothing saved yet"
            text="Tap Save on any place to keep it here, with your own note."
            actionLabel="Browse activities"
            onAction={() => navigation.navigate('Activities')}
          />
        }
      />
    </TabScreen>
  );
}
