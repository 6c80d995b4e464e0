import { fireEvent, screen } from '@testing-library/react-native';
import { buildFavorite } from '../../../test/builders';
import { VISITOR_DATABASE_FILE } from '../../src/storage/visitorDatabase';
import { openPlace } from '../support/guideSteps';
import { launchApp, openTab, pressButton, restartApp, runAndFlush } from '../support/launchApp';

async function openNote(note = '') {
  const services = await launchApp({ favorites: [buildFavorite({ note })] });
  await openTab('Saved');
  await pressButton(note || 'Add a note');
  return services;
}

function enterNote(text) {
  return runAndFlush(() => fireEvent.changeText(screen.getByLabelText('Note'), text));
}

async function saveNote(text) {
  await enterNote(text);
  await pressButton('Save note');
}

test('shows a new note in Saved', async () => {
  await openNote();

  await saveNote('bring cash');

  expect(screen.getByRole('tab', { name: 'Saved' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'bring cash' })).toBeOnTheScreen();
});

test("opens the editor from the Save button's toast, also after leaving the place", async () => {
  await launchApp();
  await openPlace('Activities', 'Reef Cruise');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Add a note');

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});

test('shows a new note on the detail of its place', async () => {
  await launchApp({ favorites: [buildFavorite()] });
  await openPlace('Activities', 'Reef Cruise');
  await pressButton('Add a note');

  await saveNote('bring cash');

  expect(screen.getByRole('heading', { name: 'Reef Cruise' })).toBeOnTheScreen();
  expect(screen.getByText('bring cash')).toBeOnTheScreen();
});

test('keeps the place saved when its note is emptied', async () => {
  await openNote('bring cash');

  await saveNote('  ');

  expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
});

test.each([
  ['quotes and SQL', `Kai's "spot"'); DELETE FROM favorites; -- ?1`],
  ['emoji and markup', '👨‍👩‍👧 <b>go</b> &amp; **early** 🌺'],
  ['500 letters', 'a'.repeat(500)],
  ['500 emoji', '🐢'.repeat(500)],
])('keeps a note of %s after a restart', async (_, note) => {
  const services = await openNote();

  await saveNote(note);
  await restartApp(services);
  await openTab('Saved');

  expect(screen.getByText(note)).toBeOnTheScreen();
});

test('blocks a note of 501 characters without cutting it', async () => {
  await openNote();

  await saveNote('a'.repeat(501));

  expect(screen.getByText('A note holds 500 characters. Remove 1 character.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(501));
});

test('offers Undo after "Remove from Saved"', async () => {
  await openNote('bring cash');
  await pressButton('Remove from Saved');
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('bring cash')).toBeOnTheScreen();
});

describe('leaving the editor', () => {
  test('asks nothing without a change', async () => {
    const { dialogs } = await openNote('bring cash');

    await pressButton('Back');

    expect(dialogs.confirm).not.toHaveBeenCalled();
    expect(screen.getByRole('tab', { name: 'Saved' })).toBeSelected();
  });

  test('keeps the text when the visitor declines to discard it', async () => {
    const { dialogs } = await openNote('bring cash');
    dialogs.confirm.mockResolvedValue(false);
    await enterNote('bring towels');

    await pressButton('Back');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('bring towels');
  });

  test('keeps the old note when the visitor discards the text', async () => {
    await openNote('bring cash');
    await enterNote('bring towels');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'bring cash' })).toBeOnTheScreen();
  });
});

describe('a full disk during a save', () => {
  let services;

  beforeEach(async () => {
    services = await openNote('bring cash');
    services.database.setDiskFull(VISITOR_DATABASE_FILE);
    await saveNote('bring towels');
  });

  test('is shown, and the text stays in the editor', () => {
    expect(screen.getByText(/^Couldn’t save\. Free up space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('bring towels');
  });

  test('leaves the stored note intact', async () => {
    await restartApp(services);
    await openTab('Saved');

    expect(screen.getByText('bring cash')).toBeOnTheScreen();
  });

  test('lets the save succeed once there is space', async () => {
    services.database.setDiskFull(VISITOR_DATABASE_FILE, false);

    await pressButton('Save note');

    expect(screen.getByRole('button', { name: 'bring towels' })).toBeOnTheScreen();
  });

  test('is no longer reported once the save has succeeded', async () => {
    services.database.setDiskFull(VISITOR_DATABASE_FILE, false);

    await pressButton('Save note');

    expect(screen.queryByText(/^Couldn’t save/)).not.toBeOnTheScreen();
  });
});
