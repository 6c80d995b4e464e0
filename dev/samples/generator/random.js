import { faker } from '@faker-js/faker/locale/base';

export function seedRandom(seed) {
  faker.seed(seed);
}

export function pickItem(items) {
  return faker.helpers.arrayElement(items);
}

/** Returns `count` distinct items, or all of them if there are fewer. */
export function pickItems(items, count) {
  return faker.helpers.arrayElements(items, count);
}

export function pickInteger(min, max) {
  return faker.number.int({ min, max });
}

export function pickDecimal(min, max, fractionDigits) {
  return faker.number.float({ min, max, fractionDigits });
}

export function pickBoolean(probability) {
  return faker.datatype.boolean(probability);
}

/** Returns `count` items in random order, using every item once before any repeats. */
export function sampleEvenly(items, count) {
  const cycleCount = Math.ceil(count / items.length);
  return Array.from({ length: cycleCount }, () => faker.helpers.shuffle(items))
    .flat()
    .slice(0, count);
}
