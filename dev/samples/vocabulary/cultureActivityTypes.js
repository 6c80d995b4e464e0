import { NO_LIMITS } from '../presets.js';

/**
 * Templates of the sample shows, workshops and free events. A free event has no priceRange.
 * `descriptions[index]` describes `titles[index]`.
 */
export const CULTURE_ACTIVITY_TYPES = [
  {
    category: 'tours',
    terrain: 'farmland',
    titles: ['lūʻau', 'hula dinner show'],
    scenes: ['luau'],
    providerNouns: ['Lūʻau', 'Productions'],
    priceRange: [129, 195],
    durationsMin: [180, 210],
    departureTimes: ['17:00'],
    restrictions: [NO_LIMITS],
    descriptions: [
      'The pig comes out of the imu at dusk, followed by a buffet, hula and a fire-knife finale.',
      'A seated dinner in an open pavilion, with dances that tell of the voyage from Tahiti.',
    ],
    tips: [
      'Tables are assigned in order of booking, not arrival.',
      'The drums are loud. Bring ear defenders for a baby.',
    ],
  },
  {
    category: 'tours',
    terrain: 'farmland',
    titles: ['chocolate tour', 'fruit tasting tour'],
    scenes: ['garden', 'market'],
    providerNouns: ['Orchards', 'Growers'],
    priceRange: [45, 115],
    durationsMin: [90, 150],
    departureTimes: ['09:30', '13:00'],
    restrictions: [NO_LIMITS, { mobilityRequired: 'limited' }],
    descriptions: [
      'Walk the orchard, taste whatever is ripe, and finish with a flight of single-estate chocolate.',
      'The grower cuts open a dozen fruits that you will not find in a store, straight from the tree.',
    ],
    tips: [
      'Come hungry. The tasting is nearly a meal.',
      'The paths are grassy and can be soft after rain.',
    ],
  },
  {
    category: 'tours',
    terrain: 'farmland',
    titles: ['garden tour', 'tram tour'],
    scenes: ['garden', 'park'],
    providerNouns: ['Gardens', 'Garden Guides'],
    priceRange: [25, 75],
    durationsMin: [60, 120],
    departureTimes: ['09:00', '11:00', '14:00'],
    restrictions: [NO_LIMITS],
    descriptions: [
      'Wide, level paths wind past orchids, palms and lily ponds, with a bench at every turn.',
      'An open tram rolls through the plantings while the driver picks flowers and spices to pass around.',
    ],
    tips: ['The first tour of the day is the coolest.', 'Umbrellas are lent at the gate.'],
  },
  {
    category: 'tours',
    terrain: 'town',
    titles: ['history walk', 'food walk'],
    scenes: ['town', 'heiau'],
    providerNouns: ['Walks', 'Heritage Tours'],
    priceRange: [29, 99],
    durationsMin: [90, 150],
    departureTimes: ['09:30', '15:00'],
    restrictions: [NO_LIMITS, { mobilityRequired: 'limited' }],
    descriptions: [
      'A short loop with long stories, from the first taro farmers to the last sugar harvest.',
      'Stroll past plantation storefronts with a guide whose grandparents shopped in them, tasting as you go.',
    ],
    tips: [
      'Half of the route is in the sun, so bring a hat.',
      'Park once and stay for lunch afterwards.',
    ],
  },
  {
    category: 'tours',
    terrain: 'town',
    titles: ['lei workshop', 'ʻukulele class'],
    scenes: ['market', 'park'],
    providerNouns: ['Studio', 'Workshops'],
    priceRange: [35, 85],
    durationsMin: [60, 90],
    departureTimes: ['10:00', '14:00'],
    restrictions: [NO_LIMITS, { minAge: 6, mobilityRequired: 'any' }],
    descriptions: [
      'Pick your own plumeria and string a lei on a shaded lānai, taught by an aunty with endless good humor.',
      'Three chords and one song in an hour, on a borrowed ʻukulele. Nobody has to read music.',
    ],
    tips: ['Come early in your trip, and you will use what you learn all week.'],
  },
  {
    category: 'free',
    terrain: 'town',
    titles: ['hula show', 'music night'],
    scenes: ['luau', 'town', 'sunset'],
    restrictions: [NO_LIMITS],
    descriptions: [
      'Students of a local hālau perform on the courtyard stage, from the smallest keiki to their teachers.',
      'Slack-key guitar and hula on the lawn. Bring a mat, and stay as long as you like.',
    ],
    tips: [
      'The shaded seats go half an hour before the start.',
      'There is no charge, but the performers have a tip jar.',
    ],
  },
  {
    category: 'free',
    terrain: 'town',
    titles: ['craft fair', 'art walk'],
    scenes: ['market', 'town'],
    restrictions: [NO_LIMITS],
    descriptions: [
      'Woodworkers, quilters and shell jewelers sell their own work and are happy to show how it is made.',
      'Studios prop their doors open, and food carts line the sidewalk.',
    ],
    tips: [
      'Smaller stalls take cash only.',
      'Look for the maker’s name. Everything here is made on the island.',
    ],
  },
  {
    category: 'free',
    terrain: 'farmland',
    titles: ['coffee tasting', 'open garden'],
    scenes: ['garden', 'park', 'valley-lookout'],
    restrictions: [NO_LIMITS, { mobilityRequired: 'limited' }],
    descriptions: [
      'Wander a signposted loop through the plantings at your own pace, then try each roast on the porch.',
      'A family opens its garden of gingers, heliconias and fruit trees to anyone who signs the guest book.',
    ],
    tips: ['Tour buses come after lunch, so go in the morning.'],
  },
  {
    category: 'free',
    terrain: 'shore',
    titles: ['volunteer morning', 'stargazing night'],
    scenes: ['beach-bay', 'lighthouse', 'beach-dunes'],
    restrictions: [{ mobilityRequired: 'limited' }, { minAge: 5, mobilityRequired: 'limited' }],
    descriptions: [
      'Help neighbors clear the dunes and plant naupaka. Gloves, tools and cold drinks are provided.',
      'Amateur astronomers set up their telescopes and point out the stars that guided the voyaging canoes.',
    ],
    tips: ['No sign-up is needed. Look for the blue canopy by the parking lot.'],
  },
];
