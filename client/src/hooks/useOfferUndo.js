import { SAVE_FAILED_MESSAGE } from './useRunAction';
import { useServices } from './useServices';
import { useShowToast } from './useStores';

/** Returns `offerUndo(toast, undoChange)`. If `undoChange()` fails, Undo is offered again. */
export function useOfferUndo() {
  const { errorReporter } = useServices();
  const showToast = useShowToast();

  return function offerUndo(toast, undoChange) {
    async function handleUndo() {
      try {
        await undoChange();
      } catch (error) {
        errorReporter.reportError(error);
        offerUndo({ ...toast, message: SAVE_FAILED_MESSAGE, isError: true }, undoChange);
      }
    }
    showToast({ ...toast, actionLabel: 'Undo', onAction: handleUndo });
  };
}
