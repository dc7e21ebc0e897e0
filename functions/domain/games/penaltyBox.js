import { groupBy, minBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { forBothSides, otherSide, SIDES } from './game.js';
import { assessStoppage } from './stoppage.js';

// A third penalized player's time waits for one of these to end.
const MOST_PLAYERS_SHORT = 2;

const timeLeftOf = ({ terms }) => sumBy(terms, ({ left }) => left);

function createBox(rules) {
  const sentences = forBothSides(() => []);
  const sittingOut = [];
  const chances = forBothSides(() => 0);
  let now = 0;

  const running = (side) => sentences[side].slice(0, MOST_PLAYERS_SHORT).map(({ terms }) => terms[0]);
  const advantageOf = (side) => running(otherSide(side)).length - running(side).length;

  function dropServed() {
    for (const side of SIDES) {
      for (const sentence of sentences[side]) sentence.terms = sentence.terms.filter(({ left }) => left > 0);
      sentences[side] = sentences[side].filter(({ terms }) => terms.length > 0);
    }
  }

  /** Each term counts as one power play, the first time that it gives the other team an extra player. */
  function countChances(side) {
    const terms = running(otherSide(side));
    while (terms.filter(({ gaveChance }) => gaveChance).length < advantageOf(side)) {
      terms.findLast(({ gaveChance }) => !gaveChance).gaveChance = true;
      chances[side] += 1;
    }
  }

  function endMinor(side) {
    const minors = running(side).filter(({ kind }) => kind === 'minor');
    const minor = minBy(minors, ({ left }) => left);
    if (minor) minor.left = 0;
    dropServed();
    return minor?.penalty ?? null;
  }

  function endByPowerPlayGoal(side) {
    const ended = endMinor(side);
    // A major goes on, and what is left of it is another chance.
    if (!ended) running(side)[0].gaveChance = false;
    return ended;
  }

  return {
    runTo(time) {
      while (now < time) {
        SIDES.forEach(countChances);
        const terms = SIDES.flatMap(running);
        const step = Math.min(time - now, ...terms.map(({ left }) => left));
        for (const term of terms) term.left -= step;
        now += step;
        dropServed();
      }
    },

    admit(penalties) {
      const assessed = assessStoppage(penalties, rules);
      sittingOut.push(...assessed.sittingOut);
      for (const sentence of assessed.onClock) {
        const earlier = sentences[sentence.side].find(({ offender }) => offender === sentence.offender);
        if (earlier) earlier.terms.push(...sentence.terms);
        else sentences[sentence.side].push(sentence);
      }
    },

    score({ side, strength: called, penaltyShot }) {
      const actual = ['shorthanded', 'even', 'powerPlay'][Math.sign(advantageOf(side)) + 1];
      const strength = called ?? actual;
      if (penaltyShot || strength !== actual || strength === 'even') return { strength, ended: null };
      if (strength === 'powerPlay') return { strength, ended: endByPowerPlayGoal(otherSide(side)) };
      return { strength, ended: rules.shorthandedGoalEndsMinor ? endMinor(side) : null };
    },

    read: () => ({
      chances,
      short: forBothSides((side) => running(side).length),
      nextChange:
        minBy(
          SIDES.flatMap((side) => sentences[side].slice(0, MOST_PLAYERS_SHORT)).map(timeLeftOf),
          Number,
        ) ?? null,
      serving: [
        ...SIDES.flatMap((side) =>
          sentences[side].map((sentence, place) => ({
            penalty: sentence.terms[0].penalty,
            left: timeLeftOf(sentence),
            status: place < MOST_PLAYERS_SHORT ? 'running' : 'waiting',
          })),
        ),
        ...sittingOut
          .filter(({ until }) => until > now)
          .map(({ penalty, until }) => ({ penalty, left: until - now, status: 'replaced' })),
      ],
    }),
  };
}

/**
 * Runs the penalty box up to a game time. `calls` has each goal's strength and the penalty that it ended,
 * by the goal's id; the rest is the box as it stands then.
 */
export function runPenaltyBox({ rules, goals, penalties, until }) {
  const box = createBox(rules);
  const calls = new Map();
  const stoppages = Object.values(groupBy(penalties, ({ time }) => time));
  const scoring = (goal) => ({ time: goal.time, take: () => calls.set(goal.id, box.score(goal)) });
  // The sort is stable, so a penalty at the same second as a goal starts after it. But a scorer who
  // calls that goal a power play has just not run the clock, and means that the penalty came first.
  const [calledPowerPlay, others] = partition(goals, ({ strength }) => strength === 'powerPlay');
  const steps = [
    ...others.map(scoring),
    ...stoppages.map((called) => ({ time: called[0].time, take: () => box.admit(called) })),
    ...calledPowerPlay.map(scoring),
  ].sort((a, b) => a.time - b.time);

  for (const { time, take } of steps.filter((step) => step.time <= until)) {
    box.runTo(time);
    take();
  }
  box.runTo(until);
  return { calls, ...box.read() };
}
