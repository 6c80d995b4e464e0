import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ThemedText } from './ThemedText';

/** A live figure with its caption, beside the button of an ActionBar. */
export function FooterFigure({ figure, caption }) {
  useAnnouncement(`${figure} ${caption}`);
  return (
    <View accessible>
      <ThemedText variant="section">{figure}</ThemedText>
      <ThemedText variant="secondary" color="secondary">
        {caption}
      </ThemedText>
    </View>
  );
}
