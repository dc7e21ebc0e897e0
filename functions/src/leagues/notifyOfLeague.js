import { isActive, isExternal, playsInLeague } from '@rinkday/domain';
import { notify } from '../notifications/index.js';
import { readRoster } from '../people/index.js';
import { t } from './texts.js';

/** Tells `userIds` and the members of `teamIds`, once each. `kind` also names the text, which `words` fill in. */
export async function notifyOfLeague(
  context,
  league,
  { kind, key, words, teamIds = [], userIds = [], ...options },
) {
  const spots = (await Promise.all(teamIds.map((teamId) => readRoster(context, teamId)))).flat();
  const members = spots.filter((spot) => isActive(spot) && !isExternal(spot));
  await notify(context, {
    key: [kind, league.id, ...key],
    userIds: [...userIds, ...members.map((spot) => spot.userId)],
    topic: 'league',
    kind,
    refId: league.id,
    text: t(kind, { league: league.name, ...words }),
    link: `/leagues/${league.id}`,
    ...options,
  });
}

const bracketOf = (schedule) => schedule.stages.at(-1)?.bracket ?? [];

/** Tells of the series and the title that a change to the season decided, and of rulings that it calls for. */
export async function notifyOfOutcomes(context, before, { league, season, schedule }) {
  const nameOf = (teamId) => league.teams[teamId].name;
  const tell = ({ teamIds = [], ...news }) =>
    notifyOfLeague(context, league, {
      ...news,
      teamIds: teamIds.filter((teamId) => playsInLeague(league, teamId)),
      link: `/leagues/${league.id}?seasonId=${season.id}`,
    });

  // The final is told as the title, below.
  for (const { id, teamAId, teamBId, winnerId, isBye, ruling } of bracketOf(schedule).slice(0, -1)) {
    const earlier = bracketOf(before.schedule).find((series) => series.id === id);
    if (ruling === 'pending' && earlier.ruling !== 'pending')
      await tell({ kind: 'rulingNeeded', key: [season.id, id], renew: true, userIds: league.organizerIds });
    if (!winnerId || isBye || winnerId === earlier?.winnerId) continue;
    const words = { team: nameOf(winnerId), opponent: nameOf(winnerId === teamAId ? teamBId : teamAId) };
    await tell({ kind: 'seriesWon', key: [season.id, id, winnerId], words, teamIds: [teamAId, teamBId] });
  }

  const { championId, teamIds } = season;
  if (!championId || championId === before.season.championId) return;
  const words = { team: nameOf(championId), season: season.name };
  await tell({ kind: 'championNamed', key: [season.id, championId], words, teamIds });
}
