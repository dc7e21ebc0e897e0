import { uniqBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { readGameEvent } from './gameEvent.js';

// A sheet is what one scorer records on one phone, numbered by `seq` from 0. A sheet that opens with a
// takeOver continues another. The active sheet counts, with those that it continues up to their hand-over.

const inOrder = (a, b) => a.seq - b.seq || (a.clientId < b.clientId ? -1 : 1);

/** Each sheet's events in order, however often and in whatever order they were delivered. */
export function sheetsOf(events) {
  const readable = events.map(readGameEvent).filter(Boolean);
  const sheets = new Map();
  for (const event of uniqBy(readable, ({ clientId }) => clientId).sort(inOrder)) {
    if (!sheets.has(event.sheetId)) sheets.set(event.sheetId, []);
    sheets.get(event.sheetId).push(event);
  }
  return sheets;
}

const sortedLogs = new WeakMap();

/** A log's sheets, sorted once for all who ask. */
export function sheetsOfLog({ events }) {
  if (!sortedLogs.has(events)) sortedLogs.set(events, sheetsOf(Object.values(events)));
  return sortedLogs.get(events);
}

/** The sheet that is active once `arrivals` are in. A new sheet counts only if it goes on from the active one. */
const activeSheetAfter = (activeSheetId, arrivals) =>
  arrivals.reduce(
    (active, { seq, sheetId, fromSheetId = null }) =>
      seq === 0 && fromSheetId === active ? sheetId : active,
    activeSheetId,
  );

/** The events that count when this sheet is the active one, in order. */
export function eventsThrough(sheets, sheetId) {
  const parts = new Map();
  let link = { fromSheetId: sheetId, fromSeq: Infinity };
  while (sheets.has(link.fromSheetId) && !parts.has(link.fromSheetId)) {
    const { fromSheetId, fromSeq } = link;
    parts.set(
      fromSheetId,
      sheets.get(fromSheetId).filter(({ seq }) => seq <= fromSeq),
    );
    [link] = sheets.get(fromSheetId);
  }
  return [...parts.values()].reverse().flat();
}

export const countedEvents = (log) => eventsThrough(sheetsOfLog(log), log.activeSheetId);

const BOOKKEEPING = ['takeOver', 'clock', 'unreadable'];

/** The sheets with entries that do not count: a rival's, or an old scorer's after the hand-over. */
export function setAsideSheets(log) {
  const sheets = sheetsOfLog(log);
  const counted = new Set(countedEvents(log));
  const isSetAside = (event) => !counted.has(event) && !BOOKKEEPING.includes(event.kind);
  const choices = [...sheets]
    .filter(([, sheet]) => sheet.some(isSetAside))
    .map(([sheetId]) => eventsThrough(sheets, sheetId).filter(isSetAside));
  // A sheet that another continues in full is no choice of its own.
  return choices
    .filter((entries) => !choices.some((others) => others !== entries && others.includes(entries.at(-1))))
    .map((entries) => ({ ...pick(entries.at(-1), ['sheetId', 'recorderId']), entries }));
}

/** A log is `{ events, activeSheetId }`, with the events by clientId. */
export const EMPTY_LOG = { events: {}, activeSheetId: null };

/** The log with those of `arrivals` that it lacks, which come in the order in which they were recorded. */
export function extendLog(log, arrivals) {
  const fresh = arrivals.filter(({ clientId }) => !log.events[clientId]);
  return {
    events: { ...log.events, ...Object.fromEntries(fresh.map((event) => [event.clientId, event])) },
    activeSheetId: activeSheetAfter(log.activeSheetId, fresh),
  };
}

/** The newest event of a sheet, or null. */
export const lastOnSheet = (log, sheetId) =>
  Object.values(log.events).reduce(
    (last, event) => (event.sheetId === sheetId && event.seq >= (last?.seq ?? 0) ? event : last),
    null,
  );

/** What a new sheet must open with in order to count: nothing for the first, and a takeOver after that. */
export function sheetOpening(log) {
  const last = lastOnSheet(log, log.activeSheetId);
  return last ? [{ kind: 'takeOver', fromSheetId: last.sheetId, fromSeq: last.seq }] : [];
}
