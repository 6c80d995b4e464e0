import { ScrollView } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/**
 * With `isSelected` it is a checkbox or, by `role`, a radio; without, a button.
 * `isInGrid` lines chips up three to a Row.
 */
export function Chip({ label, icon, isSelected, isInGrid = false, role, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'primary';
  const iconName = isSelected && !isInGrid ? 'checkmark' : icon;
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-checked={isSelected}
      style={[styles.chip, isInGrid && styles.gridChip, isSelected && styles.selected]}
      {...touchableProps}
    >
      {iconName && <Icon name={iconName} size={17} color={color} />}
      <ThemedText variant="secondary" weight="semibold" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, to the edges of a parent with the usual gutter. */
export function ChipScroller(scrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
      {...scrollViewProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.md - 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  gridChip: { minWidth: '31.4%', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
