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
