import { compact, groupBy, sortBy, without } from 'es-toolkit';
import { CALLED_OFF, isUndecided, plainKey, sideIn, typeIn, wordsOf } from '../cells/index.js';
import { rowProblem } from '../preview/index.js';

const LONGEST_TITLE = 200;
const TEAMS_OFFERED = 40;
const VERSUS = /(?:^| )(?:vs?\.?|versus|gegen|contre) /i;
const AT = /(?:^| )(?:@ ?|at )/i;
const DASH = / [-–—] /;
const SIDE_MARK = /[([](home|away|h|a)[)\]]/i;
const PLACE = /\b(arena|rink|centre|center|pad|iceplex|complex|home)\b/i;
const NOT_ON_ICE = /\b(party|meeting|photos?|social|dinner|banquet|bbq|fundraiser|drinks)\b/i;

const FILLERS = ['the', 'hockey', 'game', 'match'];

const OTHER_SIDE = { home: 'away', away: 'home' };

export const withoutMarks = (title) =>
  title
    .slice(0, LONGEST_TITLE)
    .replace(new RegExp(`[[(*]*${CALLED_OFF.source}[\\])*:! -]*`, 'iu'), '')
    .replace(SIDE_MARK, '')
    .trim();

/** "Game: A vs B", "A @ B" or "vs B". `isLoose` marks "A - B", which may be anything. */
function matchupInTitle({ title, type }) {
  const text = withoutMarks(title);
  if (NOT_ON_ICE.test(text) || ['practice', 'tournament', 'camp'].includes(typeIn(type))) return null;
  const mark = [VERSUS, AT, DASH].find((pattern) => pattern.test(text));
  if (!mark) return null;
  const [before, after] = text.split(mark);
  const first = before.split(/: | [-–—] /).at(-1);
  const second = after.split(mark === VERSUS ? / [-–—@] | at / : / [-–—@] /)[0].replace(/ \([^)]*\)$/, '');
  const lead = typeIn(first);
  // "Practice at Larch Arena" names a place, and "Game vs Rusty Blades" only one team.
  if (mark !== VERSUS && lead && lead !== 'game' && lead !== 'friendly') return null;
  if (mark === AT && PLACE.test(second)) return null;
  const isLabel = lead && /^\S+( (game|match))?( #?\d+)?$/i.test(first);
  return {
    first: isLabel ? '' : first,
    second,
    side: mark === AT ? 'away' : 'home',
    isLoose: mark === DASH,
    inTitle: true,
  };
}

/** The row's two teams, of which `first` is blank when it goes without saying, and the `side` of the first. */
function matchupOf(values) {
  const first = values.homeTeam || values.firstTeam;
  const second = values.awayTeam || values.opponent || values.secondTeam;
  if (!second && !values.homeTeam) return matchupInTitle(values);
  const [mark = ''] = /^(?:@ ?|at |vs?\.? )/i.exec(second) ?? [];
  const markedSide = mark ? (/^v/i.test(mark) ? 'home' : 'away') : sideIn(SIDE_MARK.exec(second)?.[1] ?? '');
  return {
    first,
    second: second.slice(mark.length).replace(SIDE_MARK, '').trim(),
    secondCode: values.secondTeam,
    side: values.homeTeam || values.awayTeam ? 'home' : markedSide,
    isFixed: Boolean(values.homeTeam || values.awayTeam),
  };
}

/** "The Ice Owls" and "[Ice Owls] Game" are the Ice Owls, but "Ice Owls B" is another team. */
const teamKey = (name) => without(wordsOf(name), ...FILLERS).join('') || plainKey(name);

const namesIn = ({ first, second, secondCode }) => compact([first, second, secondCode]);

function describeChoice(matchups) {
  const names = matchups.filter(({ isLoose }) => !isLoose).flatMap(namesIn);
  const groups = Object.values(
    groupBy(
      names.filter((name) => !isUndecided(name)),
      (name) => `:${plainKey(name)}`,
    ),
  );
  const byFrequency = sortBy(groups, [(group) => -group.length]);
  return { choices: byFrequency.slice(0, TEAMS_OFFERED).map(([name]) => name.slice(0, LONGEST_TITLE)) };
}

function readSide(values, spellsHomeAsH) {
  if (spellsHomeAsH && plainKey(values.side) === 'v') return 'away';
  const [, mark = ''] = SIDE_MARK.exec(values.title) ?? /^(home|away)\b/i.exec(values.type) ?? [];
  const side = sideIn(values.side) ?? sideIn(mark);
  if (!side && !isUndecided(values.side) && !/^neutral/i.test(values.side))
    throw rowProblem('side', values.side);
  return side;
}

/**
 * Returns `readMatchup(values)`, which gives our `side`, the `opponent` as written, and whether they stood
 * `inTitle`. Where the file never spells our name, it asks which team is ours.
 */
export function createMatchupReader(allValues, { interview, team }) {
  const matchups = compact(allValues.map(matchupOf)).filter(({ first }) => first);
  const ourKeys = compact([team.name, interview.answers.ourTeam]).flatMap((name) => [
    plainKey(name),
    teamKey(name),
  ]);
  const isOurs = (name) => Boolean(name) && ourKeys.includes(teamKey(name));
  const spellsHomeAsH = allValues.some(({ side }) => plainKey(side) === 'h');
  const isNamed = matchups.flatMap(namesIn).some(isOurs);

  return (values) => {
    const matchup = matchupOf(values);
    const statedSide = readSide(values, spellsHomeAsH);
    if (!matchup || (matchup.isLoose && (!namesIn(matchup).some(isOurs) || namesIn(matchup).some(typeIn))))
      return { side: statedSide, opponent: '', inTitle: false };

    const { first, second, secondCode, inTitle = false } = matchup;
    if (first && !isNamed) interview.insist('ourTeam', () => describeChoice(matchups));
    const weAreSecond = (first || matchup.isFixed) && !isOurs(first) && [second, secondCode].some(isOurs);
    if (first && !isOurs(first) && !weAreSecond) throw rowProblem('otherTeams');
    const turn = (side) => (weAreSecond ? OTHER_SIDE[side ?? 'home'] : side);
    // A column of sides speaks of the first column of teams, but beside a title it speaks of us.
    const side = inTitle
      ? (statedSide ?? turn(matchup.side))
      : turn(matchup.isFixed ? matchup.side : (statedSide ?? matchup.side));
    return { side, opponent: weAreSecond ? first : second, inTitle };
  };
}
