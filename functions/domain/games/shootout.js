import { forBothSides, otherSide, SIDES } from './game.js';

/** A shootout so far. It has a `winner` once the other side cannot catch up; after the rounds it is sudden death. */
export function shootoutOf(attempts, { shootoutRounds }) {
  const taken = forBothSides((side) => attempts.filter((attempt) => attempt.side === side));
  const score = forBothSides((side) => taken[side].filter(({ scored }) => scored).length);
  const rounds = Math.max(shootoutRounds, taken.home.length, taken.away.length);
  const bestPossible = (side) => score[side] + rounds - taken[side].length;
  return {
    attempts,
    score,
    winner: SIDES.find((side) => score[side] > bestPossible(otherSide(side))) ?? null,
  };
}
