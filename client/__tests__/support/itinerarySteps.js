import { screen } from '@testing-library/react-native';
import { buildMember, buildPlace, buildStop } from '../../../test/builders';
import { publishUpdate } from './guideSteps';
import { pressButton, pressControl, restartApp } from './launchApp';

export const NOA = buildMember();
export const LANI = buildMember({ id: 'member-2', nickname: 'Lani', ageYears: 38 });
export const KAI = buildMember({
  id: 'member-3',
  nickname: 'Kai',
  ageYears: 5,
  heightCm: 110,
  weightKg: 19,
});

export const BEACH = buildPlace({ id: 'beach', name: 'Shell Beach', category: 'beaches' });

/** Returns an untimed stop at `place`, which has no offerings. */
export function buildVisit(place, overrides) {
  return buildStop({
    id: `stop-${place.id}`,
    placeId: place.id,
    placeName: place.name,
    offeringId: null,
    providerName: null,
    time: null,
    plannedTotal: '0.00',
    ...overrides,
  });
}

/** Publishes version 2 with `overrides` for buildCatalog, and restarts the app to download it. */
export async function updateCatalog(services, overrides) {
  publishUpdate(services, overrides);
  await restartApp(services);
}

export function toggleMember({ nickname }) {
  return pressControl('checkbox', `${nickname} is going`);
}

export function openItinerary() {
  return pressButton(/Itinerary/);
}

/** Returns the visible texts that match `pattern`, in tree order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
