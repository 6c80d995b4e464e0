import { REVIEW_SITES } from '../presets.js';
import { pickBoolean, pickDecimal, pickInteger, pickItem, pickItems } from './random.js';

const CLOSURE_REASONS = ['Renovation', 'Storm repairs', 'Annual staff vacation', 'Road work'];

const COUPON_TEMPLATES = [
  { source: 'online', codePrefix: 'ALOHA', description: 'Order or book on the website' },
  { source: 'online', codePrefix: 'OHANA', description: 'Family special for newsletter readers' },
  { source: 'online', codePrefix: 'MAHALO', description: 'Anniversary special, online only' },
  { source: 'print', description: 'Clip it from the free visitor magazine at the airport' },
  { source: 'print', description: 'Show the coupon on the back of the rental car map' },
];

function generateRankings() {
  const baseRating = pickDecimal(3.8, 4.7, 1);
  return pickItems(REVIEW_SITES, pickItem([0, 1, 1, 1, 2, 2, 2])).map((site) => ({
    site,
    rating: (baseRating + pickDecimal(-0.2, 0.1, 1)).toFixed(1),
    reviewCount: pickInteger(2, 30) * pickInteger(3, 40),
  }));
}

// The ids have each host's format, but are not ids that the hosts have issued.
function generateVideo(name) {
  const title = pickItem([`${name}: what to expect`, `Our visit to ${name}`]);
  return pickBoolean(0.75)
    ? { host: 'youtube', videoId: `sample${pickInteger(10_000, 99_999)}`, title }
    : { host: 'vimeo', videoId: `9000000${pickInteger(10_000, 99_999)}`, title };
}

function generateStatus() {
  if (pickBoolean(0.008)) return { status: 'permanentlyClosed' };
  if (!pickBoolean(0.04)) return { status: 'open' };

  const isClosedToday = pickBoolean(0.35);
  const fromDay = isClosedToday ? pickInteger(-20, -1) : pickInteger(7, 150);
  const toDay = fromDay + pickInteger(21, 45);
  return {
    status: isClosedToday ? 'temporarilyClosed' : 'open',
    closures: [{ fromDay, toDay, reason: pickItem(CLOSURE_REASONS) }],
  };
}

/** Returns a coupon for a percentage or for one of `amounts`. About one in seven has expired. */
export function generateCoupon(amounts) {
  const { codePrefix, ...template } = pickItem(COUPON_TEMPLATES);
  const [field, value] = pickBoolean(0.6)
    ? ['percentOff', pickItem([5, 10, 15, 20])]
    : ['amountOff', pickItem(amounts)];
  return {
    ...template,
    [field]: value,
    code: codePrefix ? `${codePrefix}${value}` : null,
    expiryDay: pickBoolean(0.9) ? pickInteger(-30, 180) : undefined,
  };
}

/** Returns the fields that activities and food places generate in the same way. */
export function generateDetails(template, name) {
  return {
    ...generateStatus(),
    tips: pickItem(template.tips),
    artwork: pickItem(template.scenes),
    phone: `808-555-0${pickInteger(100, 199)}`,
    verifiedDay: pickInteger(-200, -3),
    rankings: generateRankings(),
    videos: pickBoolean(0.55) ? [generateVideo(name)] : [],
  };
}
