import { ACCESS_SCENES } from './accessScenes.js';
import { BROWSE_SCENES } from './browseScenes.js';
import { FAMILY_SCENES } from './familyScenes.js';
import { ITINERARY_SCENES } from './itineraryScenes.js';
import { PLACE_SCENES } from './placeScenes.js';

/** Every screen and state, by name. Each value takes the app driver and brings the app there. */
export const SCENES = {
  ...ACCESS_SCENES,
  ...BROWSE_SCENES,
  ...FAMILY_SCENES,
  ...PLACE_SCENES,
  ...ITINERARY_SCENES,
};
