import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildClosure,
  buildOffering,
  buildPlace,
  buildRestriction,
  buildStop,
  buildTrip,
} from '../../../test/builders';
import { launchApp, pressButton, pressControl, restartApp } from '../support/launchApp';
import {
  BEACH,
  buildVisit,
  KAI,
  listTexts,
  NOA,
  openItinerary,
  updateCatalog,
} from '../support/itinerarySteps';

const CATALOG = {
  places: [buildPlace(), BEACH],
  offerings: [buildOffering()],
  restrictions: [buildRestriction({ minAge: 4 })],
};
// June 4, 2030 is a Tuesday.
const CRUISE_STOP = buildStop({
  date: '2030-06-04',
  memberIds: [NOA.id, KAI.id],
  plannedTotal: '200.00',
});

function launchWithStops(stops = [CRUISE_STOP]) {
  const trip = buildTrip({ endDate: '2030-06-04' });
  return launchApp({ catalog: CATALOG, members: [NOA, KAI], trip, stops });
}

async function launchAfterUpdate(overrides, stops) {
  const services = await launchWithStops(stops);
  await updateCatalog(services, { ...CATALOG, ...overrides });
  return services;
}

function changeOffering(overrides) {
  return { offerings: [buildOffering(overrides)] };
}

describe('after a catalog update', () => {
  test.each([
    ['Closed on Jun 4', { closures: [buildClosure({ from: '2030-06-04', to: '2030-06-04' })] }],
    ['No longer runs on Tuesdays', changeOffering({ daysOfWeek: [0, 1, 6] })],
    ['Out of season on Jun 4', changeOffering({ seasonStart: '11-15', seasonEnd: '03-31' })],
    ['No longer available at 9:00 am', changeOffering({ departureTimes: ['10:00'] })],
    ['Was $200.00, now $240.00', changeOffering({ adultPrice: '120' })],
    ['Leeward Sails no longer offers this', { offerings: [] }],
    ['Kai is 5. The minimum age is 7.', { restrictions: [buildRestriction({ minAge: 7 })] }],
    ['No longer listed', { places: [BEACH], offerings: [], restrictions: [] }],
  ])('the stop stays and says "%s"', async (expectedText, overrides) => {
    await launchAfterUpdate(overrides);

    await openItinerary();

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Home counts only the affected stops', async () => {
    const stops = [CRUISE_STOP, buildStop({ id: 'stop-2' }), buildVisit(BEACH)];

    await launchAfterUpdate({ closures: [buildClosure()] }, stops);

    expect(screen.getByText('2 stops need a look')).toBeOnTheScreen();
  });

  test('Home flags nothing when the update leaves the stops alone', async () => {
    await launchAfterUpdate({ closures: [buildClosure({ placeId: BEACH.id })] });

    expect(screen.getByText('Guide updated Jan 10, 2030')).toBeOnTheScreen();
    expect(screen.queryByText(/a look/)).not.toBeOnTheScreen();
  });

  test('another day leads to the affected one', async () => {
    await launchAfterUpdate({ closures: [buildClosure()] });
    await openItinerary();
    await pressControl('tab', /June 1/);

    await pressButton('Show Jun 4');

    expect(
      screen.getByRole('tab', { name: 'Tuesday, June 4, 1 stop, needs a look' }),
    ).toBeSelected();
  });

  test('a closure cannot be dismissed', async () => {
    await launchAfterUpdate({ closures: [buildClosure()] });

    await openItinerary();

    expect(screen.getByText('Closed on Jun 4')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Got it' })).not.toBeOnTheScreen();
  });

  test('moving the stop to an open day resolves a closure', async () => {
    await launchAfterUpdate({ closures: [buildClosure({ from: '2030-06-02' })] });
    await openItinerary();

    await pressButton('Move Reef Cruise');
    await pressButton('Save stop');

    expect(screen.getByRole('tab', { name: 'Saturday, June 1, 1 stop' })).toBeOnTheScreen();
  });

  test('"Got it" accepts a new price for good', async () => {
    const services = await launchAfterUpdate(changeOffering({ adultPrice: '120' }));
    await openItinerary();

    await pressButton('Got it');
    await restartApp(services);

    expect(screen.getByText('1 stop · $240.00')).toBeOnTheScreen();
    expect(screen.queryByText(/a look/)).not.toBeOnTheScreen();
  });

  test('"Got it" keeps the order of untimed stops', async () => {
    const stops = [buildStop({ time: null }), buildVisit(BEACH)];
    await launchAfterUpdate(changeOffering({ adultPrice: '120' }), stops);
    await openItinerary();

    await pressButton('Got it');

    expect(listTexts(/^(Reef Cruise|Shell Beach)$/)).toEqual(['Reef Cruise', 'Shell Beach']);
  });
});

describe('after the dates change', () => {
  test('a stop beyond them stays and says "Outside your dates"', async () => {
    await launchWithStops();
    await pressButton('Jun 1 – 4');
    await pressButton(/^End date/);
    fireEvent.changeText(screen.getByLabelText('End date picker'), '2030-06-02');
    await pressButton('Save dates');
    expect(screen.getByText('1 stop needs a look')).toBeOnTheScreen();

    await openItinerary();

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
    expect(screen.getByText('Outside your dates')).toBeOnTheScreen();
  });

  test('clearing them keeps the stops', async () => {
    await launchWithStops();
    await pressButton('Jun 1 – 4');
    await pressButton('Clear');
    await pressButton('Back');

    await openItinerary();

    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
  });
});

describe('after the group changes', () => {
  async function openKaiForm() {
    await pressButton(/^Edit your group/);
    await pressButton(/Kai/);
  }

  test('a stop says that one of its people left, and drops their fare', async () => {
    await launchWithStops();
    await openKaiForm();
    await pressButton('Remove from group');
    await pressButton('Back');

    await openItinerary();

    expect(screen.getByText('1 person on this stop left your group')).toBeOnTheScreen();
    expect(screen.getByText('Was $200.00, now $100.00')).toBeOnTheScreen();
  });

  test('a stop whose only person left says that no one is going', async () => {
    await launchWithStops([buildStop({ memberIds: ['removed-member'] })]);

    await openItinerary();

    expect(screen.getByText('No one is going')).toBeOnTheScreen();
  });

  test('a stop names the person who no longer meets its limits', async () => {
    await launchWithStops();
    await openKaiForm();
    fireEvent.changeText(screen.getByLabelText('Age'), '3');
    await pressButton('Save person');
    await pressButton('Back');

    await openItinerary();

    expect(screen.getByText('Kai is 3. The minimum age is 4.')).toBeOnTheScreen();
  });
});
