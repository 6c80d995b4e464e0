import { fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite, buildMember, buildStop, buildTrip } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { VISITOR_DATABASE_FILE } from '../../src/storage/visitorDatabase';
import { openPlace, setConnected } from '../support/guideSteps';
import {
  launchApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  runAndFlush,
} from '../support/launchApp';

const REFERENCE = 'Your reference is DEL-7K2M-9QXA.';
const STORED_COUNTS = ['2 people', 'Jun 1 – 3', '1 stop', '2 places, 1 note'];
const EMPTY_COUNTS = ['0 people', 'No dates', '0 stops', '0 places, 0 notes'];

const visitorData = {
  members: [buildMember({ nickname: 'Leilani' }), buildMember({ id: 'member-2' })],
  trip: buildTrip(),
  stops: [buildStop()],
  favorites: [
    buildFavorite({ note: 'Gate code 4711' }),
    buildFavorite({ placeId: 'gone', placeName: 'Old Ferry' }),
  ],
};

function openMyData() {
  return pressButton(/^My Data/);
}

async function launchMyData() {
  const services = await launchApp(visitorData);
  await openMyData();
  return services;
}

function listShownTexts(texts) {
  return texts.filter((text) => screen.queryByText(text));
}

test('counts what is stored on the phone', async () => {
  await launchMyData();

  expect(listShownTexts(STORED_COUNTS)).toEqual(STORED_COUNTS);
});

test('has a privacy statement and credits', async () => {
  await launchMyData();

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Credits' })).toBeOnTheScreen();
});

describe('"Delete all my data"', () => {
  const PRIVATE_TEXTS = ['Leilani', 'Gate code 4711', 'Old Ferry', '2030-06-01', 'Leeward Sails'];

  function listTextsInFile({ database }) {
    const bytes = Buffer.from(database.readFileBytes(VISITOR_DATABASE_FILE));
    return PRIVATE_TEXTS.filter((text) => bytes.includes(text));
  }

  test('empties every count', async () => {
    await launchMyData();

    await pressButton('Delete all my data');

    expect(listShownTexts(EMPTY_COUNTS)).toEqual(EMPTY_COUNTS);
  });

  test('leaves no deleted row readable in the database file', async () => {
    const services = await launchMyData();

    await pressButton('Delete all my data');

    expect(listTextsInFile(services)).toEqual([]);
  });

  test('deletes nothing when the visitor cancels', async () => {
    const services = await launchMyData();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Delete all my data');

    expect(listTextsInFile(services)).toEqual(PRIVATE_TEXTS);
  });

  test('keeps the guide for an offline launch', async () => {
    const services = await launchMyData();
    await pressButton('Delete all my data');
    await setConnected(services, false);

    await restartApp(services);
    await openTab('Activities');

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
  });

  test('does not renew an expired trial', async () => {
    const services = await launchApp(visitorData);
    services.clock.advanceHours(25);
    await restartApp(services);
    await openMyData();

    await pressButton('Delete all my data');
    await restartApp(services);

    expect(screen.getByText('Your free trial has ended')).toBeOnTheScreen();
  });

  test('reports a failed write and keeps the counts', async () => {
    const { database } = await launchMyData();
    database.setDiskFull(VISITOR_DATABASE_FILE);

    await pressButton('Delete all my data');

    expect(screen.getByText(/^Couldn’t delete your data/)).toBeOnTheScreen();
    expect(listShownTexts(STORED_COUNTS)).toEqual(STORED_COUNTS);
  });
});

describe('"Request server-side deletion"', () => {
  async function queueRequest() {
    const services = await launchMyData();
    await setConnected(services, false);
    await pressButton('Request server-side deletion');
    return services;
  }

  test('sends the install ID and shows the reference', async () => {
    const { catalogApi, secureStorage } = await launchMyData();

    await pressButton('Request server-side deletion');

    expect(catalogApi.requestDeletion.mock.calls).toEqual([
      [await secureStorage.getItem('installId')],
    ]);
    expect(screen.getByText(REFERENCE)).toBeOnTheScreen();
  });

  test('is queued while offline', async () => {
    await queueRequest();

    expect(screen.getByText('Request queued')).toBeOnTheScreen();
  });

  test('is sent when the connection returns', async () => {
    await setConnected(await queueRequest(), true);

    expect(screen.getByText(REFERENCE)).toBeOnTheScreen();
  });

  test('stays queued after "Delete all my data" and a restart', async () => {
    const services = await queueRequest();
    await pressButton('Delete all my data');

    await restartApp(services);
    await openMyData();

    expect(screen.getByText('Request queued')).toBeOnTheScreen();
  });

  test('is sent on the next launch after the server refused it', async () => {
    const services = await launchMyData();
    services.catalogApi.setServerDown(true);
    await pressButton('Request server-side deletion');
    services.catalogApi.setServerDown(false);

    await restartApp(services);
    await openMyData();

    expect(screen.getByText(REFERENCE)).toBeOnTheScreen();
  });
});

test.each([`O'Neil "Jr"'); --`, '🐢 Kai', '<b>Tūtū</b> &amp;'])(
  'stores the nickname %s as typed',
  async (nickname) => {
    const services = await launchApp();
    await pressButton('Family Search');
    await pressButton(/Add a person/);
    await runAndFlush(() => fireEvent.changeText(screen.getByLabelText('Nickname'), nickname));
    await runAndFlush(() => fireEvent.changeText(screen.getByLabelText(/^Age/), '8'));

    await pressButton('Save person');
    await restartApp(services);
    await pressButton('Family Search');

    expect(screen.getByText(nickname)).toBeOnTheScreen();
  },
);

describe('the error boundary', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => console.error.mockRestore());

  const renderError = new Error('The map view crashed');

  async function crashDirections() {
    const services = await launchApp(visitorData);
    services.MapView = function CrashingMapView() {
      throw renderError;
    };
    await openPlace('Saved', 'Reef Cruise');
    await pressButton('Navigate');
    return services;
  }

  test('shows and reports an error in a screen', async () => {
    const { errorReporter } = await crashDirections();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(errorReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  test("leads back to the guide, with the visitor's data", async () => {
    await crashDirections();

    await pressButton('Try again');
    await openTab('Saved');

    expect(screen.getByText('Gate code 4711')).toBeOnTheScreen();
  });

  test('recovers from a full disk on the first launch', async () => {
    const services = createFakeServices();
    services.database.setDiskFull(VISITOR_DATABASE_FILE);
    await renderApp(services);
    expect(services.splashScreen.hide).toHaveBeenCalled();
    services.database.setDiskFull(VISITOR_DATABASE_FILE, false);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Start exploring' })).toBeOnTheScreen();
  });
});
