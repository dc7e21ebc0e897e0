import { z } from 'zod';
import { idField, lineField, optionalField, Refusal, shiftDay } from '../common/index.js';
import { ageOn, CONTACT_VISIBILITIES, onboardingSchema } from '../people/index.js';
import { OLDEST_AGE } from './playerSearch.js';

export const profileSchema = onboardingSchema
  .omit({ birthDate: true })
  .extend({ userId: idField, city: optionalField(lineField(60)) });

/** Only the choices that are given change. */
export const privacySchema = z.object({
  userId: idField,
  hideName: z.boolean().optional(),
  contactVisibility: z.enum(CONTACT_VISIBILITIES).optional(),
  availableForHire: z.boolean().optional(),
});

/** The age that a typed birth date gives. Refuses one that nobody alive has. */
export function requireRealAge(birthDate, now) {
  const age = ageOn(birthDate, now);
  if (age < 0 || age > OLDEST_AGE) throw new Refusal('problem.birthDate', { field: 'birthDate' });
  return age;
}

/** A user's stored age, and the day on which it runs out. */
export function agingOf(birthDate, now) {
  const age = ageOn(birthDate, now);
  const anniversary = shiftDay(birthDate, { years: age + 1 });
  // In most years, 29 February is reached on 1 March.
  const nextBirthday = ageOn(birthDate, anniversary) > age ? anniversary : shiftDay(anniversary, { days: 1 });
  return { age, nextBirthday };
}
