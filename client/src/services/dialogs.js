import { Alert } from 'react-native';

export const dialogs = {
  /** Resolves to true only if the visitor presses the `confirmLabel` button. */
  confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) {
    return new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ];
      // On Android, the back button and a tap outside the dialog call onDismiss.
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  },
};
