import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDiscardGuard } from './useDiscardGuard';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';
import { useToastStore } from './useStores';

/**
 * The behavior of a screen that edits one record. Leaving with `hasChanges` asks first.
 * `submitForm(write)` closes the screen once `write()` succeeds; otherwise the input stays.
 */
export function useFormScreen({ hasChanges }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const hideToast = useToastStore((state) => state.hideToast);
  const runAction = useRunAction();
  const [status, setStatus] = useState('editing');
  useDiscardGuard(hasChanges && status !== 'saved');

  // Runs after the render that lifts the guard above.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  async function submitForm(write) {
    // An open keyboard would cover the toast of a failed write.
    Keyboard.dismiss();
    hideToast();
    setStatus('saving');
    const isSaved = await runAction(write);
    if (isSaved) haptics.notifySuccess();
    setStatus(isSaved ? 'saved' : 'editing');
    return isSaved;
  }

  return { isSaving: status !== 'editing', submitForm };
}
