import { z } from 'zod';
import { isMinor } from '../people/index.js';

// A thread's id says who is in it, so there is no list of participants to keep in step with a roster
// or a family. No other id holds a "~".

export const teamThreadId = (teamId) => `team~${teamId}`;

/** The same whoever starts it. */
export const directThreadId = (oneId, otherId) => ['direct', ...[oneId, otherId].sort()].join('~');

export const threadIdField = z
  .string()
  .regex(/^(team|direct~[\w-]{1,200})~[\w-]{1,200}$/)
  .refine((threadId) => {
    const { teamId, personIds } = readThreadId(threadId);
    return teamId !== null || personIds[0] < personIds[1];
  });

/** `{ teamId, personIds }`: a team's chat has no people, and a direct thread no team. */
export function readThreadId(threadId) {
  const [kind, ...ids] = threadId.split('~');
  return kind === 'team' ? { teamId: ids[0], personIds: [] } : { teamId: null, personIds: ids };
}

/** An account is in its own direct threads and in its dependents'. */
export const chatPersonIds = (uid, access) => [uid, ...access.dependentIds];

export function takesPartIn(uid, access, threadId) {
  const { teamId, personIds } = readThreadId(threadId);
  if (teamId) return Object.hasOwn(access.teams, teamId);
  return chatPersonIds(uid, access).some((id) => personIds.includes(id));
}

/** A direct thread as an account sees it: `ownId` is the account or its dependent, `otherId` the other person. */
export function partiesOf(uid, access, threadId) {
  const { personIds } = readThreadId(threadId);
  const ownId = chatPersonIds(uid, access).find((id) => personIds.includes(id));
  return { ownId, otherId: personIds.find((id) => id !== ownId) };
}

/**
 * A `threads` document. Only `openerIds` may write the first message of a direct thread,
 * and nobody writes to a `closed` one.
 */
export const newThread = (threadId) => ({
  personIds: readThreadId(threadId).personIds,
  openerIds: [],
  closed: false,
  recent: [],
  lastMessage: null,
  lastSentAt: null,
});

/** An adult cannot open a thread with a minor who has no guardian to read along. */
export const mayOpenDirect = (opener, other, now) =>
  isMinor(opener, now) || !isMinor(other, now) || other.guardianIds.length > 0;

/** A person and their guardians. */
export const chatSideOf = (person) => [person.id, ...person.guardianIds];

/** Whether anyone on one side of a direct thread blocks anyone on the other. `blocks` are `{ id, userIds }`. */
export function isBlockedBetween(people, blocks) {
  const [one, other] = people.map(chatSideOf);
  const blocksAny = (side, targetIds) =>
    blocks.some(
      ({ id, userIds }) => side.includes(id) && targetIds.some((target) => userIds.includes(target)),
    );
  return blocksAny(one, other) || blocksAny(other, one);
}
