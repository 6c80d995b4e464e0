export const ACTIVITY_CATEGORY_NAMES = {
  tours: 'Tours',
  hikes: 'Hikes',
  beaches: 'Beaches',
  water: 'Water',
  air: 'Air',
  free: 'Free',
};

/** A place's own label. `free` holds lookouts and parks; its price says whether a visit is free. */
export const PLACE_CATEGORY_NAMES = new Map(
  Object.entries({ ...ACTIVITY_CATEGORY_NAMES, free: 'Sights' }),
);

export const REGION_NAMES = {
  north: 'North Shore',
  east: 'East Side',
  south: 'South Shore',
  west: 'West Side',
  canyon: 'Canyon & Kōkeʻe',
};

export const ADULT_AGE = 18;
export const MAX_TRIP_DAYS = 60;
export const MAX_NOTE_LENGTH = 500;

/** Largest `GET /catalog` body, uncompressed, that the app accepts. */
export const MAX_CATALOG_BYTES = 32 * 1024 * 1024;

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
