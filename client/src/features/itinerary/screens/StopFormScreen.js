import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { FooterFigure } from '../../../components/FooterFigure';
import { NoGroupMessage } from '../../../components/NoGroupMessage';
import { PlaceGate } from '../../../components/PlaceGate';
import { ScrollBody } from '../../../components/ScrollBody';
import { StackScreen } from '../../../components/StackScreen';
import { useFormScreen } from '../../../hooks/useFormScreen';
import { useItineraryStore, useMembers, useShowToast, useTrip } from '../../../hooks/useStores';
import { formatShortDate } from '../../../utils/formatDates';
import { formatPeopleCount } from '../../../utils/formatNumbers';
import { joinNicknames } from '../../../utils/formatText';
import { NoTripMessage } from '../components/NoTripMessage';
import { StopFields } from '../components/StopFields';
import { StopWarnings } from '../components/StopWarnings';
import { describeStopCost } from '../describeStop';
import { createAcceptedStop, useStopActions } from '../hooks/useStopActions';
import { useStopDraft } from '../hooks/useStopDraft';

/** Returns why the stop cannot be saved, or null. */
function getValidationError({ participants }, groupFailures) {
  if (participants.length === 0) return 'Choose who goes.';
  const ineligibleMembers = participants.filter((member) =>
    groupFailures.some((failure) => failure.member === member),
  );
  return ineligibleMembers.length > 0
    ? `${joinNicknames(ineligibleMembers)} can’t go on this one.`
    : null;
}

export function StopFormScreen({ route }) {
  const { placeId, ...draftOptions } = route.params;
  return (
    <PlaceGate placeId={placeId}>
      {(place) => <StopForm place={place} {...draftOptions} />}
    </PlaceGate>
  );
}

function StopForm({ place, offeringId, stopId }) {
  const navigation = useNavigation();
  const hasTrip = useTrip() !== null;
  const hasGroup = useMembers().length > 0;
  const saveStop = useItineraryStore((state) => state.saveStop);
  const showToast = useShowToast();
  const { offerRestore } = useStopActions();
  const draft = useStopDraft({ place, offeringId, stopId });
  const { isSaving, submitForm } = useFormScreen({ hasChanges: draft.hasChanges });
  const { evaluation, savedStop, date } = draft;

  async function handleSave() {
    const validationError = getValidationError(evaluation, draft.groupFailures);
    if (validationError) showToast({ message: validationError, isError: true });
    else if (await submitForm(() => saveStop(createAcceptedStop(evaluation)))) confirmSave();
  }

  function confirmSave() {
    if (savedStop) {
      offerRestore(
        date === savedStop.date ? 'Stop updated' : `Moved to ${formatShortDate(date)}`,
        savedStop,
      );
      return;
    }
    showToast({
      message: `Added to ${formatShortDate(date)}`,
      actionLabel: 'View',
      onAction: () => navigation.navigate('Itinerary', { date }, { pop: true }),
    });
  }

  const footer = hasGroup && evaluation && (
    <>
      <StopWarnings evaluation={evaluation} />
      <FooterFigure
        figure={describeStopCost(evaluation)}
        caption={`for ${formatPeopleCount(evaluation.participants.length)}`}
      />
      <Button
        label={savedStop ? 'Save stop' : `Add to ${formatShortDate(date)}`}
        isBusy={isSaving}
        onPress={handleSave}
      />
    </>
  );

  return (
    <StackScreen
      title={savedStop ? 'Move stop' : 'Add to trip'}
      subtitle={place.name}
      footer={footer}
    >
      <ScrollBody>
        {!hasTrip && <NoTripMessage />}
        {hasTrip && !hasGroup && <NoGroupMessage />}
        {hasTrip && hasGroup && <StopFields draft={draft} />}
      </ScrollBody>
    </StackScreen>
  );
}
