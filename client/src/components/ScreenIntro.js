import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { SPACING } from '../styles/tokens';
import { ThemedText } from './ThemedText';

export function ScreenIntro({ title, text }) {
  return (
    <View style={styles.intro}>
      <ThemedText variant={useIsShortScreen() ? 'section' : 'title'} role="heading">
        {title}
      </ThemedText>
      <ThemedText color="secondary">{text}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs },
});
