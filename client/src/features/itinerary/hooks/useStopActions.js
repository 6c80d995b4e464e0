import { useRunAction } from '../../../hooks/useRunAction';
import { useItineraryStore, useShowToast } from '../../../hooks/useStores';
import { getStopName } from '../describeStop';

/** Returns the stop as it stands now, so that its price and people no longer count as changed. */
export function getCurrentStop({ stop, participants, cost }) {
  return { ...stop, memberIds: participants.map(({ id }) => id), plannedTotal: cost };
}

export function useStopActions() {
  const saveStop = useItineraryStore((state) => state.saveStop);
  const deleteStop = useItineraryStore((state) => state.deleteStop);
  const runAction = useRunAction();
  const showToast = useShowToast();

  function offerUndo(message, previousStop) {
    showToast({
      message,
      actionLabel: 'Undo',
      onAction: () => runAction(() => saveStop(previousStop)),
    });
  }

  return {
    offerUndo,
    acceptChanges: (evaluation) => runAction(() => saveStop(getCurrentStop(evaluation))),
    async removeStop(evaluation) {
      if (await runAction(() => deleteStop(evaluation.stop.id))) {
        offerUndo(`Removed ${getStopName(evaluation)}`, evaluation.stop);
      }
    },
  };
}
