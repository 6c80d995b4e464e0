import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { StackScreen } from '../../../components/StackScreen';
import { SPACING } from '../../../styles/tokens';

const STEPS = [1, 2, 3];

export function StepScreen({ step, children, ...screenProps }) {
  return (
    <StackScreen
      title="Family Search"
      subtitle={`Step ${step} of ${STEPS.length}`}
      {...screenProps}
    >
      <View style={styles.steps}>
        {STEPS.map((stepNumber) => (
          <ProgressBar key={stepNumber} fraction={stepNumber <= step ? 1 : 0} style={styles.step} />
        ))}
      </View>
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  step: { flex: 1 },
});
