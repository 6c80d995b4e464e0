import { PASS_DURATION_MS, TRIAL_DURATION_MS } from '@kakou/core';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { ScreenIntro } from '../../../components/ScreenIntro';
import { ThemedText } from '../../../components/ThemedText';
import { useAccessStore, useDeviceStore } from '../../../hooks/useStores';
import { SPACING } from '../../../styles/tokens';
import { formatCount } from '../../../utils/formatNumbers';

const PERIODS = {
  trial: { label: 'Free trial', tone: 'warning', durationMs: TRIAL_DURATION_MS },
  pass: { label: '30-day pass', tone: 'success', durationMs: PASS_DURATION_MS },
};

function describeTimeLeft(milliseconds) {
  const totalMinutes = Math.max(1, Math.ceil(milliseconds / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  if (hours >= 48) return `${formatCount(Math.round(hours / 24), 'day')} left`;
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'left']
    .filter(Boolean)
    .join(' ');
}

export function AccessStatus() {
  const { kind, endsAt } = useAccessStore((state) => state.access);
  const hasHadPass = useAccessStore((state) => state.passExpiresAt !== null);
  const now = useDeviceStore((state) => state.now);

  if (kind === 'expired') {
    return (
      <ScreenIntro
        title={`Your ${hasHadPass ? 'pass' : 'free trial'} has ended`}
        text="Your group, trip and saved places are still here. A pass opens the guide for 30 days."
      />
    );
  }

  const { label, tone, durationMs } = PERIODS[kind];
  const millisecondsLeft = new Date(endsAt) - now;
  return (
    <View style={styles.status}>
      <Row isSpread>
        <ThemedText variant="title" role="heading">
          {describeTimeLeft(millisecondsLeft)}
        </ThemedText>
        <Badge label={label} tone={tone} />
      </Row>
      <ProgressBar fraction={Math.min(1, millisecondsLeft / durationMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, marginBottom: SPACING.xs },
});
