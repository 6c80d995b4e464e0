import { z } from 'zod';

const DECIMAL_PATTERN = /^\d{1,9}(\.\d{1,6})?$/;
const LEAP_YEAR = '2024';

/** Accepts an absent or null value, and gives null for both. */
export function makeOptional(schema) {
  return schema.nullable().default(null);
}

export function createDecimalSchema(maxValue) {
  const message = `expected a decimal number from 0 to ${maxValue}`;
  return z
    .union([z.string(), z.number()], message)
    .transform(String)
    .refine((text) => DECIMAL_PATTERN.test(text) && Number(text) <= maxValue, message);
}

export const idSchema = z.string().min(1).max(200);
export const labelSchema = z.string().trim().min(1).max(300);
export const textSchema = z.string().max(10_000);
export const moneySchema = createDecimalSchema(1_000_000);
export const percentSchema = createDecimalSchema(100);
export const ageSchema = z.int().min(0).max(150);
export const dateSchema = z.iso.date('expected a date as YYYY-MM-DD');
export const dateTimeSchema = z.iso.datetime({ offset: true, error: 'expected an ISO datetime' });
export const timeSchema = z.iso.time({ precision: -1, error: 'expected a time as HH:mm' });
export const weekdaysSchema = z.array(z.int().min(0).max(6));

export const monthDaySchema = z
  .string()
  .refine((text) => dateSchema.safeParse(`${LEAP_YEAR}-${text}`).success, 'expected MM-DD');

export const httpsUrlSchema = z
  .string()
  .max(2000)
  .regex(/^https:\/\/[^\s/?#]\S*$/i, 'expected an https: URL');

export const relativeUrlSchema = z
  .string()
  .max(2000)
  .regex(/^\/?[^\s/\\:][^\s\\:]*$/, 'expected a URL relative to the content server');
