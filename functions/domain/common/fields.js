import { IANAZone } from 'luxon';
import { z } from 'zod';
import { cleanCode, CODE_LENGTH } from './codes.js';
import { problem } from './refusal.js';
import { tidyText } from './text.js';

const TOO_BIG = { string: 'problem.tooLong', array: 'problem.tooMany', number: 'problem.tooHigh' };
const TOO_SMALL = { string: 'problem.tooShort', array: 'problem.tooFew', number: 'problem.tooLow' };

const isBlank = (value) => value == null || (typeof value === 'string' && value.trim() === '');

z.config({
  customError({ code, input, origin, minimum, maximum }) {
    if (isBlank(input)) return problem('problem.required');
    if (code === 'too_big' && TOO_BIG[origin]) return problem(TOO_BIG[origin], { limit: maximum });
    if (code === 'too_small' && TOO_SMALL[origin]) return problem(TOO_SMALL[origin], { limit: minimum });
    return problem('problem.invalid');
  },
});

/** Ids become document paths and map keys, so they hold no separators and name no built-in property. */
export const idField = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,199}$/)
  .refine((id) => !(id in Object.prototype));

/** One line of required text. */
export const lineField = (limit) => z.string().overwrite(tidyText).min(1).max(limit);

/** Required text that keeps its line breaks. */
export const paragraphField = (limit) => z.string().trim().min(1).max(limit);

/** Makes a field optional: missing and blank both become null. */
export const optionalField = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).default(null);

/** A whole number, as a number or as typed. */
export const wholeNumberField = (lowest, highest) =>
  z.preprocess(
    (value) =>
      typeof value === 'string' && /^\s*#?\s*\d+\s*$/.test(value) ? Number(value.replace('#', '')) : value,
    z
      .int({ error: problem('problem.wholeNumber', { lowest, highest }) })
      .min(lowest)
      .max(highest),
  );

const unlessBlank = (reason) => ({ error: ({ input }) => (isBlank(input) ? undefined : problem(reason)) });

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(unlessBlank('problem.email')));

export const codeField = z
  .string()
  .max(300)
  .overwrite(cleanCode)
  .length(CODE_LENGTH, unlessBlank('problem.code'));

export const dayField = z.iso.date(unlessBlank('problem.day'));

export const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, unlessBlank('problem.time'));

export const timeZoneField = z
  .string()
  .max(64)
  .refine((zone) => IANAZone.isValidZone(zone), unlessBlank('problem.timeZone'));

/** What `MediaStore.upload` returned. */
export const storageKeyField = z.string().min(1).max(300);
