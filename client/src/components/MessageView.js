import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { RADII, SPACING } from '../styles/tokens';
import { Button } from './Button';
import { SceneImage } from './SceneImage';
import { ThemedText } from './ThemedText';

/**
 * An empty or error state: a picture, a title, one sentence and one action. With
 * `isPictureOptional`, a short screen drops the picture.
 */
export function MessageView({
  scene,
  title,
  text,
  actionLabel,
  actionIcon,
  onAction,
  isBusy,
  isPictureOptional,
}) {
  const hasPicture = !(useIsShortScreen() && isPictureOptional);
  return (
    <View style={styles.container}>
      {hasPicture && <SceneImage scene={scene} style={styles.picture} />}
      <ThemedText variant="section" role="heading" style={styles.text}>
        {title}
      </ThemedText>
      <ThemedText color="secondary" style={styles.text}>
        {text}
      </ThemedText>
      {actionLabel ? (
        <Button
          label={actionLabel}
          icon={actionIcon}
          isBusy={isBusy}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  picture: { width: 208, height: 144, marginBottom: SPACING.lg, borderRadius: RADII.sheet },
  text: { maxWidth: 310, textAlign: 'center' },
  action: { minWidth: 180, marginTop: SPACING.lg },
});
