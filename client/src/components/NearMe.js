import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLinks } from '../hooks/useLinks';
import { useLocationStore } from '../hooks/useStores';
import { SPACING } from '../styles/tokens';
import { HeaderButton } from './HeaderButton';
import { Notice } from './Notice';
import { Row } from './Row';
import { TextButton } from './TextButton';

const FAILURE_REASONS = {
  denied: 'Kākou isn’t allowed to use your location',
  disabled: 'Location is switched off on this phone',
  timeout: 'We couldn’t find your location in time',
};

export function NearMeButton() {
  const { status, startNearMe, stopNearMe } = useLocationStore();
  const isOn = status === 'found' || status === 'locating';
  return (
    <HeaderButton
      role="switch"
      aria-checked={isOn}
      label="Near me"
      icon={isOn ? 'navigate' : 'navigate-outline'}
      isActive={isOn}
      isBusy={status === 'locating'}
      onPress={isOn ? stopNearMe : startNearMe}
    />
  );
}

/** Says why a list is sorted by name although "Near me" was tapped. */
export function NearMeNotice() {
  const { status, startNearMe, stopNearMe } = useLocationStore();
  const { openSettings } = useLinks();
  const reason = FAILURE_REASONS[status];
  useAnnouncement(reason);
  if (!reason) return null;

  function handleOpenSettings() {
    stopNearMe();
    openSettings();
  }

  return (
    <Notice icon="location-outline" lines={[`${reason}, so the list is sorted by name.`]}>
      <Row gap="xl" style={styles.actions}>
        {status === 'denied' ? (
          <TextButton label="Open Settings" onPress={handleOpenSettings} />
        ) : (
          <TextButton label="Try again" onPress={startNearMe} />
        )}
        <TextButton label="Dismiss" onPress={stopNearMe} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
