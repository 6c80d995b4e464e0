import { screen } from '@testing-library/react-native';
import {
  buildClosure,
  buildFoodPlace,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runAndFlush,
} from '../support/launchApp';
import { KAI, listTexts, NOA } from '../support/itinerarySteps';

const catalog = {
  places: [
    buildPlace({ region: 'south' }),
    buildPlace({ id: 'bay', name: 'Bay Swim', region: 'north', category: 'beaches' }),
    buildPlace({ id: 'cliff', name: 'Cliff Walk', region: 'north', category: 'hikes' }),
    buildFoodPlace({ id: 'diner', region: 'north' }),
  ],
  restrictions: [buildRestriction({ placeId: 'cliff', minAge: 12 })],
  closures: [buildClosure()],
};

// Sorted, because a list recycles its cells and their tree order is not their screen order.
function listRowNames() {
  return listTexts(/^(Bay Swim|Cliff Walk|Reef Cruise)$/).sort();
}

function listRegionLabels() {
  return screen.getAllByLabelText(/: \d+ activit/).map((button) => button.props.accessibilityLabel);
}

test('counts the activities of each of the five regions, without food places', async () => {
  await launchApp({ catalog });

  expect(listRegionLabels()).toEqual([
    'North Shore: 2 activities',
    'East Side: 0 activities',
    'South Shore: 1 activity',
    'West Side: 0 activities',
    'Canyon & Kōkeʻe: 0 activities',
  ]);
});

test('counts only the activities that fit the group', async () => {
  await launchApp({ catalog, members: [NOA, KAI] });

  expect(listRegionLabels()).toContain('North Shore: 1 activity');
});

test('counts only the activities that are open during the trip', async () => {
  await launchApp({ catalog, trip: buildTrip() });

  expect(listRegionLabels()).toContain('South Shore: 0 activities');
});

test('shows the counts offline', async () => {
  const services = await launchApp({ catalog });
  await runAndFlush(() => services.connectivity.setConnected(false));

  await restartApp(services);

  expect(listRegionLabels()).toContain('North Shore: 2 activities');
});

test('a tap opens exactly the activities that were counted', async () => {
  await launchApp({ catalog, members: [NOA, KAI] });

  await pressButton('North Shore: 1 activity');

  expect(screen.getByRole('tab', { name: 'Activities' })).toBeSelected();
  expect(listRowNames()).toEqual(['Bay Swim']);
});

test('a tap clears the category that was chosen earlier', async () => {
  await launchApp({ catalog });
  await openTab('Activities');
  await pressControl('radio', 'Hikes');
  await openTab('Home');

  await pressButton('North Shore: 2 activities');

  expect(listRowNames()).toEqual(['Bay Swim', 'Cliff Walk']);
});

test('the chip of the region returns to the whole island', async () => {
  await launchApp({ catalog });
  await pressButton('South Shore: 1 activity');

  await pressButton('South Shore: show all regions');

  expect(listRowNames()).toEqual(['Bay Swim', 'Cliff Walk', 'Reef Cruise']);
});

test('a region without activities explains itself', async () => {
  await launchApp({ catalog });

  await pressButton('West Side: 0 activities');

  expect(screen.getByText('No activities here')).toBeOnTheScreen();
});
