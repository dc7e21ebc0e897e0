import { EVENT_TYPES, hasGame } from '@rinkday/domain';
import { compact } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import { hashedId } from '../../core/index.js';
import { CALLED_OFF, isGarbled, isUndecided, plainKey, typeIn } from '../cells/index.js';
import { remark, rowProblem } from '../preview/index.js';
import { createMatchupReader } from './matchups.js';
import { createTimesReader } from './readTimes.js';
import { isOffIce, withoutMarks } from './titleWords.js';

// As in the event form, so that whatever is imported can be edited.
const LENGTH_LIMITS = { title: 60, opponentName: 60, rink: 120, note: 1000 };

const decided = (...texts) => texts.filter((text) => !isUndecided(text));

function readTexts(values, { opponent, inTitle, rink: rinkInTitle }) {
  const [rink] = decided(values.rink, rinkInTitle, values.address);
  const texts = {
    title: inTitle ? '' : decided(withoutMarks(values.title))[0],
    opponentName: decided(opponent)[0],
    rink: compact([rink, ...decided(values.pad)]).join(', '),
    note: decided(rink === values.address ? '' : values.address, values.note).join('\n'),
  };
  if (isGarbled(opponent)) throw rowProblem('garbled', opponent);
  const fitted = Object.entries(LENGTH_LIMITS).map(([field, length]) => [
    field,
    truncate(texts[field] ?? '', { length, omission: '…' }) || null,
  ]);
  const isCut = fitted.some(([field, text]) => text && text !== texts[field]);
  return { ...Object.fromEntries(fitted), remarks: isCut ? [remark('row.shortened')] : [] };
}

/** A "League meeting" is no game. */
const typeInTitle = (title) => typeIn(isOffIce(title) ? title.replace(/league/i, '') : title);

function readType(values, { opponent, side, inTitle }, interview) {
  // An opponent called "Camp Lake" makes no camp.
  const named =
    typeIn(values.type) ?? typeInTitle(inTitle ? values.title.replace(opponent, '') : values.title);
  if (named === 'practice' && (!opponent || typeIn(values.type))) return named;
  if (!isUndecided(opponent)) return named === 'friendly' ? named : 'game';
  if (named || opponent || (side && !isOffIce(values.title))) return named ?? 'game';
  const answer = interview.insist('untyped', () => ({
    choices: [...EVENT_TYPES, 'skip'],
    params: { value: (values.title || values.type || values.date).slice(0, LENGTH_LIMITS.title) },
  }));
  if (answer === 'skip') throw rowProblem('untyped');
  return answer;
}

/** People write "Practice" or "Bye" where the opponent would be. */
function withTypeFromTeams(values) {
  const label = [values.opponent, values.homeTeam, values.awayTeam].find((team) =>
    /^(practice|training|bye( week)?)$/i.test(team),
  );
  return label ? { ...values, type: label, opponent: '', homeTeam: '', awayTeam: '' } : values;
}

const isCalledOff = ({ status, title }) =>
  /^(y|yes|true|1|x)$/i.test(status) ||
  CALLED_OFF.test(plainKey(status) === 'scheduled' ? '' : `${status} ${title}`);

/** Returns `read(values)`, which gives the event in one of the `records` or throws why there is none. */
export function createEventReader(records, setting) {
  const readTimes = createTimesReader(records, setting);
  const readMatchup = createMatchupReader(
    records.map(({ values }) => withTypeFromTeams(values)),
    setting,
  );

  return (asTyped) => {
    const values = withTypeFromTeams(asTyped);
    if ([values.type, values.title].some((text) => typeIn(text) === 'bye')) throw rowProblem('bye');
    const times = readTimes(asTyped);
    const matchup = readMatchup(values);
    const { title, opponentName, ...texts } = readTexts(values, matchup);
    if (!times.start && !opponentName && !title && !values.type) throw rowProblem('placeholder');
    const type = readType(values, matchup, setting.interview);
    return {
      id: values.id || null,
      // Another app's id may hold an e-mail address.
      sourceId: values.id ? hashedId(values.id.toLowerCase()) : null,
      type,
      title: plainKey(title) === type ? null : title,
      ...times,
      opponentName: hasGame({ type }) ? opponentName : null,
      isHome: hasGame({ type }) && matchup.side ? matchup.side === 'home' : null,
      isOpponentGuessed: Boolean(matchup.isGuessed),
      status: isCalledOff(values) ? 'cancelled' : 'scheduled',
      ...texts,
      remarks: [...times.remarks, ...texts.remarks],
      asTyped: { title: values.title, opponentName: values.opponent, type: typeIn(values.type) },
    };
  };
}
