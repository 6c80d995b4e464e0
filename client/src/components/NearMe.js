import { useLinks } from '../hooks/useLinks';
import { useLocationStore } from '../hooks/useStores';
import { HeaderButton } from './HeaderButton';
import { Notice } from './Notice';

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
  const { status, startNearMe } = useLocationStore();
  const { openSettings } = useLinks();
  if (!FAILURE_REASONS[status]) return null;
  return (
    <Notice
      icon="location-outline"
      lines={[`${FAILURE_REASONS[status]}, so the list is sorted by name.`]}
      actionLabel={status === 'denied' ? 'Open Settings' : 'Try again'}
      onAction={status === 'denied' ? openSettings : startNearMe}
    />
  );
}
