import { fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite, buildPlace } from '../../../test/builders';
import { VISITOR_DATABASE_FILE } from '../../src/storage/visitorDatabase';
import { advanceMinutes, listShownNames, openPlace, publishUpdate } from '../support/guideSteps';
import { launchApp, openTab, pressButton, restartApp, runAndFlush } from '../support/launchApp';

const EMPTY_TITLE = 'Nothing saved yet';
const favoriteWithNote = buildFavorite({ note: 'bring cash' });

async function openSaved(favorites, catalog) {
  const services = await launchApp({ favorites, catalog });
  await openTab('Saved');
  return services;
}

// Jest has no layout, so a drag cannot reach the threshold: this is the event that ends one.
function swipeRow(placeName) {
  return runAndFlush(() => fireEvent(screen.getByText(placeName), 'swipeableOpen', 'left'));
}

function runScreenReaderAction(buttonName, actionLabel) {
  const button = screen.getByRole('button', { name: buttonName });
  const action = button.props.accessibilityActions.find(({ label }) => label === actionLabel);
  return runAndFlush(() =>
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: action.name } }),
  );
}

describe('the Save button', () => {
  async function openReefCruise(favorites) {
    const services = await launchApp({ favorites });
    await openPlace('Activities', 'Reef Cruise');
    return services;
  }

  test('keeps the place in Saved, also after a restart', async () => {
    const services = await openReefCruise();

    await pressButton('Save');
    await restartApp(services);
    await openTab('Saved');

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
  });

  test('confirms with its label and a haptic', async () => {
    const { haptics } = await openReefCruise();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
    expect(haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('reports a full disk and stays unsaved', async () => {
    const { database } = await openReefCruise();
    database.setDiskFull(VISITOR_DATABASE_FILE);

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('unsaves a place without a note and without a question', async () => {
    const { dialogs } = await openReefCruise([buildFavorite()]);

    await pressButton('Saved');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(dialogs.confirm).not.toHaveBeenCalled();
  });

  test('keeps a note when the visitor declines to delete it', async () => {
    const { dialogs } = await openReefCruise([favoriteWithNote]);
    dialogs.confirm.mockResolvedValue(false);

    await pressButton('Saved');

    expect(dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('note') }),
    );
    expect(screen.getByText('bring cash')).toBeOnTheScreen();
  });

  test('deletes a note when the visitor agrees', async () => {
    await openReefCruise([favoriteWithNote]);

    await pressButton('Saved');

    expect(screen.queryByText('bring cash')).not.toBeOnTheScreen();
  });
});

describe('deleting from Saved', () => {
  test('works with a swipe, and names the note that went too', async () => {
    await openSaved([favoriteWithNote]);

    await swipeRow('Reef Cruise');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Removed Reef Cruise and your note')).toBeOnTheScreen();
  });

  test('works with the screen-reader action, and offers Undo', async () => {
    await openSaved([favoriteWithNote]);

    await runScreenReaderAction(/Reef Cruise/, 'Remove from Saved');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('lasts after a restart', async () => {
    const services = await openSaved([favoriteWithNote]);
    await swipeRow('Reef Cruise');

    await restartApp(services);
    await openTab('Saved');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });

  test('keeps the row when the write fails', async () => {
    const { database } = await openSaved([favoriteWithNote]);
    database.setDiskFull(VISITOR_DATABASE_FILE);

    await runScreenReaderAction(/Reef Cruise/, 'Remove from Saved');

    expect(screen.getByText('bring cash')).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t/)).toBeOnTheScreen();
  });
});

describe('Undo', () => {
  test('restores the note, also after a restart', async () => {
    const services = await openSaved([favoriteWithNote]);
    await swipeRow('Reef Cruise');

    await pressButton('Undo');
    await restartApp(services);
    await openTab('Saved');

    expect(screen.getByText('bring cash')).toBeOnTheScreen();
  });

  test('restores the row to its position, newest first', async () => {
    const places = ['Anini', 'Hanalei', 'Wailua'].map((name) => buildPlace({ id: name, name }));
    const favorites = places.map(({ id, name }, index) =>
      buildFavorite({ placeId: id, placeName: name, savedAt: `2030-01-0${index + 1}T20:00:00Z` }),
    );
    await openSaved(favorites, { places });
    await swipeRow('Hanalei');

    await pressButton('Undo');

    expect(listShownNames(places)).toEqual(['Wailua', 'Hanalei', 'Anini']);
  });

  test('can be repeated when its write fails', async () => {
    const { database } = await openSaved([favoriteWithNote]);
    await swipeRow('Reef Cruise');
    database.setDiskFull(VISITOR_DATABASE_FILE);
    await pressButton('Undo');
    database.setDiskFull(VISITOR_DATABASE_FILE, false);

    await pressButton(/^(Undo|Retry|Try again)$/);

    expect(screen.getByText('bring cash')).toBeOnTheScreen();
  });

  test('is withdrawn after its timeout', async () => {
    const services = await openSaved([favoriteWithNote]);
    await swipeRow('Reef Cruise');

    await advanceMinutes(services, 1);

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});

describe('a saved place that is no longer listed', () => {
  const otherPlace = buildPlace({ id: 'other', name: 'River Kayak' });

  async function openSavedAfterUpdate(places) {
    const services = await launchApp({ favorites: [favoriteWithNote] });
    publishUpdate(services, { places });
    await restartApp(services);
    await openTab('Saved');
  }

  test.each([
    ['left the catalog', [otherPlace]],
    ['closed for good', [otherPlace, buildPlace({ status: 'permanentlyClosed' })]],
  ])('keeps its name and note when it %s', async (_, places) => {
    await openSavedAfterUpdate(places);

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
    expect(screen.getByText('bring cash')).toBeOnTheScreen();
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });

  test('still opens its note', async () => {
    await openSavedAfterUpdate([otherPlace]);

    await pressButton('bring cash');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('bring cash');
  });

  test('has the screen-reader action', async () => {
    await openSavedAfterUpdate([otherPlace]);

    await runScreenReaderAction('bring cash', 'Remove from Saved');

    expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});

test('leads to Activities when nothing is saved', async () => {
  await openSaved([]);

  await pressButton('Browse activities');

  expect(screen.getByRole('tab', { name: 'Activities' })).toBeSelected();
});

test('one Undo restores two places that were swiped away in a row', async () => {
  const pier = buildFavorite({ placeId: 'pier', placeName: 'Old Pier', note: 'at low tide' });
  await openSaved([favoriteWithNote, pier]);
  await swipeRow('Reef Cruise');
  await swipeRow('Old Pier');

  await pressButton('Undo');

  expect(screen.getAllByText(/^(bring cash|at low tide)$/)).toHaveLength(2);
});

test('Undo stays for half a minute while a screen reader is on', async () => {
  const services = await openSaved([favoriteWithNote]);
  await runAndFlush(() => services.screenReader.setIsOn(true));
  await swipeRow('Reef Cruise');

  await advanceMinutes(services, 0.5);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
