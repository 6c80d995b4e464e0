import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** A line of secondary text after a small icon. */
export function IconText({
  icon,
  color = 'secondary',
  iconColor = color,
  weight,
  children,
  ...viewProps
}) {
  return (
    <View style={styles.line} {...viewProps}>
      <Icon name={icon} size={16} color={iconColor} style={styles.icon} />
      <ThemedText variant="secondary" color={color} weight={weight} style={styles.text}>
        {children}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.xs + 2 },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});
