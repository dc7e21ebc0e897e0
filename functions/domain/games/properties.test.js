import fc from 'fast-check';
import { GAME, play, sheetOf } from '../../../test/support/scriptedGame.js';
import {
  lastUndoable,
  replayGame,
  revisionsOf,
  secondsToClock,
  SEVERITIES,
  sheetsOf,
  SIDES,
  situationAt,
} from './index.js';

fc.configureGlobal({ seed: 27, numRuns: 200 });

const playerId = fc.constantFrom(null, 'roy', 'berg', 'ito', 'away#9');
const side = fc.constantFrom(...SIDES);
const moment = {
  period: fc.integer({ min: 1, max: 4 }),
  // Few enough times for penalties to overlap and coincide.
  clock: fc.integer({ min: 0, max: 10 }).map((step) => secondsToClock(step * 30)),
};
const kinds = (...names) => fc.constantFrom(...names);

const line = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ kind: kinds('goal'), side, playerId, assist1Id: playerId, ...moment }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: kinds('penalty'),
      side,
      playerId,
      severity: kinds(...SEVERITIES),
      ...moment,
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: kinds('shot', 'goalieChange'), side, playerId, ...moment }) },
  fc.record({ kind: kinds('periodEnd', 'clock', 'gameEnd', 'shootoutStart'), ...moment }),
  fc.record({ kind: kinds('shootoutAttempt'), side, scored: fc.boolean() }),
  fc.record({ kind: kinds('undo'), targetId: fc.nat(20).map((index) => `line${index}`) }),
  fc.record({
    kind: kinds('goal'),
    side,
    playerId,
    replaces: fc.nat(20).map((index) => `line${index}`),
    ...moment,
  }),
);
const script = fc
  .array(line, { maxLength: 40, size: 'max' })
  .map((lines) =>
    [{ kind: 'gameStart' }, ...lines].map((each, index) => ({ ...each, clientId: `line${index}` })),
  );

const replay = (events) => replayGame({ ...GAME, events });
// Each play remembers its place on the sheet, which an insertion shifts.
const withoutSeq = (summary) => JSON.stringify(summary, (key, value) => (key === 'seq' ? undefined : value));

test('a log delivered twice and in any order gives the same summary', () => {
  const deliveries = script
    .map((lines) => sheetOf(lines))
    .chain((events) => {
      const twice = [...events, ...events.map((event) => ({ ...event }))];
      return fc.tuple(fc.constant(events), fc.shuffledSubarray(twice, { minLength: twice.length }));
    });
  fc.assert(
    fc.property(deliveries, ([events, delivered]) => void expect(replay(delivered)).toEqual(replay(events))),
  );
});

test('an event and its undo equal neither', () => {
  fc.assert(
    fc.property(script, line, fc.nat(40), fc.nat(40), (lines, mistake, place, gap) => {
      const extra = { ...mistake, clientId: 'extra' };
      const longer = lines.toSpliced(place, 0, extra).toSpliced(place + 1 + gap, 0, play.undo(extra));
      expect(withoutSeq(replay(sheetOf(longer)))).toBe(withoutSeq(replay(sheetOf(lines))));
    }),
  );
});

test('anything that is no event changes nothing', () => {
  fc.assert(
    fc.property(script, fc.array(fc.anything()), (lines, junk) => {
      expect(replay([...junk, ...sheetOf(lines)])).toEqual(replay(sheetOf(lines)));
    }),
  );
});

test('an event with a malformed field never stops a game from loading', () => {
  const field = kinds(
    'kind',
    'seq',
    'clientId',
    'period',
    'clock',
    'teamId',
    'playerId',
    'assist1Id',
    'severity',
    'minutes',
    'replaces',
  );
  const value = fc.oneof(
    fc.anything(),
    kinds('__proto__', 'constructor', 'result', 'dressed', '99:59', -1, 1e9, NaN),
  );
  fc.assert(
    fc.property(script, fc.nat(), field, value, (lines, place, name, wrong) => {
      const events = sheetOf(lines).map((event, index) =>
        index === place % lines.length ? { ...event, [name]: wrong } : event,
      );
      const summary = replay(events);
      const [readable = []] = sheetsOf(events).values();
      expect(() => [
        revisionsOf(readable),
        lastUndoable(readable),
        situationAt(summary, summary),
      ]).not.toThrow();
      const figures = [
        summary.score,
        summary.shots,
        ...Object.values(summary.players),
        ...Object.values(summary.goalies),
      ];
      expect(figures.flatMap(Object.values).filter((figure) => Number.isNaN(figure) || figure < 0)).toEqual(
        [],
      );
    }),
  );
});
