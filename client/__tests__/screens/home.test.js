import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton } from '../support/launchApp';

test('shows the date on which the guide was updated', async () => {
  await launchApp();

  expect(screen.getByText('Guide updated Jan 8, 2030')).toBeOnTheScreen();
});

test('opens a place from the Activities tab', async () => {
  await launchApp();

  await openTab('Activities');
  await pressButton(/Reef Cruise/);

  expect(screen.getByText('Not checked on site')).toBeOnTheScreen();
});
