import { countDaysBetween } from '@kakou/core';
import { useToday, useTrip } from '../hooks/useStores';
import { describeTripExpiry } from '../utils/describeCoupon';
import { formatCount } from '../utils/formatNumbers';
import { Badge } from './Badge';

const SOON_DAY_COUNT = 7;

function describeTimeLeft(dayCount) {
  if (dayCount === null) return 'No expiry';
  return dayCount === 0 ? 'Ends today' : `${formatCount(dayCount, 'day')} left`;
}

/** Badges for the code, source and time left of a coupon. */
export function CouponDetails({ coupon }) {
  const today = useToday();
  const tripExpiry = describeTripExpiry(coupon, useTrip());
  const dayCount = coupon.expiresOn ? countDaysBetween(today, coupon.expiresOn) : null;
  const endsSoon = dayCount !== null && dayCount <= SOON_DAY_COUNT;
  const isOnline = coupon.source === 'online';
  return (
    <>
      {coupon.code ? <Badge tone="success" icon="ticket" label={`Code ${coupon.code}`} /> : null}
      <Badge
        icon={isOnline ? 'globe-outline' : 'newspaper-outline'}
        label={isOnline ? 'Online' : 'Print'}
      />
      <Badge
        icon="time-outline"
        tone={endsSoon && !tripExpiry ? 'warning' : 'neutral'}
        label={describeTimeLeft(dayCount)}
      />
      {tripExpiry && <Badge tone="warning" icon="calendar" label={tripExpiry} />}
    </>
  );
}
