import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme';

/** Decorative: the control or the text beside it carries the meaning. `color` is a token name. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
