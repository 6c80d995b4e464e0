import { ARTWORK_IMAGES } from '../../assets/artwork';

const SCENES_BY_CATEGORY = {
  tours: ['valley-lookout', 'red-dirt-road', 'garden', 'town'],
  hikes: ['trail-ridge', 'trail-forest', 'trail-coast'],
  beaches: ['beach', 'beach-bay', 'beach-dunes'],
  water: ['coast-sail', 'reef', 'river-kayak', 'surf'],
  air: ['helicopter'],
  free: ['valley-lookout', 'park', 'sea-cliffs', 'sunset'],
};

const SCENES_BY_CUISINE = [
  [/poke/i, 'poke-bowl'],
  [/\bice\b|dessert/i, 'shave-ice'],
  [/mexican|taco/i, 'tacos'],
  [/noodle|saimin|ramen|chinese|vietnamese/i, 'noodles'],
  [/sushi|japanese/i, 'sushi'],
  [/burger|american/i, 'burger'],
  [/pizza|italian/i, 'pizza'],
  [/coffee|caf[eé]/i, 'coffee'],
  [/bakery|breakfast/i, 'bakery'],
  [/fish|seafood/i, 'grilled-fish'],
  [/juice|fruit|vegan|vegetarian/i, 'fruit-bowl'],
  [/thai|indian|curry/i, 'curry'],
];

function chooseScene({ id, kind, category }) {
  if (kind === 'food') {
    return SCENES_BY_CUISINE.find(([pattern]) => pattern.test(category))?.[1] ?? 'plate-lunch';
  }
  const scenes = SCENES_BY_CATEGORY[category];
  const checksum = [...id].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return scenes[checksum % scenes.length];
}

/** Returns the image that `place.artwork` names; without one, the category and id choose it. */
export function getPlaceArtwork(place) {
  const isKnownScene = Object.keys(ARTWORK_IMAGES).includes(place.artwork);
  return ARTWORK_IMAGES[isKnownScene ? place.artwork : chooseScene(place)];
}

export function getSceneArtwork(sceneName) {
  return ARTWORK_IMAGES[sceneName];
}
