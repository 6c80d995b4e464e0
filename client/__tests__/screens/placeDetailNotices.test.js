import { screen } from '@testing-library/react-native';
import {
  buildAdvisory,
  buildClosure,
  buildMember,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildTrip,
} from '../../../test/builders';
import { launchApp, pressButton } from '../support/launchApp';
import { fillFields, openActivity } from '../support/familySteps';

const CHILD = buildMember({ id: 'member-2', nickname: 'Kai', ageYears: 5 });
const SECOND_OFFERING = buildOffering({ id: 'offering-2', providerName: 'Trade Wind Tours' });
const SECOND_OFFERING_MIN_AGE = buildRestriction({ offeringId: SECOND_OFFERING.id, minAge: 7 });

async function launchPlaceDetail(catalog, visitorData) {
  await launchApp({ catalog, ...visitorData });
  await openActivity();
}

describe('the restriction banner', () => {
  test.each([
    [{ maxAge: 39 }, {}, 'Noa is 40. The maximum age is 39.'],
    [{ minHeightCm: 171 }, {}, 'Noa is under the minimum height of 171 cm.'],
    [{ minWeightKg: 71 }, {}, 'Noa is under the minimum weight of 71 kg.'],
    [{ maxWeightKg: 69 }, {}, 'Noa is over the weight limit of 69 kg.'],
    [{ minWeightKg: 30, maxWeightKg: 120 }, { weightKg: null }, /^Noa: weight needed/],
    [{ noPregnancy: true }, { pregnant: true }, /^Noa is pregnant/],
    [{ mobilityRequired: 'full' }, { mobility: 'limited' }, /^Noa has limited mobility/],
    [{ mobilityRequired: 'limited' }, { mobility: 'wheelchair' }, /^Noa uses a wheelchair/],
  ])('names the member who fails %j', async (limits, memberFields, expectedText) => {
    await launchPlaceDetail(
      { restrictions: [buildRestriction(limits)] },
      { members: [buildMember(memberFields)] },
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('passes a member who is exactly at each limit', async () => {
    const limits = { minAge: 40, maxAge: 40, minHeightCm: 170, minWeightKg: 70, maxWeightKg: 70 };
    await launchPlaceDetail(
      { restrictions: [buildRestriction(limits)] },
      { members: [buildMember()] },
    );

    expect(screen.getByText('Everyone meets the limits')).toBeOnTheScreen();
  });

  test('does not claim a fit for a place without a restriction row', async () => {
    await launchPlaceDetail({}, { members: [CHILD] });

    expect(screen.getByText('No limits listed')).toBeOnTheScreen();
  });

  test('names the operator whose limit applies', async () => {
    await launchPlaceDetail(
      { offerings: [buildOffering(), SECOND_OFFERING], restrictions: [SECOND_OFFERING_MIN_AGE] },
      { members: [CHILD] },
    );

    expect(screen.getByText('1 of 2 operators takes everyone')).toBeOnTheScreen();
    expect(screen.getByText('Trade Wind Tours: Kai is 5. The minimum age is 7.')).toBeOnTheScreen();
  });

  test('updates after the missing height is added through its link', async () => {
    await launchPlaceDetail(
      { restrictions: [buildRestriction({ minHeightCm: 120 })] },
      { members: [buildMember({ heightCm: null })] },
    );

    await pressButton('Add Noa’s height');
    fillFields({ 'Height in cm': '120' });
    await pressButton('Save person');

    expect(screen.getByText('Everyone meets the limits')).toBeOnTheScreen();
  });

  test('leads to Family Search without a group', async () => {
    await launchPlaceDetail();

    await pressButton('Tell us who’s coming');

    expect(screen.getByText('Add at least one person')).toBeOnTheScreen();
  });
});

describe('the trip notice', () => {
  const winterOffering = buildOffering({ seasonStart: '11-15', seasonEnd: '03-31' });

  test('says that no offering runs during the trip', async () => {
    await launchPlaceDetail({ offerings: [winterOffering] }, { trip: buildTrip() });

    expect(screen.getByText('This is closed or doesn’t run Jun 1 – 3.')).toBeOnTheScreen();
  });

  test('says that the only offering that fits the group does not run', async () => {
    await launchPlaceDetail(
      { offerings: [winterOffering, SECOND_OFFERING], restrictions: [SECOND_OFFERING_MIN_AGE] },
      { members: [CHILD], trip: buildTrip() },
    );

    expect(screen.getByText('No operator that takes everyone runs Jun 1 – 3.')).toBeOnTheScreen();
  });
});

describe('advisories', () => {
  test('show their season and text outside the season too', async () => {
    await launchPlaceDetail({
      advisories: [buildAdvisory({ seasonStart: '05-01', seasonEnd: '09-30' })],
    });

    expect(screen.getByText('Strong currents · May 1 – Sep 30')).toBeOnTheScreen();
    expect(screen.getByText('Stay out of the water in high surf.')).toBeOnTheScreen();
  });

  test('keep a fit from reading as safe while a hazard is in season', async () => {
    await launchPlaceDetail(
      { restrictions: [buildRestriction()], advisories: [buildAdvisory()] },
      { members: [CHILD] },
    );

    expect(screen.getByText(/^That doesn’t make it safe/)).toBeOnTheScreen();
  });
});

describe('closures', () => {
  test('show their dates and reason until they end', async () => {
    await launchPlaceDetail({
      closures: [buildClosure(), buildClosure({ from: '2030-01-01', to: '2030-01-09' })],
    });

    expect(screen.getByText(/^Closed /)).toHaveTextContent('Closed Jun 1, 2030 – Jun 30, 2030');
    expect(screen.getByText('Dock repairs')).toBeOnTheScreen();
  });

  test('without an end date last until further notice', async () => {
    await launchPlaceDetail({
      places: [buildPlace({ status: 'temporarilyClosed' })],
      closures: [buildClosure({ from: '2029-12-01', to: null })],
    });

    expect(screen.getByText('Temporarily closed')).toBeOnTheScreen();
    expect(screen.getByText('Closed from Dec 1, 2029 until further notice')).toBeOnTheScreen();
  });

  test('of one offering name its operator', async () => {
    await launchPlaceDetail({
      offerings: [buildOffering(), SECOND_OFFERING],
      closures: [buildClosure({ offeringId: SECOND_OFFERING.id })],
    });

    expect(screen.getByText('Trade Wind Tours · Dock repairs')).toBeOnTheScreen();
  });
});
