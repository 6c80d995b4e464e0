import { screen } from '@testing-library/react-native';
import {
  buildAdvisory,
  buildMember,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, pressButton, pressControl, restartApp } from '../support/launchApp';
import {
  fillFields,
  pickTripDates,
  runFamilySearch,
  SAVE_FAILED_PATTERN,
  scopeToAncestor,
  setVisitorDiskFull,
} from '../support/familySteps';

const ADULT = buildMember();
const CHILD = buildMember({ id: 'member-2', nickname: 'Kai', ageYears: 5 });

// Reef Cruise runs on Sundays, the zipline has a minimum age, and the trail needs full mobility.
const CATALOG = {
  places: [
    buildPlace(),
    buildPlace({ id: 'beach', name: 'Calm Beach', category: 'beaches' }),
    buildPlace({ id: 'trail', name: 'Cliff Trail', category: 'hikes' }),
    buildPlace({ id: 'zipline', name: 'Ridge Zipline', category: 'tours' }),
  ],
  offerings: [buildOffering({ daysOfWeek: [0] })],
  restrictions: [
    buildRestriction({ placeId: 'trail', mobilityRequired: 'full' }),
    buildRestriction({ placeId: 'zipline', minAge: 7 }),
  ],
};

function listResultNames() {
  return CATALOG.places.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

function getLiveCount() {
  const caption = screen.getByText(/^fits? (everyone so far|on your dates)$/);
  return scopeToAncestor(caption, (scope) => scope.queryByText(/^\d+$/)).getByText(/^\d+$/);
}

function getFailureCount(ruleTitle) {
  const title = screen.getByText(ruleTitle);
  const row = scopeToAncestor(title, (scope) => scope.queryAllByText(/^Rules out/).length > 0);
  return row.getByText(/^Rules out/);
}

async function addMember(nickname, age, mobility = 'Full') {
  await pressButton('Add a person');
  fillFields({ Nickname: nickname, Age: age });
  await pressControl('radio', mobility);
  await pressButton('Save person');
}

async function openDatesStep() {
  const services = await launchApp({ catalog: CATALOG, members: [ADULT] });
  await pressButton('Family Search');
  await pressButton('Next: dates');
  return services;
}

test('a group and dates entered by a new visitor give the same results after a restart', async () => {
  const services = await launchApp({ catalog: CATALOG });
  await pressButton('Family Search');
  await addMember('Noa', '40');
  await addMember('Kai', '5');
  await addMember('Tūtū', '72', 'Wheelchair');
  await pressButton('Next: dates');
  await pickTripDates('2030-06-03', '2030-06-04');
  await pressButton('See results');
  expect(listResultNames()).toEqual(['Calm Beach']);

  await restartApp(services);
  await runFamilySearch();

  expect(screen.getByText('3 people · Jun 3 – 4')).toBeOnTheScreen();
  expect(listResultNames()).toEqual(['Calm Beach']);
});

describe('step 1', () => {
  test('asks for a person and has no next step without a group', async () => {
    await launchApp();

    await pressButton('Family Search');

    expect(screen.getByText('Add at least one person')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next: dates' })).not.toBeOnTheScreen();
  });

  test('updates the live count when a member is added', async () => {
    await launchApp({ catalog: CATALOG, members: [ADULT] });
    await pressButton('Family Search');
    expect(getLiveCount()).toHaveTextContent('4');

    await addMember('Kai', '5');

    expect(getLiveCount()).toHaveTextContent('3');
  });

  test('flags a member whose missing height excludes an activity', async () => {
    await launchApp({
      catalog: { restrictions: [buildRestriction({ minHeightCm: 120 })] },
      members: [buildMember({ heightCm: null })],
    });

    await pressButton('Family Search');

    expect(screen.getByRole('button', { name: 'Noa' })).toHaveTextContent(/Height needed/);
    expect(screen.getByText('Add Noa’s height to check 1 more activity.')).toBeOnTheScreen();
  });
});

describe('step 2', () => {
  test('updates the live count before the dates are saved', async () => {
    await openDatesStep();

    await pickTripDates('2030-06-03', '2030-06-04');

    expect(getLiveCount()).toHaveTextContent('3');
  });

  test('does not continue with an end date before the start date', async () => {
    await openDatesStep();
    await pickTripDates('2030-06-03', '2030-06-02');

    await pressButton('See results');

    expect(screen.getByText('The end date can’t be before the start date.')).toBeOnTheScreen();
  });

  test('keeps the dates and shows the failure when the write fails', async () => {
    setVisitorDiskFull(await openDatesStep());
    await pickTripDates('2030-06-03', '2030-06-04');

    await pressButton('See results');

    expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
    expect(screen.getByLabelText('End date: Tuesday, June 4')).toBeOnTheScreen();
  });

  test('does not lose the chosen dates on Back', async () => {
    const services = await openDatesStep();
    services.dialogs.confirm.mockResolvedValue(false);
    await pickTripDates('2030-06-03', '2030-06-04');

    await pressButton('Back');
    // The screen may either ask before it discards the dates, or keep them for the next visit.
    if (screen.queryByText('Step 1 of 3')) await pressButton('Next: dates');

    expect(screen.getByLabelText('End date: Tuesday, June 4')).toBeOnTheScreen();
  });
});

describe('step 3', () => {
  test('lists and counts what fits the group when the dates are skipped', async () => {
    await launchApp({ catalog: CATALOG, members: [ADULT, CHILD] });

    await runFamilySearch();

    expect(screen.getByText('3 things you can all do')).toBeOnTheScreen();
    expect(listResultNames()).toEqual(['Reef Cruise', 'Calm Beach', 'Cliff Trail']);
  });

  test('excludes an activity unless one offering both fits and runs', async () => {
    const offerings = [
      buildOffering({ seasonStart: '11-15', seasonEnd: '03-31' }),
      buildOffering({ id: 'offering-2', providerName: 'Trade Wind Tours' }),
    ];
    const restrictions = [buildRestriction({ offeringId: 'offering-2', minAge: 7 })];
    await launchApp({ catalog: { offerings, restrictions }, members: [CHILD], trip: buildTrip() });

    await runFamilySearch();

    expect(screen.getByText('Nothing fits everyone')).toBeOnTheScreen();
  });

  test('shows a hazard on the row of an activity that fits everyone', async () => {
    await launchApp({ catalog: { advisories: [buildAdvisory()] }, members: [ADULT] });

    await runFamilySearch();

    expect(screen.getByRole('button', { name: 'Reef Cruise' })).toHaveTextContent(
      /Strong currents/,
    );
  });

  test('a category without results offers all results again', async () => {
    await launchApp({ catalog: CATALOG, members: [CHILD] });
    await runFamilySearch();
    await pressControl('radio', 'Tours');
    expect(listResultNames()).toEqual([]);

    await pressButton('Show all results');

    expect(listResultNames()).toHaveLength(3);
  });

  test('shows the failing-rule counts on request when there are results', async () => {
    await launchApp({ catalog: CATALOG, members: [CHILD] });
    await runFamilySearch();

    await pressButton('What’s ruled out');

    expect(getFailureCount('Minimum age')).toHaveTextContent('Rules out 1 activity');
  });

  describe('without results', () => {
    beforeEach(async () => {
      const restrictions = [
        ...CATALOG.restrictions,
        buildRestriction({ placeId: 'beach', minAge: 7, mobilityRequired: 'limited' }),
        buildRestriction({ minAge: 7 }),
      ];
      await launchApp({
        catalog: { ...CATALOG, restrictions },
        members: [CHILD, buildMember({ mobility: 'wheelchair' })],
        trip: buildTrip({ startDate: '2030-06-03', endDate: '2030-06-04' }),
      });
      await runFamilySearch();
    });

    test('counts an activity under every rule that it fails', () => {
      expect(getFailureCount('Minimum age')).toHaveTextContent('Rules out 3 activities');
      expect(getFailureCount('Mobility')).toHaveTextContent('Rules out 2 activities');
      expect(getFailureCount('Not on your dates')).toHaveTextContent('Rules out 1 activity');
    });

    test('leads back to step 1', async () => {
      await pressButton('Change group or dates');

      expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
    });
  });

  test('Close returns to Home', async () => {
    await launchApp({ members: [ADULT] });
    await runFamilySearch();

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
