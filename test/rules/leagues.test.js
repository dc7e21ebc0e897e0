import {
  enterLeague,
  foundLeague,
  inviteToLeague,
  nameTeams,
  planSeason,
  publishStage,
} from '../../dev/builders/leagues.js';
import { MEMBERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

// The member who was removed from the team runs the league, and so reads it only as its organizer.
const ORGANIZERS = ['removed'];
const LEAGUE = [...ORGANIZERS, ...MEMBERS];

async function arrange({ team, removed: organizer }, server) {
  const league = await foundLeague(organizer);
  const teams = [await enterLeague(league, team), ...(await nameTeams(league, ['Yetis']))];
  const [season, draft] = [await planSeason(server, league, teams), await planSeason(server, league, teams)];
  await publishStage(season);
  await inviteToLeague(league, { inviteId: 'open' });
  for (const [articleId, published] of Object.entries({ out: true, draft: false }))
    await organizer.call('leagues.saveArticle', {
      articleId,
      leagueId: league.id,
      title: 'News',
      body: 'Text',
      published,
    });
  return { league, season, draft };
}

const list =
  (collection, narrow = (query) => query) =>
  (db, { league }) =>
    narrow(db.collection(collection).where('leagueId', '==', league.id)).get();

rulesTable(arrange, [
  ...serverOwned('leagues', LEAGUE, ({ league }) => `leagues/${league.id}`),
  [
    'leagues: make oneself organizer',
    [],
    (db, { league }, { id }) => db.doc(`leagues/${league.id}`).update({ organizerIds: [id] }),
  ],
  ...serverOwned('leagueInvites', [], () => 'leagueInvites/open'),

  ...serverOwned('seasons', LEAGUE, ({ season }) => `seasons/${season.id}`),
  ['seasons: get a draft', ORGANIZERS, (db, { draft }) => db.doc(`seasons/${draft.id}`).get()],
  [
    'seasons: list the published',
    LEAGUE,
    list('seasons', (all) => all.where('state', 'in', ['active', 'finished'])),
  ],
  ['seasons: list with drafts', ORGANIZERS, list('seasons')],
  ...serverOwned('schedules', ORGANIZERS, ({ season }) => `schedules/${season.id}`),
  ...serverOwned('standings', LEAGUE, ({ season }) => `standings/${season.id}`),

  ...serverOwned('articles', LEAGUE, () => 'articles/out'),
  ['articles: get a draft', ORGANIZERS, (db) => db.doc('articles/draft').get()],
  [
    'articles: list the published',
    LEAGUE,
    list('articles', (all) => all.where('published', '==', true).orderBy('publishedAt', 'desc')),
  ],
  ['articles: list with drafts', ORGANIZERS, list('articles')],
]);
