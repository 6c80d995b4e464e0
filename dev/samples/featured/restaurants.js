import { EVERY_DAY } from '../presets.js';

export const RESTAURANTS = [
  {
    id: 'harbor-poke-counter',
    name: 'Harbor Poke Counter',
    category: 'Poke',
    region: 'east',
    lat: 21.9605,
    lng: -159.3545,
    description:
      'A fishing family’s counter across from the boat ramp. The ʻahi is cut each morning and tossed to order with limu, sweet onion and roasted kukui nut. On Fridays the grill stays lit past midnight.',
    tips: 'Ask for half shoyu and half spicy over warm rice. The line is shortest just after opening, and the picnic tables out back have the harbor view.',
    phone: '808-555-0114',
    artwork: 'poke-bowl',
    photoScenes: ['poke-bowl', 'grilled-fish', 'pier'],
    priceLevel: 2,
    bookingUrl: 'https://harborpokecounter.example.com/reserve',
    sourceUrl: 'https://harborpokecounter.example.com/menu',
    hasEntryFee: false,
    directions:
      'Follow the harbor road to the boat ramp. The counter is behind the ice house, with parking along the fence.',
    rankings: [
      { site: 'Tablemark', rating: 4.9, reviewCount: 2148 },
      { site: 'Tripnotes', rating: 4.8, reviewCount: 936 },
    ],
    videos: [
      { host: 'youtube', videoId: 'sample00014', title: 'From the boat to the bowl' },
      { host: 'vimeo', videoId: '900000000015', title: 'Friday night at the counter' },
    ],
    openingHours: [
      { daysOfWeek: EVERY_DAY, opensAt: '11:00', closesAt: '14:00' },
      { daysOfWeek: [2, 3, 4, 6], opensAt: '17:00', closesAt: '21:00' },
      { daysOfWeek: [5], opensAt: '17:00', closesAt: '01:00' },
    ],
    closures: [{ fromDay: 40, toDay: 46, reason: 'Family fishing tournament' }],
    advisories: [
      {
        kind: 'reservation',
        title: 'Reserve for dinner',
        text: 'Lunch is walk-up only. The eight dinner tables are booked a few days ahead.',
      },
    ],
    coupons: [
      {
        description: 'Order ahead on the website',
        percentOff: '10',
        code: 'POKE10',
        source: 'online',
        expiryDay: 12,
      },
      { description: 'Clip it from the free dining guide', amountOff: '3', source: 'print' },
    ],
  },
];
