import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ThemedText } from '../../../components/ThemedText';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import {
  useFavoriteStore,
  useItineraryStore,
  useMembers,
  useShowToast,
  useStores,
  useTrip,
} from '../../../hooks/useStores';
import { formatTripDates } from '../../../utils/formatDates';
import { formatCount, formatPeopleCount } from '../../../utils/formatNumbers';

export function StoredDataSection() {
  const { dialogs } = useServices();
  const { deleteVisitorData } = useStores();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const members = useMembers();
  const trip = useTrip();
  const favorites = useFavoriteStore((state) => state.favorites);
  const stopCount = useItineraryStore((state) => state.stops.length);
  const noteCount = favorites.filter(({ note }) => note).length;

  async function handleDelete() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete all your data?',
      message:
        'Your group, trip, itinerary, saved places and notes will be erased from this phone. Your trial or pass stays.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await runAction(deleteVisitorData, 'Couldn’t delete your data. Please try again.'))
    ) {
      showToast({ message: 'Your data is deleted.' });
    }
  }

  return (
    <Section title="On this phone">
      <RowGroup>
        <ListRow icon="people-outline" title="Group" subtitle={formatPeopleCount(members.length)} />
        <ListRow
          icon="calendar-outline"
          title="Trip"
          subtitle={trip ? formatTripDates(trip) : 'No dates'}
        />
        <ListRow icon="map-outline" title="Itinerary" subtitle={formatCount(stopCount, 'stop')} />
        <ListRow
          icon="bookmark-outline"
          title="Saved"
          subtitle={`${formatCount(favorites.length, 'place')}, ${formatCount(noteCount, 'note')}`}
        />
      </RowGroup>
      <Button
        label="Delete all my data"
        variant="danger"
        icon="trash-outline"
        onPress={handleDelete}
      />
      <ThemedText variant="secondary" color="secondary">
        You keep your trial or pass, and the guide.
      </ThemedText>
    </Section>
  );
}
