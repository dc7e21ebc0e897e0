import { groupLetter } from '@rinkday/domain';
import { i18n } from '@shared/libs/i18n.js';
import { roundName } from './leagueLabels.js';

/** "Ice Owls v Rusty Blades" */
export function pairingOf(league, { homeTeamId, awayTeamId }) {
  const [home, away] = [homeTeamId, awayTeamId].map(
    (id) => league.teams[id]?.name ?? i18n.t('leagues:series.undecided'),
  );
  return homeTeamId || awayTeamId ? i18n.t('leagues:schedule.pairing', { home, away }) : home;
}

/** "Final, game 2" or "Group A". A regular game needs none. */
export function occasionOf(season, schedule, { stageIndex, series, number, group }) {
  const { seeds } = schedule.stages[stageIndex] ?? schedule.draft;
  if (series) return i18n.t('leagues:schedule.seriesGame', { round: roundName(series.round, seeds), number });
  return (
    season.stages[stageIndex]?.type === 'groups' &&
    i18n.t('leagues:standings.group', { letter: groupLetter(group) })
  );
}
