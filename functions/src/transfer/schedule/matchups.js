import { compact, groupBy, isSubset, sortBy, without } from 'es-toolkit';
import { isUndecided, plainKey, sideIn, wordsOf } from '../cells/index.js';
import { rowProblem } from '../preview/index.js';
import { matchupInTitle } from './readTitle.js';
import { SIDE_MARK, sideInLabels } from './titleWords.js';

const LONGEST_CHOICE = 200;
const TEAMS_OFFERED = 40;

const FILLERS = ['the', 'hockey', 'game', 'match'];

const OTHER_SIDE = { home: 'away', away: 'home' };

/** The row's two teams, of which `first` is blank when it goes without saying, and the `side` of the first. */
function matchupOf(values, ourNames) {
  const first = values.homeTeam || values.firstTeam;
  const second = values.awayTeam || values.opponent || values.secondTeam;
  if (!second && !values.homeTeam) {
    const matchup = matchupInTitle(values, ourNames);
    return matchup && { ...matchup, inTitle: true };
  }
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

const teamWords = (name) => without(wordsOf(name), ...FILLERS);

/** "The Ice Owls" and "[Ice Owls] Game" are the Ice Owls, but "Ice Owls B" is another team. */
const teamKey = (name) => teamWords(name).join('') || plainKey(name);

/** `isOurs(name)`, and `resemblesUs(name)` for one that may be ours too, such as "Owls" or "Ice Owls U12". */
function knowOurNames(team, { ourTeam }) {
  const ourKeys = compact([team.name, ourTeam]).flatMap((name) => [plainKey(name), teamKey(name)]);
  const ourWords = teamWords(team.name);
  return {
    isOurs: (name) => Boolean(name) && ourKeys.includes(teamKey(name)),
    resemblesUs: (name) =>
      name === team.abbr || isSubset(ourWords, teamWords(name)) || isSubset(teamWords(name), ourWords),
  };
}

const namesIn = ({ first, second, secondCode }) => compact([first, second, secondCode]);

function describeChoice(matchups) {
  const names = matchups.flatMap(namesIn);
  const groups = Object.values(
    groupBy(
      names.filter((name) => !isUndecided(name)),
      (name) => `:${plainKey(name)}`,
    ),
  );
  const byFrequency = sortBy(groups, [(group) => -group.length]);
  return { choices: byFrequency.slice(0, TEAMS_OFFERED).map(([name]) => name.slice(0, LONGEST_CHOICE)) };
}

function readSide(values, matchup, spellsHomeAsH) {
  if (spellsHomeAsH && plainKey(values.side) === 'v') return 'away';
  const [inType = ''] = /^(home|away)\b/i.exec(values.type) ?? [];
  const inTitle = matchup?.inTitle ? matchup.ourSide : sideInLabels(values.title);
  const side = sideIn(values.side) ?? inTitle ?? sideIn(inType);
  if (!side && !isUndecided(values.side) && !/^neutral/i.test(values.side))
    throw rowProblem('side', values.side);
  return side;
}

/**
 * Returns `readMatchup(values)`, which gives our `side`, the `opponent` as written, and whether they stood
 * `inTitle`, with its `rink` and `isGuessed`. Where the file never spells our name, it asks which team is ours.
 */
export function createMatchupReader(allValues, { interview, team }) {
  const ourNames = knowOurNames(team, interview.answers);
  const { isOurs } = ourNames;
  const matchups = allValues.map((values) => matchupOf(values, ourNames)).filter((found) => found?.first);
  const spellsHomeAsH = allValues.some(({ side }) => plainKey(side) === 'h');
  const isNamed = matchups.flatMap(namesIn).some(isOurs);

  return (values) => {
    const matchup = matchupOf(values, ourNames);
    const statedSide = readSide(values, matchup, spellsHomeAsH);
    if (!matchup) return { side: statedSide, opponent: '' };

    const { first, second, secondCode, inTitle, rink, isGuessed } = matchup;
    if (first && !isNamed) interview.insist('ourTeam', () => describeChoice(matchups));
    const weAreSecond = (first || matchup.isFixed) && !isOurs(first) && [second, secondCode].some(isOurs);
    if (first && !isOurs(first) && !weAreSecond) throw rowProblem('otherTeams');
    const turn = (side) => (weAreSecond ? OTHER_SIDE[side ?? 'home'] : side);
    // A column of sides speaks of the first column of teams, but beside a title it speaks of us.
    const side = inTitle
      ? (statedSide ?? turn(matchup.side))
      : turn(matchup.isFixed ? matchup.side : (statedSide ?? matchup.side));
    return { side, opponent: weAreSecond ? first : second, inTitle, rink, isGuessed };
  };
}
