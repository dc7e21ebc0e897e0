/**
 * Pairs rows with what the team has already, each at most once, and returns a Map from row to match.
 * `keys` run from the surest to the loosest. Two things match when a key gives both the same truthy value.
 */
export function pairUp(rows, stored, keys) {
  const pairs = new Map();
  const free = new Set(stored);
  for (const keyOf of keys) {
    const waiting = new Map();
    for (const item of free) {
      const key = keyOf(item);
      if (key) waiting.set(key, [...(waiting.get(key) ?? []), item]);
    }
    for (const row of rows.filter((candidate) => !pairs.has(candidate))) {
      const match = waiting.get(keyOf(row))?.shift();
      if (match) pairs.set(row, match);
      free.delete(match);
    }
  }
  return pairs;
}

/** A Map from each row that repeats an earlier one to that row's number. */
export function findRepeats(rows, keyOf) {
  const firsts = new Map(rows.toReversed().map((entry) => [keyOf(entry), entry]));
  return new Map(
    rows.flatMap((entry) => {
      const first = firsts.get(keyOf(entry));
      return first === entry ? [] : [[entry, first.row]];
    }),
  );
}
