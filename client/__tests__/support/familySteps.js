import { fireEvent, screen, within } from '@testing-library/react-native';
import { VISITOR_DATABASE_FILE } from '../../src/storage/visitorDatabase';
import { openTab, pressButton, runAndFlush } from './launchApp';

export const GROUP_FILTER_LABEL = 'Fits my group and dates';
export const SAVE_FAILED_PATTERN = /^Couldn’t save\./;

/** Makes every later write of the group, trip and preferences reject while `isFull`. */
export function setVisitorDiskFull(services, isFull = true) {
  services.database.setDiskFull(VISITOR_DATABASE_FILE, isFull);
}

// Queried by label, since Testing Library gives no role to the switch of the Android preset.
export function setSwitch(label, isOn) {
  const control = screen.getByLabelText(label);
  return runAndFlush(() => fireEvent(control, 'valueChange', isOn));
}

/** `textsByLabel` maps the accessible name of each input to its new text. */
export function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** `label` is 'Start date' or 'End date'; `date` is YYYY-MM-DD. */
export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  fillFields({ [`${label} picker`]: date });
  await pressButton('Done');
}

export async function pickTripDates(startDate, endDate) {
  await pickDate('Start date', startDate);
  await pickDate('End date', endDate);
}

/** Goes from Home to step 3 with the stored group and trip. */
export async function runFamilySearch() {
  await pressButton('Family Search');
  await pressButton('Next: dates');
  await pressButton('See results');
}

/** Opens Place Detail from the unfiltered Activities list. */
export async function openActivity(name = 'Reef Cruise') {
  await openTab('Activities');
  if (!screen.queryByRole('button', { name })) await setSwitch(GROUP_FILTER_LABEL, false);
  await pressButton(name);
}

export async function openPriceCompare(name) {
  await openActivity(name);
  await pressButton(/^(Compare all \d+|See your total)$/);
}

/** Returns queries within the closest ancestor of `element` for which `hasTarget(queries)` holds. */
export function scopeToAncestor(element, hasTarget) {
  let ancestor = element.parent;
  while (!hasTarget(within(ancestor))) ancestor = ancestor.parent;
  return within(ancestor);
}

/** Returns queries within the form field that holds the control named `label`. */
export function scopeToField(label, fieldTitle = label) {
  return scopeToAncestor(screen.getByLabelText(label), (scope) => scope.queryByText(fieldTitle));
}
