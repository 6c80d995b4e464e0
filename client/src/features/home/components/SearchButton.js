import { Icon } from '../../../components/Icon';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../hooks/useTheme';
import { BAR_FONT_SCALE, RADII, SPACING } from '../../../styles/tokens';

export function SearchButton({ onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label="Search the guide" onPress={onPress} style={styles.button}>
      <Icon name="search" color="secondary" />
      <ThemedText
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        style={styles.text}
      >
        Beaches, tours, shave ice…
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}));
