import { NO_LIMITS } from '../presets.js';

/**
 * Templates of the sample hikes, flights and outdoor tours.
 * `descriptions[index]` describes `titles[index]`.
 */
export const LAND_ACTIVITY_TYPES = [
  {
    category: 'hikes',
    terrain: 'upland',
    titles: ['waterfall hike', 'swimming hole hike'],
    scenes: ['waterfall', 'trail-forest'],
    providerNouns: ['Trail Guides', 'Treks'],
    priceRange: [69, 139],
    durationsMin: [180, 240],
    departureTimes: ['08:00', '12:30'],
    restrictions: [
      { minAge: 6, mobilityRequired: 'full' },
      { minAge: 8, noPregnancy: true, mobilityRequired: 'full' },
    ],
    descriptions: [
      'Cross private ranch land and two shallow streams to a waterfall with a deep, cold pool.',
      'A shaded walk through bamboo and wild ginger, ending with a swim and a picnic.',
    ],
    tips: [
      'Take the walking stick that you are offered. The last slope is slick.',
      'Mosquitoes wait at the pool, so put on repellent before you set off.',
    ],
  },
  {
    category: 'hikes',
    terrain: 'upland',
    titles: ['summit trek', 'sunrise hike'],
    scenes: ['trail-ridge', 'valley-lookout', 'canyon'],
    providerNouns: ['Treks', 'Mountain Guides'],
    priceRange: [79, 159],
    durationsMin: [240, 330],
    departureTimes: ['05:30', '07:30'],
    restrictions: [{ minAge: 12, noPregnancy: true, mobilityRequired: 'full' }],
    descriptions: [
      'A steady climb along a narrow spine, with the ocean on one side and a green valley on the other.',
      'Start by headlamp and reach the top before the clouds do. The guide carries coffee.',
    ],
    tips: [
      'Carry two liters of water each. There is none on the way.',
      'The red mud never washes out, so wear old clothes.',
    ],
  },
  {
    category: 'hikes',
    terrain: 'upland',
    titles: ['birding walk', 'native forest walk'],
    scenes: ['trail-boardwalk', 'trail-forest'],
    providerNouns: ['Naturalists', 'Field Trips'],
    priceRange: [45, 110],
    durationsMin: [120, 180],
    departureTimes: ['07:00', '09:30'],
    restrictions: [NO_LIMITS, { minAge: 6, mobilityRequired: 'limited' }],
    descriptions: [
      'A slow, level walk under ʻōhiʻa trees, listening for honeycreepers. Binoculars are provided.',
      'Follow a boardwalk through ferns and moss with a botanist who knows each plant’s Hawaiian name and use.',
    ],
    tips: [
      'It is cooler up here than on the coast. Bring a layer.',
      'Brush your shoes at the gate to keep tree disease out of the forest.',
    ],
  },
  {
    category: 'hikes',
    terrain: 'shore',
    titles: ['coastal walk', 'photo walk'],
    scenes: ['trail-coast', 'sea-cliffs', 'lighthouse'],
    providerNouns: ['Walks', 'Photo Tours'],
    priceRange: [39, 95],
    durationsMin: [120, 150],
    departureTimes: ['07:00', '16:00'],
    restrictions: [
      { minAge: 5, mobilityRequired: 'limited' },
      { minAge: 7, mobilityRequired: 'full' },
    ],
    descriptions: [
      'Follow the bluffs past sea arches and nesting seabirds, at a pace that leaves time for pictures.',
      'Two easy miles of dunes and lava ledges, timed for the best light.',
    ],
    tips: [
      'There is no shade. Wear a hat that will stay on in the wind.',
      'A phone is camera enough. The guide shows you where to stand.',
    ],
  },
  {
    category: 'air',
    terrain: 'airfield',
    titles: ['helicopter tour', 'doors-off flight'],
    scenes: ['helicopter', 'canyon', 'waterfall'],
    providerNouns: ['Helicopters', 'Aviation'],
    priceRange: [289, 419],
    durationsMin: [50, 60, 75],
    departureTimes: ['08:30', '10:00', '11:30', '14:00'],
    restrictions: [
      { minAge: 10, maxWeightKg: 113, mobilityRequired: 'limited' },
      { minAge: 12, maxWeightKg: 109, mobilityRequired: 'limited' },
    ],
    descriptions: [
      'Lift off over the cane fields and hover beside waterfalls that no trail reaches.',
      'A small aircraft with a window for everyone, and a pilot who grew up below the route.',
    ],
    tips: [
      'Dark clothes keep reflections out of your pictures.',
      'Fly early in your trip, so that a rain check is still of use.',
    ],
  },
  {
    category: 'air',
    terrain: 'airfield',
    titles: ['scenic flight', 'airplane tour'],
    scenes: ['sea-cliffs', 'valley-lookout'],
    providerNouns: ['Air Tours', 'Aviation'],
    priceRange: [149, 219],
    durationsMin: [60, 70],
    departureTimes: ['09:00', '11:00', '13:00'],
    restrictions: [
      { maxWeightKg: 136, mobilityRequired: 'limited' },
      { minAge: 2, mobilityRequired: 'limited' },
    ],
    descriptions: [
      'Circle the island in a high-wing airplane, for about half the price of a helicopter.',
      'See the canyon, the sea cliffs and the north shore reefs in one smooth hour.',
    ],
    tips: ['The right-hand seats face the cliffs.', 'Morning air is the calmest.'],
  },
  {
    category: 'air',
    terrain: 'upland',
    titles: ['zipline', 'canopy course'],
    scenes: ['zipline'],
    providerNouns: ['Ziplines', 'Adventures'],
    priceRange: [119, 189],
    durationsMin: [150, 210],
    departureTimes: ['08:00', '10:30', '13:00'],
    restrictions: [
      { minAge: 7, minWeightKg: 27, maxWeightKg: 122, noPregnancy: true, mobilityRequired: 'full' },
      { minHeightCm: 122, maxWeightKg: 125, noPregnancy: true, mobilityRequired: 'full' },
    ],
    descriptions: [
      'Six lines, each longer than the last, finishing side by side over a reservoir.',
      'Zip from platform to platform through tall pines, with swinging bridges in between.',
    ],
    tips: [
      'Everyone is weighed at check-in, in private.',
      'Closed shoes are required, and long shorts make the harness more comfortable.',
    ],
  },
  {
    category: 'tours',
    terrain: 'farmland',
    titles: ['horseback ride', 'trail ride'],
    scenes: ['horseback'],
    providerNouns: ['Stables', 'Ranch'],
    priceRange: [109, 179],
    durationsMin: [90, 120, 180],
    departureTimes: ['08:30', '11:00', '14:30'],
    restrictions: [
      { minAge: 8, maxWeightKg: 104, noPregnancy: true, mobilityRequired: 'full' },
      { minHeightCm: 122, maxWeightKg: 100, noPregnancy: true, mobilityRequired: 'full' },
    ],
    descriptions: [
      'Ride calm ranch horses through open pasture, with mountains ahead and the sea behind.',
      'A walking ride with a paniolo guide, after a short lesson in the arena.',
    ],
    tips: [
      'Wear long pants and closed shoes.',
      'Tell the wrangler if you are nervous. There is a horse for that.',
    ],
  },
  {
    category: 'tours',
    terrain: 'upland',
    titles: ['off-road tour', 'backroads drive'],
    scenes: ['red-dirt-road'],
    providerNouns: ['Off-Road', 'Backroads'],
    priceRange: [129, 219],
    durationsMin: [180, 240],
    departureTimes: ['08:00', '13:00'],
    restrictions: [
      { minAge: 5, noPregnancy: true, mobilityRequired: 'limited' },
      { minAge: 8, minHeightCm: 122, noPregnancy: true, mobilityRequired: 'limited' },
    ],
    descriptions: [
      'Bounce along old cane roads in an open buggy, through a tunnel and on to a waterfall.',
      'Four-wheel-drive tracks lead to lookouts and film locations that rental cars cannot reach.',
    ],
    tips: [
      'You will come back red with dust or mud. Loaner clothes are free.',
      'Drivers need to bring their license.',
    ],
  },
  {
    category: 'tours',
    terrain: 'shore',
    titles: ['bike ride', 'e-bike tour'],
    scenes: ['trail-coast', 'pier'],
    providerNouns: ['Cycles', 'Bike Tours'],
    priceRange: [49, 119],
    durationsMin: [120, 180],
    departureTimes: ['08:30', '13:30'],
    restrictions: [
      { minHeightCm: 142, mobilityRequired: 'full' },
      { minAge: 1, mobilityRequired: 'full' },
    ],
    descriptions: [
      'Roll along a flat coastal path, stopping at lookouts and a fruit stand.',
      'An unhurried ride on quiet lanes, with helmets, water and a guide who fixes the flats.',
    ],
    tips: [
      'Ride into the wind first and let it push you home.',
      'Trailers for small children have to be reserved.',
    ],
  },
];
