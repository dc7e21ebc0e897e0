import { hasGame, isCancelled, shiftDay } from '@rinkday/domain';
import { difference, minBy, partition } from 'es-toolkit';
import { isUndecided, plainKey, spellDay } from '../cells/index.js';
import { pairUp } from '../preview/index.js';

// How long after its date an unplayed game can still be given a new one.
const POSTPONED_DAYS = 30;

const kindOf = (event) => (hasGame(event) ? 'game' : event.type);
const opponentKey = ({ opponentName }) => (isUndecided(opponentName) ? '' : plainKey(opponentName));
const whenKey = ({ start, day, timeTbd }) => (start && !timeTbd ? start : day);
const whoKey = (event) => `${kindOf(event)} ${opponentKey(event)}`;

/** Two rows with the same key say the same thing. */
export const eventKey = (event) => `${whenKey(event)} ${whoKey(event)} ${plainKey(event.title)}`;

/** Guesses which new rows are events of the calendar on another day, since files often carry no lasting id. */
function findLikelyMoves(entries, stored, pairs, now) {
  const taken = new Set(pairs.values());
  const days = entries.map(({ day }) => day).sort();
  const kindsSeenBefore = new Set([...taken].map(kindOf));
  // Practices are all alike, so one counts as gone only from a list that should have had it.
  const isMissed = (event) =>
    opponentKey(event) ||
    (kindsSeenBefore.has(kindOf(event)) && event.day >= days[0] && event.day <= days.at(-1));
  const free = new Map(
    stored
      .filter(
        (event) =>
          !taken.has(event) && !event.seasonId && !isCancelled(event) && event.start > now && isMissed(event),
      )
      .map((event) => [event, whoKey(event)]),
  );

  return entries.flatMap((entry) => {
    if (pairs.has(entry) || isCancelled(entry) || entry.day < now.slice(0, 10)) return [];
    const who = whoKey(entry);
    const alike = [...free.keys()].filter(
      (event) => free.get(event) === who && entry.isHome !== !event.isHome,
    );
    const nearest = minBy(alike, ({ day }) => Math.abs(Date.parse(day) - Date.parse(entry.day)));
    free.delete(nearest);
    return nearest ? [[entry, nearest]] : [];
  });
}

function findMatches(entries, stored, now) {
  // Game numbers start again each season, so an id cannot bring back what is long over.
  const oldest = shiftDay(now.slice(0, 10), { days: -POSTPONED_DAYS });
  const canMove = (event) => event.sourceId && !event.isPlayed && event.day >= oldest;
  const sureKeys = [
    ({ id }) => id,
    eventKey,
    (event) => `${whenKey(event)} ${whoKey(event)}`,
    (event) => event.sourceId && `${event.sourceId} ${event.day} ${kindOf(event)}`,
  ];
  const looseKeys = [
    (event) => `${event.day} ${whoKey(event)}`,
    (event) => canMove(event) && `${event.sourceId} ${whoKey(event)}`,
    (event) => `${event.start} ${kindOf(event)}`,
  ].map((keyOf) => (event) => !event.hidden && keyOf(event));
  const [calledOff, goingAhead] = partition(entries, isCancelled);
  const [cancelled, scheduled] = partition(stored, isCancelled);
  const pairs = pairUp(goingAhead, [...scheduled, ...cancelled], [...sureKeys, ...looseKeys]);
  // Only a sure match may cancel an event.
  const left = difference([...cancelled, ...scheduled], [...pairs.values()]);
  return new Map([...pairs, ...pairUp(calledOff, left, sureKeys)]);
}

/** A Map from each of a file's `entries` to the `stored` event that it stands for. */
export function matchEvents(entries, stored, { interview, now }) {
  const pairs = findMatches(entries, stored, now);
  const moves = findLikelyMoves(entries, stored, pairs, now);
  if (moves.length === 0) return pairs;
  const [[entry, event]] = moves;
  const answer = interview.ask('moved', () => ({
    choices: ['move', 'add'],
    params: { count: moves.length, row: entry.row, from: spellDay(event.day), to: spellDay(entry.day) },
  }));
  return answer === 'move' ? new Map([...pairs, ...moves]) : pairs;
}
