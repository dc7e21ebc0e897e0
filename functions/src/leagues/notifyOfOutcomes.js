import { stageToPlan } from '@rinkday/domain';
import { difference } from 'es-toolkit';
import { notifyOfSeason } from './notifyOfLeague.js';

const bracketOf = ({ schedule }) => schedule.stages.at(-1)?.bracket ?? [];

/** What the season waits for its organizers to do: for each kind of news, the things that it concerns. */
function tasksOf(revision) {
  const { season, schedule } = revision;
  const idsWhere = (items, isWaiting) => items.filter(isWaiting).map(({ id }) => id);
  const stageIndex = schedule.stages.length - 1;
  return {
    stageOver: stageIndex >= 0 && !schedule.draft && stageToPlan(season, schedule) ? [stageIndex] : [],
    seedsOutdated: schedule.stages[stageIndex]?.seeding === 'pending' ? [stageIndex] : [],
    rulingNeeded: idsWhere(bracketOf(revision), ({ ruling }) => ruling === 'pending'),
    timeNeeded: idsWhere(schedule.fixtures, ({ timeTbd, cancelled }) => timeTbd && !cancelled),
  };
}

async function notifyOfTasks(context, before, after) {
  const { league, season } = after;
  const linkOf = (kind, [id]) =>
    `/leagues/${league.id}/seasons/${season.id}/${kind === 'rulingNeeded' ? `bracket/${id}` : 'schedule'}`;
  const known = tasksOf(before);
  for (const [kind, ids] of Object.entries(tasksOf(after))) {
    if (difference(ids, known[kind]).length > 0)
      await notifyOfSeason(context, after, {
        kind,
        key: [],
        renew: true,
        userIds: league.organizerIds,
        link: linkOf(kind, ids),
      });
  }
}

async function notifyOfWinners(context, before, after) {
  const nameOf = (teamId) => after.league.teams[teamId].name;
  const tell = (news) => notifyOfSeason(context, after, news);

  // The final is told as the title, below.
  for (const { id, teamAId, teamBId, winnerId, isBye } of bracketOf(after).slice(0, -1)) {
    const earlier = bracketOf(before).find((series) => series.id === id);
    if (!winnerId || isBye || winnerId === earlier?.winnerId) continue;
    const words = { team: nameOf(winnerId), opponent: nameOf(winnerId === teamAId ? teamBId : teamAId) };
    await tell({ kind: 'seriesWon', key: [id, winnerId], words, teamIds: [teamAId, teamBId] });
  }

  const { championId, teamIds } = after.season;
  if (championId && championId !== before.season.championId)
    await tell({ kind: 'championNamed', key: [championId], words: { team: nameOf(championId) }, teamIds });
}

/** Tells of the series and the title that a change to the season decided, and of what it leaves to organizers. */
export const notifyOfOutcomes = (context, before, after) =>
  Promise.all([notifyOfWinners, notifyOfTasks].map((tell) => tell(context, before, after)));
