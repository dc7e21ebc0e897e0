import { z } from 'zod';
import { idField } from '../common/index.js';
import { ACCOUNT_AGE, ageOn } from '../people/index.js';
import { ROSTER_LIMIT } from '../teams/index.js';

export const inviteImportedSchema = z.object({
  teamId: idField,
  sendId: idField,
  spotIds: z.array(idField).min(1).max(ROSTER_LIMIT),
});

/** Where an imported player's invite goes: to them, or to a guardian if they are too young for an account. */
export function inviteAddressOf({ email, birthDate, guardians }, now) {
  const guardianEmail = guardians.find((guardian) => guardian.email)?.email ?? null;
  return birthDate && ageOn(birthDate, now) < ACCOUNT_AGE
    ? (guardianEmail ?? email)
    : (email ?? guardianEmail);
}
