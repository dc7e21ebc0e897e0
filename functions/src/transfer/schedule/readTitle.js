import { plainKey, typeIn } from '../cells/index.js';
import {
  bareTitle,
  canBeTeam,
  isGameLabel,
  isLabel,
  isLeadIn,
  isOffIce,
  isPlace,
  partsOf,
  sideInLabels,
} from './titleWords.js';

const NOT_GAMES = ['practice', 'camp', 'tournament'];

const VERSUS = /(?:^| )(?:vs[.:] ?|(?:v\.?|vs|v\/s|versus|against|gegen|contre|proti|mot):? )/i;
const WITH = / (?:with|w\/|se?) /i;
const AT = / ?@ ?|(?:^| )(?:at|bei|chez|hos) /i;
const BRACKETS_AT_END = /( ?[([][^()[\]]*[)\]])+$/;
// Where a label and a name stand with no separator: "Game Hogs", "Game-Hogs" and "Hogs away".
const LABEL_EDGE =
  /(?<=^(?:home |away )?(?:game|match|spiel|scrimmage)(?: #?\d+)?)[ /-](?=\p{L})|(?<! at| -) (?=(?:home|away)$)/giu;

/** `[name, place]` from "Hogs at Fox Den" or "Hogs, Larch Arena". */
function splitOffPlace(text) {
  const [name, ...place] = text.split(AT);
  if (place.length > 0) return [name, partsOf(place[0])[0]];
  const [beforeComma, afterComma = ''] = text.split(', ');
  return isPlace(afterComma) ? [beforeComma, afterComma] : [text, partsOf(text).slice(1).find(isPlace)];
}

const rinkFrom = (place = '') => (isLabel(place) ? '' : place);

/** The word between the teams, with the text `before` and `after` it. */
function findJoint(text) {
  for (const joint of [VERSUS, WITH, AT]) {
    const { 0: word, index } = joint.exec(text) ?? {};
    if (word === undefined) continue;
    const [before, after] = [text.slice(0, index), text.slice(index + word.length)];
    if (joint !== WITH || isGameLabel(before)) return { joint, before, after };
  }
  return null;
}

/** "Game: A vs B", "A @ B" or "vs B". */
function readJoined({ joint, before, after }, { isOurs, isRowRink }) {
  // Our own name may hold a dash or brackets.
  const leading = isOurs(before) ? [before] : partsOf(before.replace(BRACKETS_AT_END, ''));
  const lead = leading.at(-1) ?? '';
  const [named, place] = splitOffPlace(after);
  const second = isOurs(named) ? named : partsOf(named)[0];
  if (!second) return null;
  const first = !isOurs(lead) && isLeadIn(lead) ? '' : lead;

  if (joint === AT && !isOurs(second) && (isPlace(second) || isRowRink(second))) return null;
  if (![first, second].some(isOurs)) {
    // "Practice at Fox Den" names a place, and "Practice: Reds vs Whites" no opponent.
    const context = joint === AT ? leading : leading.slice(0, -1);
    const otherTypes = joint === AT ? NOT_GAMES : ['practice', 'camp'];
    if (isOffIce(before) || context.some((part) => otherTypes.includes(typeIn(part)))) return null;
  }

  // A mark that follows the first team is that team's. Any other speaks of us.
  const sideOfFirst = first && sideInLabels(BRACKETS_AT_END.exec(before)?.[0] ?? '');
  const usualSide = joint === AT ? 'away' : 'home';
  return {
    first,
    second,
    side: sideOfFirst || (joint === WITH ? null : usualSide),
    ourSide: sideOfFirst ? null : sideInLabels([before, after, place].join('|')),
    rink: rinkFrom(place),
  };
}

/** "Game - Hogs" or "Hogs - Ice Owls". A dash may join anything, so it takes a label or our own name too. */
function readListed(text, { isOurs, resemblesUs, isRowRink }) {
  const [named, place] = splitOffPlace(text.replace(LABEL_EDGE, ': '));
  const parts = partsOf(named).flatMap((part) => (part.split('-').some(isOurs) ? part.split('-') : part));
  const teams = parts.filter((part) => isOurs(part) || (canBeTeam(part) && !isRowRink(part)));
  const others = teams.filter((team) => !isOurs(team));
  if (others.length !== 1) return null;

  const [other] = others;
  const saysGame = parts.some((part) => isGameLabel(part) || (isOurs(part) && typeIn(part) === 'game'));
  // "Game - Skate Kings" names a team, and "Ice Owls - Power skating" none.
  if (!saysGame && NOT_GAMES.includes(typeIn(other))) return null;

  const ourSide = sideInLabels([named, place].join('|'));
  const common = { ourSide, rink: rinkFrom(place), isGuessed: true };
  const [first, second] = teams;
  if (second && parts[parts.indexOf(first) + 1] === second) return { ...common, first, second, side: 'home' };
  if (!(saysGame || ourSide) || resemblesUs(other)) return null;
  return { ...common, first: '', second: other, side: null };
}

/**
 * The teams in a row's title, or null: `first` is blank when it goes without saying, and `side` is its side.
 * `ourSide` and `rink` are what the title adds, and `isGuessed` marks an opponent that no "vs" or "@" announces.
 */
export function matchupInTitle(values, ourNames) {
  if (NOT_GAMES.includes(typeIn(values.type))) return null;
  const text = bareTitle(values.title);
  const isRowRink = (name) => plainKey(name) === plainKey(values.rink.split(',')[0]);
  const known = { ...ourNames, isRowRink };
  const joined = findJoint(text);
  const matchup = joined && readJoined(joined, known);
  return matchup ?? (joined && joined.joint !== AT ? null : readListed(text, known));
}
