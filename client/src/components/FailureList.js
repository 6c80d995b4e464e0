import { isMeasurementNeeded } from '@kakou/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useUnitSystem } from '../hooks/useStores';
import { SPACING } from '../styles/tokens';
import { describeFailure, getMeasurementName } from '../utils/describeFailure';
import { selectMainFailures } from '../utils/selectMainFailures';
import { IconText } from './IconText';
import { TextButton } from './TextButton';

/** Links to the form of each member whose missing measurement is the only obstacle. */
export function MeasurementLinks({ failures }) {
  const navigation = useNavigation();
  const fixableFailures = selectMainFailures(failures).filter(isMeasurementNeeded);
  return fixableFailures.map(({ member, rule }) => (
    <TextButton
      key={member.id + rule}
      label={`Add ${member.nickname}’s ${getMeasurementName(rule)}`}
      icon="create-outline"
      onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
      style={styles.link}
    />
  ));
}

/** One line per member who cannot go, or per failure if a single member has them all. */
export function FailureList({ failures }) {
  const unitSystem = useUnitSystem();
  const mainFailures = selectMainFailures(failures);
  return (mainFailures.length > 1 ? mainFailures : failures).map((failure) => (
    <IconText
      key={failure.member.id + failure.rule}
      icon={isMeasurementNeeded(failure) ? 'help-circle' : 'close-circle'}
      iconColor={isMeasurementNeeded(failure) ? 'warning' : 'error'}
      color="text"
    >
      {describeFailure(failure, unitSystem)}
    </IconText>
  ));
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
