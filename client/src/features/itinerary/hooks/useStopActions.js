import { useOfferUndo } from '../../../hooks/useOfferUndo';
import { useRunAction } from '../../../hooks/useRunAction';
import { useItineraryStore } from '../../../hooks/useStores';
import { getStopName } from '../describeStop';

/** Returns the stop as it stands now, so that its price and people no longer count as changed. */
export function createAcceptedStop({ stop, participants, ownCost }) {
  return { ...stop, memberIds: participants.map(({ id }) => id), plannedTotal: ownCost };
}

export function useStopActions() {
  const saveStop = useItineraryStore((state) => state.saveStop);
  const deleteStop = useItineraryStore((state) => state.deleteStop);
  const runAction = useRunAction();
  const offerUndo = useOfferUndo();

  function offerRestore(message, previousStop) {
    offerUndo({ message }, () => saveStop(previousStop));
  }

  return {
    offerRestore,
    acceptChanges: (evaluation) => runAction(() => saveStop(createAcceptedStop(evaluation))),
    async removeStop(evaluation) {
      if (await runAction(() => deleteStop(evaluation.stop.id))) {
        offerRestore(`Removed ${getStopName(evaluation)}`, evaluation.stop);
      }
    },
  };
}
