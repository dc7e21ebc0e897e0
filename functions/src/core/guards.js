import { can, isGranted, Refusal } from '@rinkday/domain';
import { readDoc } from './documents.js';

export function requireThat(isAllowed) {
  if (!isAllowed) throw new Refusal('refusal.notAllowed');
}

export function requirePermission({ access }, teamId, permission) {
  requireThat(isGranted(access, teamId, permission));
  if (!can(access, teamId, permission)) throw new Refusal('teams:refusal.archived');
}

/** The caller themselves, or one of their dependents. */
export const requireActsFor = ({ uid, access }, userId) =>
  requireThat(userId === uid || access.dependentIds.includes(userId));

export function requireFound(document) {
  if (!document) throw new Refusal('refusal.notFound');
  return document;
}

export const requireDoc = async (ref, transaction) => requireFound(await readDoc(ref, transaction));
