import { screen } from '@testing-library/react-native';
import { buildMember, buildRestriction } from '../../../test/builders';
import { launchApp, pressButton, pressControl, restartApp } from '../support/launchApp';
import {
  fillFields,
  SAVE_FAILED_PATTERN,
  scopeToField,
  setSwitch,
  setVisitorDiskFull,
} from '../support/familySteps';

const METRIC = 'cm and kg';
const IMPERIAL = 'ft/in and lb';

/** Opens the form for a new member, and fills the required fields with valid values. */
async function openNewMemberForm(options) {
  const services = await launchApp(options);
  await pressButton('Family Search');
  await pressButton('Add a person');
  fillFields({ Nickname: 'Kai', Age: '5' });
  return services;
}

async function openSavedMemberForm(members = [buildMember()]) {
  const services = await launchApp({ members });
  await pressButton('Family Search');
  await pressButton('Noa');
  return services;
}

async function restartOnGroup(services) {
  await restartApp(services);
  await pressButton('Family Search');
}

describe('a valid member', () => {
  test('keeps every field through a restart', async () => {
    const services = await openNewMemberForm();
    fillFields({ Nickname: 'Lani', Age: '34', 'Height in cm': '165', 'Weight in kg': '62' });
    await setSwitch('Pregnant', true);
    await pressControl('radio', 'Limited');

    await pressButton('Save person');
    await restartOnGroup(services);

    expect(screen.getByRole('button', { name: 'Lani' })).toHaveTextContent(
      /34 years · 165 cm · 62 kg · Pregnant · Limited mobility/,
    );
  });

  test('may be typed with surrounding spaces and a decimal comma', async () => {
    await openNewMemberForm();
    fillFields({ Age: ' 5 ', 'Height in cm': ' 110,5', 'Weight in kg': '18,5 ' });

    await pressButton('Save person');

    expect(screen.getByText('5 years · 110.5 cm · 18.5 kg')).toBeOnTheScreen();
  });

  test('may be 0 years old and have no measurements', async () => {
    await openNewMemberForm();
    fillFields({ Age: '0' });

    await pressButton('Save person');

    expect(screen.getByText('Under 1')).toBeOnTheScreen();
  });

  test('keeps SQL syntax and Hawaiian letters in a nickname as text', async () => {
    const nickname = "Tūtū ʻIo'); DROP TABLE trip";
    const services = await openNewMemberForm();
    fillFields({ Nickname: nickname });

    await pressButton('Save person');
    await restartOnGroup(services);

    expect(screen.getByText(nickname)).toBeOnTheScreen();
  });
});

describe('an invalid value', () => {
  test.each([
    ['Nickname', '   ', 'Enter a name or nickname.'],
    ['Nickname', 'K'.repeat(31), 'Use 30 characters or fewer.'],
    ['Age', '', 'Enter whole years, from 0 to 110.'],
    ['Age', '5,5', 'Enter whole years, from 0 to 110.'],
    ['Age', '111', 'Enter whole years, from 0 to 110.'],
    ['Height in cm', '1,70', 'Enter a height from 40 to 230 cm.'],
    ['Height in cm', 'tall', 'Enter a height from 40 to 230 cm.'],
    ['Weight in kg', '301', 'Enter a weight from 2 to 300 kg.'],
  ])('%s of "%s" stays in its field, with the message beside it', async (label, text, message) => {
    await openNewMemberForm();
    fillFields({ [label]: text });

    await pressButton('Save person');

    const field = scopeToField(label, new RegExp(`^${label.split(' ')[0]}`));
    expect(field.getByText(message)).toBeOnTheScreen();
    expect(field.getByLabelText(label)).toHaveDisplayValue(text.trim());
  });

  test('loses its message once it is corrected', async () => {
    await openNewMemberForm();
    fillFields({ Age: '111' });
    await pressButton('Save person');

    fillFields({ Age: '110' });

    expect(screen.queryByText(/^Enter whole years/)).not.toBeOnTheScreen();
  });

  test('that is not a number keeps its text and unit when the units switch', async () => {
    await openNewMemberForm();
    fillFields({ 'Weight in kg': '7..5' });

    await pressControl('radio', IMPERIAL);

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('7..5');
  });

  test('gets its message in the unit that its field shows', async () => {
    await openNewMemberForm();
    fillFields({ 'Weight in kg': '7..5' });
    await pressControl('radio', IMPERIAL);

    await pressButton('Save person');

    expect(screen.getByText('Enter a weight from 2 to 300 kg.')).toBeOnTheScreen();
  });
});

