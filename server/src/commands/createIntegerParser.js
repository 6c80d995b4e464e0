import { InvalidArgumentError } from 'commander';

/** Returns a Commander argument parser for integers from `min` to `max`. */
export function createIntegerParser(min, max) {
  return (text) => {
    const value = Number(text);
    if (!/^\d+$/.test(text) || value < min || value > max) {
      throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
    }
    return value;
  };
}
