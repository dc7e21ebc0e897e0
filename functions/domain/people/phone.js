import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { problem } from '../common/index.js';

/** A number with its country code, however it is spaced, as E.164. */
export const phoneField = z
  .string()
  .max(40)
  .transform((typed, context) => {
    const number = parsePhoneNumberFromString(typed.trim().replace(/^00/, '+'));
    if (number?.isPossible()) return number.number;
    context.addIssue({ code: 'custom', message: problem('problem.phone') });
    return z.NEVER;
  });
