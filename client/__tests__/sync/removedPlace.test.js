import { fireEvent, screen } from '@testing-library/react-native';
import { buildOffering, buildPlace } from '../../../test/builders';
import { openTab, pressButton, runAndFlush } from '../support/launchApp';
import { buildVersion, launchOnVersion7 } from './contentServer';

const WITHOUT_PLACE = { places: [buildPlace({ id: 'other', name: 'Other' })], offerings: [] };

let server;
let services;

/** Publishes `catalog` and makes the open app check for it, through a reconnection. */
async function receiveCatalog(catalog) {
  server.publishCatalog(catalog);
  await runAndFlush(() => services.connectivity.setConnected(false));
  await runAndFlush(() => services.connectivity.setConnected(true));
}

beforeEach(async () => {
  ({ server, services } = await launchOnVersion7());
  await openTab('Saved');
  await pressButton(/Cruise 7/);
});

test.each([
  ['removes', WITHOUT_PLACE],
  ['closes for good', { places: [buildPlace({ status: 'permanentlyClosed' })] }],
])('Place Detail explains when an update %s its place', async (_description, overrides) => {
  await receiveCatalog(buildVersion(8, overrides));

  expect(screen.getByRole('heading', { name: 'No longer listed' })).toBeOnTheScreen();
});

test.each([
  ['Directions', 'Navigate'],
  ['Price Compare', 'Book'],
  ['the stop form', 'Add to trip'],
])('%s explains when an update removes its place', async (_screenName, buttonName) => {
  const offerings = [buildOffering(), buildOffering({ id: 'raft', providerName: 'Rapid Rafts' })];
  await receiveCatalog(buildVersion(8, { offerings }));
  await pressButton(buttonName);

  await receiveCatalog(buildVersion(9, WITHOUT_PLACE));

  expect(screen.getByRole('heading', { name: 'No longer listed' })).toBeOnTheScreen();
});

test('going back finds the name and the note in Saved', async () => {
  await receiveCatalog(buildVersion(8, WITHOUT_PLACE));

  await pressButton('Go back');

  expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
  expect(screen.getByText('bring cash')).toBeOnTheScreen();
});

test('a note that is being typed can still be saved', async () => {
  await pressButton('Back');
  await pressButton('bring cash');
  fireEvent.changeText(screen.getByLabelText('Note'), 'ask for a refund');
  await receiveCatalog(buildVersion(8, WITHOUT_PLACE));

  await pressButton('Save note');

  expect(screen.getByRole('button', { name: 'ask for a refund' })).toBeOnTheScreen();
});

test('the stop form falls back to another operator when an update removes its own', async () => {
  await pressButton('Add to trip');
  const offerings = [buildOffering({ id: 'raft', providerName: 'Rapid Rafts' })];

  await receiveCatalog(buildVersion(8, { offerings }));

  expect(screen.getByRole('radio', { name: /Rapid Rafts/ })).toBeChecked();
});
