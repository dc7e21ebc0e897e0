import { z } from 'zod';
import { codeField, emailField, idField, typedDayField } from '../common/index.js';
import { ACCOUNT_AGE, ageOn, hasAccount } from '../people/index.js';
import { profileSchema } from './profile.js';

export const CHILD_LIMIT = 10;
export const GUARDIAN_LIMIT = 2;
export const GUARDIAN_INVITE_DAYS = 3;

export const childSchema = profileSchema.extend({ birthDate: typedDayField });

export const handOverSchema = z.object({ childId: idField, address: emailField, code: codeField });

export const guardianInviteIsOpen = (invite, now) =>
  Boolean(invite) && !invite.usedBy && invite.expiresAt > now;

/** Guardians keep a child's profile until it is handed over. From then on it is the child's own. */
export const keepsProfile = (uid, person) =>
  hasAccount(person) ? person.id === uid : person.guardianIds.includes(uid);

export const mayBeHandedOver = (child, now) =>
  !hasAccount(child) && ageOn(child.birthDate, now) >= ACCOUNT_AGE;

/** A child with no account cannot be left with no guardian. */
export const dependsOnlyOn = (child, guardianId) =>
  !hasAccount(child) && child.guardianIds.every((id) => id === guardianId);

/** A guardian may step down, and the parent who added the child may remove the other. */
export const mayRemoveGuardian = (uid, child, guardianId) =>
  [guardianId, child.parentId].includes(uid) && !dependsOnlyOn(child, guardianId);

export function withoutGuardian(child, guardianId) {
  const guardianIds = child.guardianIds.filter((id) => id !== guardianId);
  return { ...child, guardianIds, parentId: child.parentId === guardianId ? guardianIds[0] : child.parentId };
}
