import { getOpeningStatus } from '@kakou/core';
import { useCatalogIndex, useDeviceStore } from '../hooks/useStores';
import { describeOpeningStatus } from '../utils/describePlace';
import { Badge } from './Badge';

/** Renders nothing for a place without hours, or one whose closure has its own badge. */
export function OpeningStatus({ place }) {
  const catalogIndex = useCatalogIndex();
  const now = useDeviceStore((state) => state.now);
  const status = getOpeningStatus(catalogIndex, { placeId: place.id, now });
  if (!status || place.status !== 'open') return null;
  return (
    <Badge
      icon="time"
      tone={status.isOpen ? 'success' : 'neutral'}
      label={describeOpeningStatus(status)}
    />
  );
}
