import { isOvertime } from '@rinkday/domain';
import { compact } from 'es-toolkit/array';
import { i18n } from '@shared/libs/i18n.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { playerLabel, playerOf } from './players.js';

const t = i18n.getFixedT(null, 'games');

const LONGEST_BRIEF_NAME = 16;

export const fullName = (team) => team.name;

/** For where there is no room to wrap: a team's name, or its abbreviation if the name is long. */
export const briefName = ({ name, abbr }) => (name.length > LONGEST_BRIEF_NAME && abbr) || name;

const overtimeNumber = (rules, period) => period - rules.periodSeconds.length;

/** "2nd period", "Overtime" */
export const periodName = (rules, period) =>
  isOvertime(rules, period)
    ? t('period.overtime', { count: overtimeNumber(rules, period) })
    : t(`period.${period}`);

/** "2", "OT" */
export const periodMark = (rules, period) =>
  isOvertime(rules, period)
    ? t('period.overtimeMark', { count: overtimeNumber(rules, period) })
    : String(period);

/** "Final · OT", "Live · 2nd period". Takes a game or a summary that has begun. */
export function describeState({ state, forfeit, decidedIn, rules, period, shootout }) {
  if (state === 'live')
    return joinFacts(t('state.live'), shootout ? t('period.shootout') : periodName(rules, period));
  return forfeit ? t('state.forfeit') : t(`state.final.${decidedIn}`);
}

export const penaltyName = ({ penaltyTypeCode }) =>
  penaltyTypeCode ? t(`penaltyType.${penaltyTypeCode}`) : t('kind.penalty');

export const describeSeverity = ({ severity, minutes }) =>
  t([`severity.${severity}`, 'penalty.minutes'], { minutes });

/** What sets a goal apart: "Power play", "Empty net". */
export const goalFacts = ({ strength, emptyNet, penaltyShot }) =>
  compact([
    strength && strength !== 'even' && t(`strength.${strength}`),
    emptyNet && t('goal.emptyNet'),
    penaltyShot && t('severity.penaltyShot'),
  ]);

export const describeAssists = ({ assistIds }, bench) =>
  assistIds.length > 0
    ? t('goal.assisted', { names: assistIds.map((id) => playerLabel(playerOf(bench, id))).join(', ') })
    : t('goal.unassisted');

/** Any entry in a few words: "Goal, Ice Owls", "Tripping, #27 Ben Okafor". */
export function describeEntry(entry, { summary, benches }) {
  const { kind, teamId, playerId, scored, period, home, away, replaces } = entry;
  const bench = Object.values(benches).find((side) => side.teamId === teamId);
  if (kind === 'gameStart' && replaces) return t('entry.settings');
  if (teamId && !bench) return t(`kind.${kind}`);
  if (!bench) return t(`entry.${kind}`, { home, away, period: period && periodName(summary.rules, period) });

  const what = {
    penalty: penaltyName(entry),
    goalieChange: t(playerId ? 'entry.goalieIn' : 'entry.goaliePulled'),
    shootoutAttempt: t(scored ? 'entry.attemptScored' : 'entry.attemptMissed'),
  };
  const who = playerId
    ? `${playerLabel(playerOf(bench, playerId))} (${bench.team.abbr ?? bench.team.name})`
    : briefName(bench.team);
  return t('entry.line', { what: what[kind] ?? t(`kind.${kind}`), who });
}
