import { View } from 'react-native';
import { createStylesHook } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `labelsByValue` maps each value to the text of its segment. */
export function SegmentedControl({ label, labelsByValue, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {Object.entries(labelsByValue).map(([segmentValue, segmentLabel]) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segmentValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <ThemedText weight="semibold" color={isSelected ? 'onPrimary' : 'primary'}>
              {segmentLabel}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.subtle,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control - 3,
  },
  selected: { backgroundColor: colors.primary },
}));
