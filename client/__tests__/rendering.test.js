import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhoto, buildPlace } from '../../test/builders';
import { launchApp, openTab, pressButton, runAndFlush } from './support/launchApp';
import { listTexts } from './support/itinerarySteps';

const ROW_NAME_PATTERN = /^Activity \d{3}$/;
// support/setup.js measures 120-point rows in an 844-point viewport: 8 rows, plus a draw buffer.
const ROW_HEIGHT = 120;
const VISIBLE_ROW_COUNT = 8;
const MAX_MOUNTED_ROW_COUNT = 2 * VISIBLE_ROW_COUNT;

const places = Array.from({ length: 650 }, (_, index) =>
  buildPlace({ id: `place-${index}`, name: `Activity ${String(index).padStart(3, '0')}` }),
);
const photos = places.map(({ id }) =>
  buildPhoto({ placeId: id, thumbnailUrl: `/thumbnails/${id}.webp` }),
);

async function openActivities() {
  const services = await launchApp({ catalog: { places, photos } });
  await openTab('Activities');
  return services;
}

/** A row resolves its thumbnail's URL on each render, so the URLs tell which rows rendered. */
function recordRowRenders({ catalogApi }) {
  const resolveUrl = jest.spyOn(catalogApi, 'resolveUrl');
  return function listRenderedThumbnails() {
    return resolveUrl.mock.calls.flat().filter((url) => url.startsWith('/thumbnails/'));
  };
}

test('a list of 650 activities mounts only the rows near the viewport', async () => {
  await openActivities();

  const rowCount = listTexts(ROW_NAME_PATTERN).length;

  expect(screen.getByText('650 activities')).toBeOnTheScreen();
  expect(rowCount).toBeGreaterThanOrEqual(VISIBLE_ROW_COUNT);
  expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('scrolling replaces the mounted rows instead of adding to them', async () => {
  await openActivities();
  const nativeEvent = {
    contentOffset: { x: 0, y: 10 * VISIBLE_ROW_COUNT * ROW_HEIGHT },
    contentSize: { width: 390, height: places.length * ROW_HEIGHT },
    layoutMeasurement: { width: 390, height: 844 },
  };

  await runAndFlush(() => fireEvent.scroll(screen.getByText('650 activities'), { nativeEvent }));

  const rowNames = listTexts(ROW_NAME_PATTERN);
  expect(rowNames).toContain('Activity 082');
  expect(rowNames.length).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('saving a place re-renders only its row', async () => {
  const services = await openActivities();
  await pressButton(/Activity 002/);
  const listRenderedThumbnails = recordRowRenders(services);

  await pressButton('Save');

  expect(listRenderedThumbnails()).toEqual(['/thumbnails/place-2.webp']);
});

test('the minute timer re-renders no activity row', async () => {
  const services = await openActivities();
  const listRenderedThumbnails = recordRowRenders(services);

  services.clock.advanceHours(1);
  await runAndFlush(() => jest.advanceTimersByTimeAsync(60_000));

  expect(listRenderedThumbnails()).toEqual([]);
});
