import { isActive, isExternal, playsInLeague, stageToPlan } from '@rinkday/domain';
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

/** The same for news of a season, which opens its `tab`. A team that has left the league is not told. */
export const notifyOfSeason = (
  context,
  { league, season },
  { key, words, teamIds = [], tab = 'standings', ...news },
) =>
  notifyOfLeague(context, league, {
    key: [season.id, ...key],
    words: { season: season.name, ...words },
    teamIds: teamIds.filter((teamId) => playsInLeague(league, teamId)),
    link: `/leagues/${league.id}?seasonId=${season.id}&tab=${tab}`,
    ...news,
  });

const bracketOf = (schedule) => schedule.stages.at(-1)?.bracket ?? [];

/** Tells of the series and the title that a change to the season decided, and of what it leaves to organizers. */
export async function notifyOfOutcomes(context, before, after) {
  const { league, season, schedule } = after;
  const nameOf = (teamId) => league.teams[teamId].name;
  const tell = (news) => notifyOfSeason(context, after, news);
  const askOrganizers = (kind, ...key) => tell({ kind, key, renew: true, userIds: league.organizerIds });

  const stageIndex = schedule.stages.length - 1;
  const [was, is] = [before, after].map((revision) => revision.schedule.stages[stageIndex]);
  if (was && !was.isComplete && stageToPlan(season, schedule)) await askOrganizers('stageOver', stageIndex);
  if (is?.seeding === 'pending' && was?.seeding !== 'pending')
    await askOrganizers('seedsOutdated', stageIndex);

  // The final is told as the title, below.
  for (const { id, teamAId, teamBId, winnerId, isBye, ruling } of bracketOf(schedule).slice(0, -1)) {
    const earlier = bracketOf(before.schedule).find((series) => series.id === id);
    if (ruling === 'pending' && earlier.ruling !== 'pending') await askOrganizers('rulingNeeded', id);
    if (!winnerId || isBye || winnerId === earlier?.winnerId) continue;
    const words = { team: nameOf(winnerId), opponent: nameOf(winnerId === teamAId ? teamBId : teamAId) };
    await tell({ kind: 'seriesWon', key: [id, winnerId], words, teamIds: [teamAId, teamBId] });
  }

  const { championId, teamIds } = season;
  if (championId && championId !== before.season.championId)
    await tell({ kind: 'championNamed', key: [championId], words: { team: nameOf(championId) }, teamIds });
}
