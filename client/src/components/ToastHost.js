import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { useDeviceStore, useToastStore } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { MOTION_DURATION_MS, RADII, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';

const MESSAGE_DURATION_MS = 4500;
const ACTION_DURATION_MS = 10_000;
const SCREEN_READER_DURATION_MS = 60_000;

export function ToastHost() {
  const styles = useStyles();
  const { toast, hideToast } = useToastStore();
  const { aboveTabBar } = useBottomInsets();
  const { top } = useSafeAreaInsets();

  const isScreenReaderOn = useDeviceStore((state) => state.isScreenReaderOn);

  useEffect(() => {
    if (!toast) return undefined;
    const { message, actionLabel } = toast;
    AccessibilityInfo.announceForAccessibility(
      actionLabel ? `${message}. ${actionLabel} is at the bottom of the screen.` : message,
    );
    const actionDurationMs = isScreenReaderOn ? SCREEN_READER_DURATION_MS : ACTION_DURATION_MS;
    const timer = setTimeout(hideToast, actionLabel ? actionDurationMs : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast, isScreenReaderOn]);

  function handleAction() {
    hideToast();
    toast.onAction();
  }

  if (!toast) return null;
  return (
    <View
      style={[styles.host, toast.isAtTop ? { top: top + SPACING.sm } : { bottom: aboveTabBar }]}
    >
      <Animated.View
        role="alert"
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={styles.toast}
      >
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onHeader" />
        <ThemedText color="onHeader" style={styles.message}>
          {toast.message}
        </ThemedText>
        {toast.onAction && (
          <TextButton label={toast.actionLabel} color="accent" onPress={handleAction} />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.headerControl,
    backgroundColor: colors.header,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
