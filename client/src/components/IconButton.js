import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { RADII } from '../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  label,
  color = 'text',
  fill = 'card',
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
