import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export function TextButton({ label, icon, color = 'link', style, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <ThemedText variant="secondary" weight="bold" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
