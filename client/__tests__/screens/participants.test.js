import { screen } from '@testing-library/react-native';
import { buildOffering, buildPlace, buildRestriction } from '../../../test/builders';
import { launchApp, openTab, pressButton } from '../support/launchApp';
import { BEACH, KAI, LANI, NOA, toggleMember } from '../support/itinerarySteps';

describe('on Family Search results', () => {
  async function openResults(members = [NOA, LANI, KAI]) {
    const catalog = {
      places: [buildPlace(), BEACH],
      restrictions: [buildRestriction({ minAge: 7 })],
    };
    await launchApp({ catalog, members });
    await pressButton('See what fits');
  }

  test('leaving a person out adds the activities that only they ruled out', async () => {
    await openResults();
    expect(screen.queryByText('Reef Cruise')).not.toBeOnTheScreen();

    await toggleMember(KAI);

    expect(screen.getByText('2 things you can all do')).toBeOnTheScreen();
    expect(screen.getByText('Reef Cruise')).toBeOnTheScreen();
  });

  test('names the people who are left out', async () => {
    await openResults();

    await toggleMember(KAI);
    await toggleMember(LANI);

    expect(screen.getByText('Without Lani and Kai')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Kai is going' })).not.toBeChecked();
  });

  test('a second tap brings a person back', async () => {
    await openResults();
    await toggleMember(KAI);

    await toggleMember(KAI);

    expect(screen.getByText('1 thing you can all do')).toBeOnTheScreen();
  });

  test('one tap brings everyone back', async () => {
    await openResults();
    await toggleMember(KAI);
    await toggleMember(LANI);

    await pressButton('Bring everyone back');

    expect(screen.getAllByRole('checkbox', { name: /is going/, checked: true })).toHaveLength(3);
    expect(screen.queryByText(/^Without/)).not.toBeOnTheScreen();
  });

  test('refuses to leave out the last person', async () => {
    await openResults([NOA, KAI]);
    await toggleMember(KAI);

    await toggleMember(NOA);

    expect(screen.getByText('At least one person has to go.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Noa is going' })).toBeChecked();
  });

  test('offers no choice to a group of one', async () => {
    await openResults([NOA]);

    expect(screen.queryByRole('checkbox', { name: 'Noa is going' })).not.toBeOnTheScreen();
  });

  test('the banner of Place Detail follows, and says who is left out', async () => {
    await openResults();
    await toggleMember(KAI);

    await pressButton(/Reef Cruise/);

    expect(screen.getByText('Everyone meets the limits')).toBeOnTheScreen();
    expect(screen.getByText('Without Kai')).toBeOnTheScreen();
  });

  test.each(['Home', 'Activities'])('the %s tab says who is left out', async (tabName) => {
    await openResults();
    await toggleMember(KAI);
    await pressButton('Close');
    await pressButton(/South Shore: /);

    await openTab(tabName);

    expect(screen.getByText('Without Kai')).toBeOnTheScreen();
  });
});

describe('on Price Compare', () => {
  async function openPriceCompare() {
    const offerings = [
      buildOffering({ adultPrice: '100', childPrice: '40', childMaxAge: 12 }),
      buildOffering({ id: 'raft', providerName: 'Rapid Rafts', adultPrice: '90' }),
    ];
    const restrictions = [buildRestriction({ offeringId: 'raft', minAge: 7 })];
    await launchApp({ catalog: { offerings, restrictions }, members: [NOA, LANI, KAI] });
    await openTab('Activities');
    await pressButton(/Reef Cruise/);
    await pressButton('Book');
  }

  test('the total follows the people who go', async () => {
    await openPriceCompare();
    expect(screen.getByText('$240.00 for 3')).toBeOnTheScreen();

    await toggleMember(LANI);

    expect(screen.getByText('$140.00 for 2')).toBeOnTheScreen();
  });

  test('an operator that refused the person who is left out gets a total', async () => {
    await openPriceCompare();
    expect(screen.getByText('Kai is 5. The minimum age is 7.')).toBeOnTheScreen();

    await toggleMember(KAI);

    expect(screen.getByText('$180.00 for 2')).toBeOnTheScreen();
    expect(screen.queryByText('Kai is 5. The minimum age is 7.')).not.toBeOnTheScreen();
  });

  test('bringing everyone back restores the total', async () => {
    await openPriceCompare();
    await toggleMember(KAI);

    await pressButton('Bring everyone back');

    expect(screen.getByText('$240.00 for 3')).toBeOnTheScreen();
  });
});
