import { useServices } from './useServices';
import { useShowToast } from './useStores';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Free up space on your phone and try again.';

/**
 * Returns `runAction(action, errorMessage)`. It awaits `action()` and resolves to whether that
 * succeeded; a failure is reported, and shown in a toast.
 */
export function useRunAction() {
  const { errorReporter } = useServices();
  const showToast = useShowToast();

  return async function runAction(action, errorMessage = SAVE_FAILED_MESSAGE) {
    try {
      await action();
      return true;
    } catch (error) {
      errorReporter.reportError(error);
      showToast({ message: errorMessage, isError: true });
      return false;
    }
  };
}
