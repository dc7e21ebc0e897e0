import { randomUUID } from 'node:crypto';
import {
  enterLeague,
  enterScore,
  foundLeague,
  inviteToLeague,
  planSeason,
  publishStage,
} from '../../../dev/builders/leagues.js';

/** The hidden and the leaving member run a league in which the stranger's team meets theirs. */
export async function exercise({ team, otherTeam, hidden, leaver, stranger }, server) {
  const league = await foundLeague(leaver);
  await hidden.call('leagues.acceptInvite', await inviteToLeague(league, { purpose: 'organizer' }));
  const preview = await stranger.call(
    'leagues.previewInvite',
    await inviteToLeague({ ...league, organizer: hidden }),
  );

  const season = await planSeason(server, league, [
    await enterLeague(league, team),
    await enterLeague(league, otherTeam),
  ]);
  const [fixture] = await publishStage(season);
  await enterScore(season, fixture, 2, 1);
  const article = { leagueId: league.id, title: 'News', body: 'Text', published: true };
  for (const author of [hidden, leaver])
    await author.call('leagues.saveArticle', { ...article, articleId: randomUUID() });
  return preview;
}
