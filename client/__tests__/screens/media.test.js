import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildPhoto, buildVideo } from '../../../test/builders';
import { openPlace, setConnected } from '../support/guideSteps';
import { launchApp, pressButton, runAndFlush } from '../support/launchApp';

async function openReefCruise(catalog) {
  const services = await launchApp({ catalog });
  await openPlace('Activities', 'Reef Cruise');
  return services;
}

describe('the videos', () => {
  const videos = [
    buildVideo({ host: 'youtube', videoId: 'abcdefghijk', title: 'Morning sail' }),
    buildVideo({ host: 'vimeo', videoId: '123456', title: 'Sunset sail' }),
  ];

  function queryPlayer() {
    return screen.queryByText(/^Playing/, { includeHiddenElements: true });
  }

  test('have no section when the place has none', async () => {
    await openReefCruise();

    expect(screen.queryByRole('heading', { name: 'Videos' })).not.toBeOnTheScreen();
  });

  test('mount no player before a tap', async () => {
    await openReefCruise({ videos });

    expect(screen.getByRole('heading', { name: 'Videos' })).toBeOnTheScreen();
    expect(queryPlayer()).not.toBeOnTheScreen();
  });

  test('play on a tap', async () => {
    await openReefCruise({ videos });

    await pressButton(/Morning sail/);

    expect(queryPlayer()).toHaveTextContent('Playing youtube abcdefghijk');
  });

  test('play one at a time', async () => {
    await openReefCruise({ videos });
    await pressButton(/Morning sail/);

    await pressButton(/Sunset sail/);

    expect(queryPlayer()).toHaveTextContent('Playing vimeo 123456');
  });

  test('stop when another screen covers the place', async () => {
    await openReefCruise({ videos });
    await pressButton(/Morning sail/);

    await pressButton('Navigate');

    expect(queryPlayer()).not.toBeOnTheScreen();
  });

  test('show a toast and their row again when the player fails', async () => {
    await openReefCruise({ videos });
    await pressButton(/Morning sail/);

    await runAndFlush(() => fireEvent(queryPlayer(), 'error', new Error('The player failed')));

    expect(screen.getByText('Couldn’t load that video.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Morning sail/ })).toBeOnTheScreen();
  });

  test('say "Needs connection" and mount no player while offline', async () => {
    await setConnected(await openReefCruise({ videos }), false);

    await pressButton(/Morning sail/);

    expect(screen.getByRole('button', { name: /Morning sail/ })).toHaveTextContent(
      /Needs connection/,
    );
    expect(queryPlayer()).not.toBeOnTheScreen();
  });

  test('do not restart by themselves when a lost connection returns', async () => {
    const services = await openReefCruise({ videos });
    await pressButton(/Morning sail/);
    await setConnected(services, false);

    await setConnected(services, true);

    expect(queryPlayer()).not.toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  const photos = [
    buildPhoto({ url: '/photos/bow.webp', credit: 'Lani' }),
    buildPhoto({ url: '/photos/stern.webp', credit: 'Keoni' }),
  ];

  // The images are decorative, so they have no role or name to query by.
  function listImages() {
    return within(screen.getByLabelText('Photos')).UNSAFE_getAllByType(Image);
  }

  function failFirstPhoto() {
    return runAndFlush(() => fireEvent(listImages()[0], 'error', { error: 'HTTP 404' }));
  }

  test('loads each photo from the content server', async () => {
    await openReefCruise({ photos });

    expect(listImages().map(({ props }) => props.source.uri)).toEqual([
      'https://content.example.com/photos/bow.webp',
      'https://content.example.com/photos/stern.webp',
    ]);
  });

  test('gives each page its credit and its number', async () => {
    await openReefCruise({ photos });

    expect(screen.getByLabelText('Photos')).toHaveTextContent('Photo: Lani1 / 2Photo: Keoni2 / 2');
  });

  test('does not number a single photo', async () => {
    await openReefCruise({ photos: [photos[0]] });

    expect(screen.getByLabelText('Photos')).toHaveTextContent('Photo: Lani');
  });

  test('replaces a photo that cannot load with the artwork', async () => {
    await openReefCruise({ photos });
    const artwork = listImages()[0].props.placeholder;

    await failFirstPhoto();

    expect(listImages().map(({ props }) => props.source)).toEqual([
      artwork,
      { uri: 'https://content.example.com/photos/stern.webp' },
    ]);
  });

  test('does not credit the photographer for the artwork', async () => {
    await openReefCruise({ photos });

    await failFirstPhoto();

    expect(screen.queryByText('Photo: Lani')).not.toBeOnTheScreen();
    expect(screen.getByText('Photo: Keoni')).toBeOnTheScreen();
  });
});
