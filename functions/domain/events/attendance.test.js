import fc from 'fast-check';
import {
  attendeeIds,
  headcountOf,
  openPlaces,
  placeInLine,
  spotIdsAnswering,
  withAnswer,
} from './attendance.js';
import { newEvent } from './event.js';
import { dropoutIds, nextOpenSlot, onlyAttendees, withSlotsTraded } from './lineup.js';

const NOW = '2027-10-01T12:00:00.000Z';
const START = '2027-10-05T21:00:00.000Z';
const FULL = 'events:refusal.full';

const practice = (fields) =>
  newEvent({ start: START, end: '2027-10-05T22:00:00.000Z', timeZone: 'UTC', ...fields });

/** "F1 in, G1 out": a spot's id starts with its position. */
const answered = (event, answers, now = NOW) =>
  answers.split(', ').reduce((current, answer) => {
    const [spotId, state] = answer.split(' ');
    return withAnswer(current, { spotId, position: spotId[0], state }, now);
  }, event);

test('a freed place goes to the first in line, and answering again keeps a place in line', () => {
  const event = answered(practice({ capacity: 1 }), 'F1 in, F3 waiting, F2 waiting, F3 waiting, F1 out');
  expect(attendeeIds(event)).toEqual(['F3']);
  expect(placeInLine(event, 'F2')).toBe(1);
});

test('joining the waitlist while a place is open is being in', () => {
  expect(attendeeIds(answered(practice({ capacity: 1 }), 'F1 waiting, F1 waiting'))).toEqual(['F1']);
});

test('goalies share the places, unless theirs are capped apart', () => {
  expect(() => answered(practice({ capacity: 1 }), 'F1 in, G1 in')).toThrow(FULL);

  const apart = answered(
    practice({ capacity: 1, goalieCapacity: 1 }),
    'F1 in, G1 in, G2 waiting, D1 waiting, F1 out',
  );
  expect(headcountOf(apart)).toEqual({ F: 0, D: 1, G: 1 });
  expect(() => answered(apart, 'G3 in')).toThrow(FULL);
});

test('marking a no-show afterwards does not count a waiting player as having come', () => {
  const event = answered(practice({ capacity: 1 }), 'F1 in, F2 waiting');
  expect(attendeeIds(answered(event, 'F1 out', START))).toEqual([]);
});

test('whatever is answered, no limit is passed and nobody waits beside an open place', () => {
  const anAnswer = fc.tuple(
    fc.constantFrom('F1', 'F2', 'D1', 'D2', 'G1', 'G2'),
    fc.constantFrom('waiting', 'out'),
  );
  const holds = (answers) => {
    const typed = answers.map((answer) => answer.join(' ')).join(', ');
    const event = answered(practice({ capacity: 2, goalieCapacity: 1 }), typed);
    const { F, D, G } = headcountOf(event);
    return (
      F + D <= 2 &&
      G <= 1 &&
      spotIdsAnswering(event, 'waiting').every(([position]) => openPlaces(event, position) === 0)
    );
  };
  fc.assert(fc.property(fc.array(anAnswer, { minLength: 1, maxLength: 30 }), holds), { seed: 27 });
});

test('a lineup fills in order, trades slots, and knows who dropped out', () => {
  const lineup = { 'F1-LW': 'F1', 'F1-RW': 'F2' };
  const event = answered(practice(), 'F1 in, F2 out');
  expect(['F', 'G'].map((position) => nextOpenSlot(lineup, position))).toEqual(['F1-C', 'G1-starter']);
  expect(withSlotsTraded(lineup, 'F1-LW', 'D1-LD')).toStrictEqual({ 'D1-LD': 'F1', 'F1-RW': 'F2' });
  expect(dropoutIds(lineup, event)).toEqual(['F2']);
  expect(onlyAttendees(lineup, event)).toEqual({ 'F1-LW': 'F1' });
});
