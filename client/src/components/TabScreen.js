import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalogIndex } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { BAR_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING } from '../styles/tokens';
import { CatalogGate } from './CatalogGate';
import { FocusedStatusBar } from './FocusedStatusBar';
import { OfflineBanner } from './OfflineBanner';
import { ThemedText } from './ThemedText';

/** The frame of a tab: the navy header, then `children`. Both wait for the first catalog. */
export function TabScreen({ title, subtitle, action, headerControl, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasCatalog = useCatalogIndex() !== null;
  return (
    <View style={styles.screen}>
      <FocusedStatusBar barStyle="light" />
      <View style={[styles.header, { paddingTop: top + SPACING.sm }]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <ThemedText
              variant="header"
              color="onHeader"
              role="heading"
              maxFontSizeMultiplier={BAR_FONT_SCALE}
            >
              {title}
            </ThemedText>
            {subtitle ? (
              <ThemedText
                variant="secondary"
                color="onHeaderSecondary"
                maxFontSizeMultiplier={BAR_FONT_SCALE}
              >
                {subtitle}
              </ThemedText>
            ) : null}
          </View>
          {action}
        </View>
        {hasCatalog && headerControl}
      </View>
      <OfflineBanner />
      <CatalogGate>{children}</CatalogGate>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.header,
  },
  titleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: { flex: 1 },
}));
