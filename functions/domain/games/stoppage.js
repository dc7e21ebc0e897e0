import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { SIDES } from './game.js';

// A player's sentence is a list of terms, served one after another with majors first.

const TERMS = {
  major: ['major'],
  majorAndGame: ['major'],
  match: ['major'],
  minor: ['minor'],
  benchMinor: ['minor'],
  doubleMinor: ['minor', 'minor'],
  misconduct: ['misconduct'],
};

const offenderOf = ({ side, playerId, id }) => `${side} ${playerId ?? id}`;

function sentencesOf(penalties, rules) {
  const sentences = new Map();
  for (const penalty of penalties) {
    const offender = offenderOf(penalty);
    if (!sentences.has(offender))
      sentences.set(offender, { offender, side: penalty.side, terms: [], offClock: [] });
    const { terms, offClock } = sentences.get(offender);
    for (const kind of TERMS[penalty.severity] ?? []) {
      const term = { kind, penalty, left: rules[`${kind}Seconds`], gaveChance: false };
      if (kind === 'misconduct') offClock.push(term);
      else if (kind === 'major') terms.unshift(term);
      else terms.push(term);
    }
  }
  return [...sentences.values()];
}

/** Equal penalties cancel in pairs, the shortest sentences first, which leaves the most players on the ice. */
function cancelCoincidental(sentences, kind) {
  const isOfKind = (term) => term.kind === kind;
  const nextOn = (side) =>
    sortBy(
      sentences.filter((sentence) => sentence.side === side && sentence.terms.some(isOfKind)),
      [({ terms }) => terms.length],
    )[0];
  for (let pair = SIDES.map(nextOn); pair.every(Boolean); pair = SIDES.map(nextOn)) {
    for (const { terms, offClock } of pair) offClock.unshift(...terms.splice(terms.findIndex(isOfKind), 1));
  }
}

/**
 * What the penalties of one stoppage come to. `onClock` are the sentences that leave a team short.
 * `sittingOut` are players whom a teammate replaces: for a misconduct, or a coincidental penalty.
 */
export function assessStoppage(penalties, rules) {
  const sentences = sentencesOf(penalties, rules);
  cancelCoincidental(sentences, 'major');
  cancelCoincidental(sentences, 'minor');
  return {
    onClock: sentences.filter(({ terms }) => terms.length > 0),
    sittingOut: sentences
      .filter(({ offClock }) => offClock.length > 0)
      .map(({ terms, offClock }) => ({
        penalty: offClock.at(-1).penalty,
        until: penalties[0].time + sumBy([...terms, ...offClock], ({ left }) => left),
      })),
  };
}
