import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { createStylesHook } from '../hooks/useTheme';
import { BAR_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../styles/tokens';
import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ThemedText } from './ThemedText';

const TITLE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE };

/** The frame of a pushed screen: Back, a title, and a footer that stays above the keyboard. */
export function StackScreen({ title, subtitle, action, footer, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // The keyboard covers the home bar, so the padding that clears it slides under the keyboard.
  const { aboveHomeBar } = useBottomInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.md - aboveHomeBar}
      style={styles.screen}
    >
      <FocusedStatusBar />
      <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
        <BackButton />
        <View style={styles.titles}>
          <ThemedText variant="rowTitle" role="heading" {...TITLE_PROPS}>
            {title}
          </ThemedText>
          {subtitle ? (
            <ThemedText variant="secondary" color="secondary" {...TITLE_PROPS}>
              {subtitle}
            </ThemedText>
          ) : null}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  titles: { flex: 1, alignItems: 'center' },
  action: { minWidth: MIN_TARGET_SIZE },
  body: { flex: 1 },
}));
