import { useParticipants } from '../../../hooks/useParticipants';
import { useRunAction } from '../../../hooks/useRunAction';
import { usePreferenceStore, useTrip } from '../../../hooks/useStores';
import { describeGroupAndTrip } from '../../../utils/describeGroup';

/** The filter is off while there is neither a group nor a trip to filter by. */
export function useGroupFilter() {
  const { isGroupFilterOn, savePreference } = usePreferenceStore();
  const summary = describeGroupAndTrip(useParticipants(), useTrip());
  const runAction = useRunAction();
  const isAvailable = summary !== '';
  return {
    summary,
    isAvailable,
    isOn: isAvailable && isGroupFilterOn,
    setIsOn: (isOn) => runAction(() => savePreference('isGroupFilterOn', isOn)),
  };
}
