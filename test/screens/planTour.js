// Seeds the demo club, and writes down a link to every screen and who opens it. Both screen tests follow that tour.
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createLocalServer, TEST_PASSWORD } from '../../dev/backend/localServer.js';
import { fromRoot } from '../../dev/backend/paths.js';
import { addChild } from '../../dev/builders/family.js';
import { draftSchedule, inviteToLeague, planSeason } from '../../dev/builders/leagues.js';
import { inviteTo } from '../../dev/builders/teams.js';
import { seedAnotherClub } from '../../dev/seed/seedOnce.js';
import { readDoc, readQuery } from '../../functions/src/core/index.js';

const server = createLocalServer();
const club = await seedAnotherClub(server);
const { people, teams, children, events, games, seasons } = club;

const find = (collection, field, value) =>
  readQuery(server.db.collection(collection).where(field, '==', value));
const under = (base, ...paths) => paths.map((path) => base + path);

const cup = await planSeason(server, club.league, [teams.owls, teams.blades], { name: 'Spring cup' });
await draftSchedule(cup);
const { id: cupId, draft } = await cup.read('schedules');
const { fixtures: pastFixtures } = await readDoc(server.db.doc(`schedules/${seasons.last.id}`));
const charge = (await find('charges', 'spotId', people.player.spotId)).find(
  ({ status }) => status === 'open',
);
const article = (await find('articles', 'leagueId', club.league.id)).find(({ published }) => published);
const teen = await addChild(people.parent, {
  displayName: 'Noa Tran',
  birthDate: `${new Date().getFullYear() - 17}-06-01`,
});
const halfway = await server.auth.createUser({
  email: `${randomUUID()}@rinkday.test`,
  password: TEST_PASSWORD,
});

const team = `/teams/${teams.owls.id}`;
const league = `/leagues/${club.league.id}`;
const tonight = `/events/${events.tonight.id}`;
const TABS = ['/', '/calendar', '/teams', '/leagues', '/messages'];

const tour = {
  visitor: [{}, '/welcome', '/sign-in', '/sign-in/code', '/reset-password', '/sign-up', '/privacy', '/terms'],
  onboarding: [{ id: halfway.uid, email: halfway.email }, '/onboarding'],
  newcomer: [
    await server.signUp({ displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff' }),
    ...TABS,
    ...[
      '/notifications',
      '/charges',
      '/family',
      '/blocked',
      '/new-team',
      '/join',
      '/new-league',
      '/join-league',
    ],
    ...['/new-child', '/guardian', '/players', `/invite/${(await inviteTo(teams.owls)).code}`],
    ...under('/settings', '', '/notifications', '/phone', '/password', '/delete-account'),
  ],
  player: [
    people.player,
    ...TABS,
    ...[
      tonight,
      '/notifications',
      '/calendar-feed',
      '/charges',
      `/charges/${charge.id}`,
      `/articles/${article.id}`,
    ],
    ...[
      `/messages/team~${teams.owls.id}`,
      '/new-message',
      '/attachment?storageKey=gone&name=Team.jpg&mimeType=image%2Fjpeg',
    ],
    ...under(
      team,
      '',
      '?tab=events',
      '?tab=finances',
      '?tab=chat',
      '?tab=stats',
      `/pay?chargeIds=${charge.id}`,
    ),
    ...under(team, `/players/${people.admin.spotId}`, `/players/${people.goalie.spotId}`),
    ...under(`/people/${people.player.id}`, '', '/edit'),
    ...under(`/games/${games.lastWeek.id}`, '', '/clips'),
    ...[`/players/${people.player.spotId}/clips`, league],
    ...under(
      `${league}/seasons/${seasons.last.id}/bracket`,
      '',
      `/${pastFixtures.findLast(({ series }) => series).series.id}`,
    ),
  ],
  coach: [
    people.coach,
    ...['/', `/new-event?teamId=${teams.owls.id}`, ...under(tonight, '', '/edit', '/lineup')],
    ...under(`/games/${games.live.id}`, '', '/scoring', '/entries', '/new-clip'),
    `/clips/${games.lastWeek.clipIds[0]}/edit`,
    ...under(`/games/${events.tonight.gameId}`, '', '/scoring', '/result', '/settings', '/scorekeepers'),
  ],
  admin: [
    people.admin,
    ...under(
      team,
      '',
      '/edit',
      '/add-player',
      '/new-invite',
      '/invites',
      '/link',
      '/reports',
      `/players/${people.player.spotId}/edit`,
    ),
    ...under(team, '/import-roster', '/import-schedule', '/invite-imported', '/export'),
  ],
  treasurer: [
    people.treasurer,
    ...under(
      team,
      '?tab=finances',
      '/charges',
      `/players/${charge.spotId}/charges`,
      '/new-charge',
      `/record-payment?chargeIds=${charge.id}`,
      '/ledger',
      '/new-entry',
      '/prices',
      '/prices/item',
      '/payment-details',
    ),
  ],
  organizer: [
    people.organizer,
    '/reports',
    ...under(
      league,
      '',
      '/edit',
      '/teams',
      '/seasons',
      '/new-season',
      '/new-article',
      '/export',
      `/seasons/${seasons.last.id}/next`,
    ),
    ...under(`${league}/seasons/${cupId}`, '/edit', '/schedule', `/schedule/${draft.fixtures[0].id}`),
    ...[`/articles/${article.id}/edit`, `/league-invite/${(await inviteToLeague(club.league)).code}`],
  ],
  parent: [
    people.parent,
    '/',
    '/calendar',
    '/family',
    `/family/${children.zoe.id}`,
    `/family/${teen.id}/hand-over`,
  ],
  spare: [people.spare, '/', team],
};

const visits = Object.entries(tour).map(([who, [{ id = null, email = null }, ...paths]]) => ({
  who,
  stage: { visitor: 'signedOut', onboarding: 'onboarding' }[who],
  id,
  email,
  paths,
}));
writeFileSync(fromRoot('.local/tour.json'), JSON.stringify(visits));
await server.close();
