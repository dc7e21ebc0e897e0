// An entry is an event as it stands after corrections. Its `id` stays that of the first version.

const ENDINGS = ['gameEnd', 'result'];

/** Read backwards, so that an undo that was itself undone has no effect. */
function withoutUndone(events) {
  const undone = new Set();
  for (const { kind, clientId, targetId } of [...events].reverse()) {
    if (kind === 'undo' && !undone.has(clientId)) undone.add(targetId);
  }
  return events.filter(({ clientId }) => !undone.has(clientId));
}

/** What stands of the events that count, in their order. A correction keeps the place of what it corrects. */
export function standingEntries(events) {
  const entries = new Map();
  for (const event of withoutUndone(events)) {
    const id = event.replaces ?? event.clientId;
    if (event.replaces ? entries.get(id)?.kind === event.kind : event.kind !== 'undo') entries.set(id, event);
  }
  return entries;
}

/**
 * Who changed what: `{ id, recorderId, before, after }`, oldest first. `after` is null for a removal, and
 * `before` for what was put back, or added once the game was over.
 */
export function revisionsOf(events) {
  const current = new Map();
  const byId = new Map();
  const revisions = [];
  const endIds = [];
  for (const event of events) {
    const target = byId.get(event.targetId);
    const entryId = target?.entryId ?? event.replaces ?? event.clientId;
    const before = current.get(entryId) ?? null;
    const after = event.kind === 'undo' ? (target?.before ?? null) : event;
    const isLate = event.kind === 'undo' || endIds.some((id) => current.get(id));
    if (ENDINGS.includes(event.kind)) endIds.push(entryId);
    byId.set(event.clientId, { entryId, before });
    current.set(entryId, after);
    if (before || (after && isLate))
      revisions.push({ id: event.clientId, recorderId: event.recorderId, before, after });
  }
  return revisions;
}

const NOT_UNDONE_BY_BUTTON = ['takeOver', 'clock', 'dressed', 'unreadable'];

/** What the Undo button takes back: the newest entry or correction, or null. */
export function lastUndoable(events) {
  const standing = standingEntries(events);
  const isUndoable = (event) =>
    !NOT_UNDONE_BY_BUTTON.includes(event.kind) && standing.get(event.replaces ?? event.clientId) === event;
  return events.findLast(isUndoable) ?? null;
}

const undoOf = (targetId) => ({ kind: 'undo', targetId });

const undoAll = (events, isUndone) =>
  [...standingEntries(events)].filter(([, { kind }]) => isUndone(kind)).map(([id]) => undoOf(id));

/** What to record to take an event back. The start takes the set-up with it, so the game is unplayed again. */
export const undoing = (events, event) =>
  event.kind === 'gameStart' && !event.replaces
    ? undoAll(events, (kind) => kind !== 'takeOver')
    : [undoOf(event.clientId)];

/** What to record to make a finished game go on. */
export const reopening = (events) => undoAll(events, (kind) => ENDINGS.includes(kind));
