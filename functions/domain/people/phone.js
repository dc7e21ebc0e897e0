import { z } from 'zod';
import { problem, tidyText } from '../common/index.js';

/** What looks like a number with its country code. The server knows whether that country has such a number. */
export const phoneField = z
  .string()
  .overwrite(tidyText)
  .max(40)
  .refine((typed) => /^(\+|00)\d{6,}$/.test(typed.replace(/[^+\d]/g, '')), problem('problem.phone'));
