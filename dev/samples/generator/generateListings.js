import { compareStrings, normalizeText } from '@kakou/core';
import { createSlug } from '../slugs.js';
import { CUISINES } from '../vocabulary/cuisines.js';
import { CULTURE_ACTIVITY_TYPES } from '../vocabulary/cultureActivityTypes.js';
import { LAND_ACTIVITY_TYPES } from '../vocabulary/landActivityTypes.js';
import { RESTAURANT_WORDS, SITE_WORDS } from '../vocabulary/nameWords.js';
import { WATER_ACTIVITY_TYPES } from '../vocabulary/waterActivityTypes.js';
import { generateActivity, listActivityNames } from './generateActivity.js';
import { generateFoodPlace, listFoodPlaceNames } from './generateFoodPlace.js';
import { pickItem, sampleEvenly, seedRandom } from './random.js';

const ACTIVITY_GENERATOR = {
  firstWords: SITE_WORDS,
  templates: [...WATER_ACTIVITY_TYPES, ...LAND_ACTIVITY_TYPES, ...CULTURE_ACTIVITY_TYPES],
  listNames: listActivityNames,
  generateListing: generateActivity,
};

const FOOD_GENERATOR = {
  firstWords: RESTAURANT_WORDS,
  templates: CUISINES,
  listNames: listFoodPlaceNames,
  generateListing: generateFoodPlace,
};

// Templates are assigned in alphabetical order, so that adjacent list rows have different artwork.
function runGenerator(generator, count, usedIds) {
  const templates = sampleEvenly(generator.templates, count);
  const firstWords = sampleEvenly(generator.firstWords, count).sort((first, second) =>
    compareStrings(normalizeText(first), normalizeText(second)),
  );

  return firstWords.map((firstWord, index) => {
    const template = templates[index];
    const names = generator.listNames(firstWord, template);
    const name = pickItem(names.filter((candidate) => !usedIds.has(createSlug(candidate))));
    const id = createSlug(name);
    usedIds.add(id);
    return { id, name, ...generator.generateListing(template, name) };
  });
}

/** Returns fictional listings (see convertListing) whose ids are not in `reservedIds`. */
export function generateListings({ seed, activityCount, foodPlaceCount, reservedIds }) {
  seedRandom(seed);
  const usedIds = new Set(reservedIds);
  return [
    ...runGenerator(ACTIVITY_GENERATOR, activityCount, usedIds),
    ...runGenerator(FOOD_GENERATOR, foodPlaceCount, usedIds),
  ];
}
