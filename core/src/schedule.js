/** A season may wrap the new year. A missing bound is the start or the end of the year. */
export function isInSeason({ seasonStart, seasonEnd }, day) {
  const start = seasonStart ?? '01-01';
  const end = seasonEnd ?? '12-31';
  return start <= end
    ? day.monthDay >= start && day.monthDay <= end
    : day.monthDay >= start || day.monthDay <= end;
}

export function findClosure(closures, date) {
  return closures.find((closure) => closure.from <= date && (!closure.to || date <= closure.to));
}

/** Returns why `option` does not run on `day`: 'season', 'weekday' or 'closure'; null if it runs. */
export function findScheduleConflict({ offering, closures }, day) {
  if (offering && !isInSeason(offering, day)) return 'season';
  if (offering && !offering.daysOfWeek.includes(day.weekday)) return 'weekday';
  return closures.length > 0 && findClosure(closures, day.date) ? 'closure' : null;
}

export function isRunningOn(option, day) {
  return findScheduleConflict(option, day) === null;
}
