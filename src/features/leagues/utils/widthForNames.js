import { range } from 'es-toolkit/math';

// An average letter of the `label` type.
const LETTER_WIDTH = 8.4;

function longerOfTwoLines(name) {
  const words = name.match(/[^\s-]+[\s-]*/g) ?? [name];
  const lengthOf = (line) => line.join('').trim().length;
  return Math.min(
    ...range(words.length).map((cut) => Math.max(lengthOf(words.slice(0, cut)), lengthOf(words.slice(cut)))),
  );
}

/** About how wide a column must be to hold each team's name on two lines, with no word broken. */
export const widthForNames = (teams) =>
  Math.ceil(LETTER_WIDTH * Math.max(0, ...teams.map(({ name }) => longerOfTwoLines(name))));
