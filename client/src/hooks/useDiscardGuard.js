import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useServices } from './useServices';

/** While `hasChanges`, asks before the screen closes by Back, swipe or Android's back button. */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldDiscard = await dialogs.confirm({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
