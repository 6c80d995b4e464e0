import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../styles/tokens';

/** The base of every control: a role, a 44-point target, and pressed and disabled looks. */
export function Touchable({
  role = 'button',
  disabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
