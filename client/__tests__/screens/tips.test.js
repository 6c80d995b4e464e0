import { screen } from '@testing-library/react-native';
import { buildTip } from '../../../test/builders';
import { launchApp, pressButton, pressControl } from '../support/launchApp';

const tips = [
  buildTip({ id: 'bridges', topic: 'Driving', title: 'One-lane bridges', text: 'Take turns.' }),
  buildTip({ id: 'flags', topic: 'Ocean safety', title: 'Read the flags', text: 'Red means no.' }),
  buildTip({ id: 'fuel', topic: 'Driving', title: 'Fill up first', text: 'Stations are few.' }),
];

async function openTips(catalog) {
  await launchApp({ catalog });
  await pressButton(/Island tips/);
}

function listShownTitles() {
  const titlePattern = new RegExp(tips.map(({ title }) => title).join('|'));
  return screen.getAllByText(titlePattern).map((element) => element.props.children);
}

test('groups the tips by topic', async () => {
  await openTips({ tips });

  expect(listShownTitles()).toEqual(['One-lane bridges', 'Fill up first', 'Read the flags']);
});

test("shows a tip's text under its topic's heading", async () => {
  await openTips({ tips });

  expect(screen.getByRole('heading', { name: 'Ocean safety' })).toBeOnTheScreen();
  expect(screen.getByText('Red means no.')).toBeOnTheScreen();
});

test('shows only the selected topic', async () => {
  await openTips({ tips });

  await pressControl('radio', 'Ocean safety');

  expect(listShownTitles()).toEqual(['Read the flags']);
});

test('shows every topic again on "All"', async () => {
  await openTips({ tips });
  await pressControl('radio', 'Ocean safety');

  await pressControl('radio', 'All');

  expect(listShownTitles()).toHaveLength(3);
});

test('explains a catalog without tips', async () => {
  await openTips();

  expect(screen.getByText('No tips yet')).toBeOnTheScreen();
});