describe('the unit switch', () => {
  test('starts in cm and kg, and converts what was typed', async () => {
    await openNewMemberForm();
    fillFields({ 'Height in cm': '177.8', 'Weight in kg': '100' });

    await pressControl('radio', IMPERIAL);

    expect(screen.getByLabelText('Height in ft')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Height in in')).toHaveDisplayValue('10');
    expect(screen.getByLabelText('Weight in lb')).toHaveDisplayValue('220.5');
  });

  test('is remembered after a restart', async () => {
    const services = await openNewMemberForm();
    await pressControl('radio', IMPERIAL);

    await restartOnGroup(services);
    await pressButton('Add a person');

    expect(screen.getByRole('radio', { name: IMPERIAL })).toBeChecked();
  });

  test('does not round a saved measurement', async () => {
    await openSavedMemberForm([buildMember({ heightCm: 120, weightKg: 70 })]);
    await pressControl('radio', IMPERIAL);
    await pressButton('Save person');

    await pressButton('Noa');
    await pressControl('radio', METRIC);

    expect(screen.getByLabelText('Height in cm')).toHaveDisplayValue('120');
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('70');
  });

  // 275 lb is 124.74 kg.
  test.each([
    ['275', '1 thing you can do'],
    ['276', 'Nothing fits everyone'],
  ])('used twice on %s lb, under a 275 lb limit, gives "%s"', async (pounds, expectedTitle) => {
    await openNewMemberForm({
      catalog: { restrictions: [buildRestriction({ maxWeightKg: 124.74 })] },
    });
    await pressControl('radio', IMPERIAL);
    fillFields({ 'Weight in lb': pounds });

    await pressControl('radio', METRIC);
    await pressControl('radio', IMPERIAL);
    await pressButton('Save person');
    await pressButton('Next: dates');
    await pressButton('See results');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test('is shown, and keeps the input', async () => {
    const services = await openNewMemberForm();
    setVisitorDiskFull(services);

    await pressButton('Save person');

    expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Kai');
    expect(services.haptics.notifySuccess).not.toHaveBeenCalled();
  });

  test('can be retried, which adds the member once', async () => {
    const services = await openNewMemberForm();
    setVisitorDiskFull(services);
    await pressButton('Save person');

    setVisitorDiskFull(services, false);
    await pressButton('Save person');

    expect(screen.getAllByRole('button', { name: 'Kai' })).toHaveLength(1);
  });
});

describe('a saved member', () => {
  test('keeps its position in the group after an edit', async () => {
    await openSavedMemberForm([buildMember(), buildMember({ id: 'member-2', nickname: 'Lani' })]);
    fillFields({ Nickname: 'Papa' });

    await pressButton('Save person');

    expect(screen.getAllByText(/^(Noa|Papa|Lani)$/)).toEqual([
      screen.getByText('Papa'),
      screen.getByText('Lani'),
    ]);
  });

  test('is removed after a confirmation', async () => {
    await openSavedMemberForm();

    await pressButton('Remove from group');

    expect(screen.getByText('Add at least one person')).toBeOnTheScreen();
  });

  test('stays when the removal is cancelled', async () => {
    const services = await openSavedMemberForm();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Remove from group');
    await restartOnGroup(services);

    expect(screen.getByRole('button', { name: 'Noa' })).toBeOnTheScreen();
  });
});

describe('Back', () => {
  test('keeps the input when the visitor chooses to keep editing', async () => {
    const services = await openNewMemberForm();
    services.dialogs.confirm.mockResolvedValue(false);

    await pressButton('Back');

    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Kai');
  });

  test('saves nothing when the visitor chooses to discard', async () => {
    await openNewMemberForm();

    await pressButton('Back');

    expect(screen.getByText('Add at least one person')).toBeOnTheScreen();
  });

  test('does not ask when only the units changed', async () => {
    const services = await openSavedMemberForm();
    await pressControl('radio', IMPERIAL);

    await pressButton('Back');

    expect(services.dialogs.confirm).not.toHaveBeenCalled();
  });
});
