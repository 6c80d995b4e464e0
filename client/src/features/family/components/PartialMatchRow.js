import { useMemo } from 'react';
import { View } from 'react-native';
import { MeasurementLinks } from '../../../components/FailureList';
import { PlaceRow } from '../../../components/PlaceRow';
import { ThemedText } from '../../../components/ThemedText';
import { useUnitSystem } from '../../../hooks/useStores';
import { createStylesHook } from '../../../hooks/useTheme';
import { RADII, SPACING } from '../../../styles/tokens';
import { describeFailure } from '../../../utils/describeFailure';
import { selectMainFailures } from '../../../utils/selectMainFailures';

function summarizeFailure(failure, unitSystem) {
  if (failure.rule !== 'minAge') return describeFailure(failure, unitSystem);
  return `${failure.member.nickname} is under the minimum age of ${failure.limit}.`;
}

export function PartialMatchRow({ match, participantCount, days }) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { place, option, eligibleMembers, failures } = match;
  const options = useMemo(() => [option], [option]);

  return (
    <PlaceRow place={place} options={options} days={days}>
      <View style={styles.explanation}>
        <ThemedText variant="secondary">
          <ThemedText variant="secondary" weight="bold">
            {`${eligibleMembers.length} of ${participantCount} can go. `}
          </ThemedText>
          {selectMainFailures(failures)
            .map((failure) => summarizeFailure(failure, unitSystem))
            .join(' ')}
        </ThemedText>
        <MeasurementLinks failures={failures} />
      </View>
    </PlaceRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  explanation: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.warningFill,
  },
}));
