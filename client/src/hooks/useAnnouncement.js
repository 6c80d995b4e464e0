import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes while its screen is focused. */
export function useAnnouncement(message) {
  const navigation = useNavigation();
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessage.current && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message, navigation]);
}
