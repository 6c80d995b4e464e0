import { StyleSheet, View } from 'react-native';
import { IconText } from '../../../components/IconText';
import { SPACING } from '../../../styles/tokens';

function describeWarning({ type, otherStop, advisory }, stop) {
  switch (type) {
    case 'overlap':
      return {
        icon: 'time',
        color: 'warning',
        text:
          otherStop.placeId === stop.placeId
            ? 'Already in your trip at this time'
            : `Overlaps with ${otherStop.placeName}`,
      };
    case 'hazard':
      return { icon: 'warning', color: 'error', text: advisory.title };
    case 'reservation':
      return { icon: 'ticket', color: 'warning', text: advisory.title };
    case 'noAdult':
      return { icon: 'people', color: 'warning', text: 'No adult is going' };
    default:
      throw new Error(`Unknown warning type "${type}"`);
  }
}

export function StopWarnings({ evaluation: { stop, warnings } }) {
  if (warnings.length === 0) return null;
  return (
    <View style={styles.warnings}>
      {warnings
        .map((warning) => describeWarning(warning, stop))
        .map(({ icon, color, text }, warningIndex) => (
          <IconText key={warningIndex} icon={icon} color={color} weight="semibold">
            {text}
          </IconText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { width: '100%', gap: SPACING.xs },
});
