export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

export const WHALE_SEASON = { seasonStart: '12-01', seasonEnd: '03-31' };
export const SUMMER_SEASON = { seasonStart: '04-15', seasonEnd: '10-15' };

export const NO_LIMITS = { mobilityRequired: 'any' };

export const TAX_PERCENT = '4.712';

export const BREAKFAST_HOURS = [{ opensAt: '06:30', closesAt: '14:00' }];
export const LUNCH_HOURS = [{ opensAt: '10:00', closesAt: '16:00' }];
export const ALL_DAY_HOURS = [{ opensAt: '10:30', closesAt: '20:30' }];
export const DINNER_HOURS = [{ opensAt: '17:00', closesAt: '21:30' }];
export const LATE_HOURS = [{ opensAt: '16:00', closesAt: '01:00' }];
export const SPLIT_HOURS = [
  { opensAt: '11:00', closesAt: '14:00' },
  { opensAt: '17:00', closesAt: '21:00' },
];

/** Fictional review sites. */
export const REVIEW_SITES = ['Tripnotes', 'Wanderscore', 'Tablemark'];
