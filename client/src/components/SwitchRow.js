import { Pressable, Switch, View } from 'react-native';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { RADII, SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** The system switch is the accessible control; a tap on the text beside it toggles too. */
export function SwitchRow({ icon, title, subtitle, value, onChange, maxFontSizeMultiplier }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        {icon && <Icon name={icon} color="primary" />}
        <View style={styles.text}>
          <ThemedText weight="semibold" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {title}
          </ThemedText>
          <ThemedText
            variant="secondary"
            color="secondary"
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {subtitle}
          </ThemedText>
        </View>
      </Pressable>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.inputBorder, true: colors.switchOn }}
        thumbColor={colors.onHeader}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm - 2,
  },
  text: { flex: 1 },
}));
