import { z } from 'zod';
import { foldText, idField, lineField, optionalField, problem, wholeNumberField } from '../common/index.js';
import { ADULT_AGE, hasAccount, isMinor, POSITIONS } from '../people/index.js';

export const OLDEST_AGE = 120;

const adultAgeField = wholeNumberField(ADULT_AGE, OLDEST_AGE);

/** `after` is the `next` of the page before. */
export const playerSearchSchema = z
  .object({
    position: optionalField(z.enum(POSITIONS)),
    city: optionalField(lineField(60)),
    ageFrom: optionalField(adultAgeField),
    ageTo: optionalField(adultAgeField),
    after: optionalField(z.object({ age: adultAgeField, id: idField })),
  })
  .refine(({ ageFrom, ageTo }) => !ageFrom || !ageTo || ageFrom <= ageTo, {
    path: ['ageTo'],
    error: problem('people:problem.ageRange'),
  });

/** "St. John’s" and "st johns" are one city. */
export const cityKeyOf = (city) => foldText(city).replace(/[\s.,'’–-]/g, '');

export const mayBeListed = (user, now) => hasAccount(user) && !isMinor(user, now);
