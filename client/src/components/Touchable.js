import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../styles/tokens';

/** The base of every control: a role, a 44-point target, and a pressed look. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}

      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
});
