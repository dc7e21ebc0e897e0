// An entry is an event as it stands after corrections. Its `id` stays that of the first version.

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

/** Who changed what: `{ id, recorderId, before, after }`, oldest first. `after` is null for a removal. */
export function revisionsOf(events) {
  const current = new Map();
  const byId = new Map();
  const revisions = [];
  for (const event of events) {
    const target = byId.get(event.targetId);
    const entryId = target?.entryId ?? event.replaces ?? event.clientId;
    const before = current.get(entryId) ?? null;
    const after = event.kind === 'undo' ? (target?.before ?? null) : event;
    byId.set(event.clientId, { entryId, before });
    current.set(entryId, after);
    if (before) revisions.push({ id: event.clientId, recorderId: event.recorderId, before, after });
  }
  return revisions;
}

const NOT_UNDONE_BY_BUTTON = ['takeOver', 'clock', 'dressed', 'undo', 'unreadable'];

/** What the Undo button takes back: the newest entry or correction since the set-up, or null. */
export function lastUndoable(events) {
  const standing = new Set(standingEntries(events).values());
  const last = events.findLast(
    (event) =>
      standing.has(event) &&
      !NOT_UNDONE_BY_BUTTON.includes(event.kind) &&
      !(event.kind === 'gameStart' && event.replaces),
  );
  return last && last.kind !== 'gameStart' ? last : null;
}
