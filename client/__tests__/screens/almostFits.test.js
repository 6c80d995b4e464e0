import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildClosure,
  buildMember,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, pressButton } from '../support/launchApp';
import { BEACH, KAI, LANI, listTexts, NOA } from '../support/itinerarySteps';

const LEO = buildMember({ id: 'leo', nickname: 'Leo', ageYears: 15, heightCm: null });

async function openResults(options) {
  await launchApp(options);
  await pressButton('See what fits');
}

/** `limits` are the Restriction fields of the catalog's only place. */
async function openAlmostFits(members, limits) {
  await openResults({ catalog: { restrictions: [buildRestriction(limits)] }, members });
  await pressButton('Almost fits (1)');
}

test('says how many can go and why the others cannot', async () => {
  const adults = ['A', 'B', 'C', 'D', 'E'].map((id) => buildMember({ id, nickname: id }));

  await openAlmostFits([...adults, KAI], { minAge: 7 });

  expect(screen.getByText('5 of 6 can go. Kai is under the minimum age of 7.')).toBeOnTheScreen();
});

test('lists the activity that takes the most people first, and none that takes everyone', async () => {
  const catalog = {
    places: [buildPlace(), buildPlace({ id: 'zipline', name: 'Zipline' }), BEACH],
    restrictions: [
      buildRestriction({ minAge: 18 }),
      buildRestriction({ placeId: 'zipline', minAge: 7 }),
    ],
  };
  await openResults({ catalog, members: [NOA, LEO, KAI] });

  await pressButton('Almost fits (2)');

  expect(listTexts(/^(Reef Cruise|Zipline|Shell Beach)$/)).toEqual(['Zipline', 'Reef Cruise']);
});

test('never suggests an activity that leaves only children', async () => {
  const catalog = { restrictions: [buildRestriction({ maxWeightKg: 50 })] };

  await openResults({ catalog, members: [NOA, KAI] });

  expect(screen.getByText('Nothing fits everyone')).toBeOnTheScreen();
  expect(screen.queryByText(/Almost fits/)).not.toBeOnTheScreen();
});

test('never suggests an activity that is closed during the trip', async () => {
  const catalog = { restrictions: [buildRestriction({ minAge: 7 })], closures: [buildClosure()] };

  await openResults({ catalog, members: [NOA, KAI], trip: buildTrip() });

  expect(screen.getByText('Nothing fits everyone')).toBeOnTheScreen();
  expect(screen.queryByText(/Almost fits/)).not.toBeOnTheScreen();
});

test('opens the place of a row', async () => {
  await openAlmostFits([NOA, KAI], { minAge: 7 });

  await pressButton(/Reef Cruise/);

  expect(screen.getByText('Not everyone can go')).toBeOnTheScreen();
});

describe('a missing measurement', () => {
  test('links to the form of that person', async () => {
    await openAlmostFits([NOA, LEO], { minHeightCm: 120 });

    await pressButton('Add Leo’s height');

    expect(screen.getByDisplayValue('Leo')).toBeOnTheScreen();
  });

  test('moves the activity to the results once it is entered', async () => {
    await openAlmostFits([NOA, LEO], { minHeightCm: 120 });
    await pressButton('Add Leo’s height');

    fireEvent.changeText(screen.getByLabelText('Height in cm'), '165');
    await pressButton('Save person');
    await pressButton('Back to results');

    expect(screen.getByText('1 thing you can all do')).toBeOnTheScreen();
  });

  test('links to the form although another person is too young', async () => {
    await openAlmostFits([NOA, LEO, KAI], { minAge: 7, minHeightCm: 100 });

    expect(screen.getByRole('button', { name: 'Add Leo’s height' })).toBeOnTheScreen();
  });

  describe('of a person who fails another rule too', () => {
    const members = [NOA, { ...LANI, pregnant: true, weightKg: null }];
    const limits = { maxWeightKg: 120, noPregnancy: true };

    test('has no link', async () => {
      await openAlmostFits(members, limits);

      expect(screen.queryByText('Add Lani’s weight')).not.toBeOnTheScreen();
    });

    test('does not hide the rule that excludes them', async () => {
      await openAlmostFits(members, limits);

      expect(screen.getByText(/1 of 2 can go.*Lani is pregnant/)).toBeOnTheScreen();
    });
  });
});
