import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

/**
 * The behavior of a screen that edits one record. Leaving with `hasChanges` asks first.
 * `submitForm(write)` closes the screen once `write()` succeeds; otherwise the input stays.
 */
export function useFormScreen({ hasChanges }) {
  const navigation = useNavigation();
  const { dialogs, haptics } = useServices();
  const runAction = useRunAction();
  const [status, setStatus] = useState('editing');

  usePreventRemove(hasChanges && status !== 'saved', async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // Runs after the render that lifts the guard above.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  async function submitForm(write) {
    // An open keyboard would cover the toast of a failed write.
    Keyboard.dismiss();
    setStatus('saving');
    const isSaved = await runAction(write);
    if (isSaved) haptics.notifySuccess();
    setStatus(isSaved ? 'saved' : 'editing');
    return isSaved;
  }

  return { isSaving: status !== 'editing', submitForm };
}
