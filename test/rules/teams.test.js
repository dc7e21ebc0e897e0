import { inviteTo } from '../../dev/builders/teams.js';
import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

async function arrange({ team, admin, stranger }, server) {
  const { code } = await admin.call('teams.openTeamLink', { teamId: team.id });
  await stranger.call('teams.redeemInvite', { code, forUserId: stranger.id });
  const [request] = await server.readAll('joinRequests', 'teamId', team.id);
  const {
    docs: [rateLimit],
  } = await server.db.collection('rateLimits').get();
  return { invite: await inviteTo(team), request, rateLimit };
}

const listOfTeam =
  (collection) =>
  (db, { team }) =>
    db.collection(collection).where('teamId', '==', team.id).get();

rulesTable(arrange, [
  ...serverOwned('teams', USERS, ({ team }) => `teams/${team.id}`),
  ...serverOwned('memberships', [], ({ player }) => `memberships/${player.spotId}`),
  ...serverOwned('rosters', MEMBERS, ({ team }) => `rosters/${team.id}`),
  ...serverOwned('publicRosters', USERS, ({ team }) => `publicRosters/${team.id}`),
  ...serverOwned('rateLimits', [], ({ rateLimit }) => rateLimit.ref.path),

  ...serverOwned('invites', ['admin'], ({ invite }) => `invites/${invite.id}`),
  ["invites: list the team's", ['admin'], listOfTeam('invites')],
  [
    'invites: look a code up',
    [],
    (db, { invite }) => db.collection('invites').where('code', '==', invite.code).get(),
  ],

  ...serverOwned('joinRequests', ['admin', 'stranger'], ({ request }) => `joinRequests/${request.id}`),
  ["joinRequests: list the team's", ['admin'], listOfTeam('joinRequests')],
  [
    "joinRequests: list the asker's",
    ['stranger'],
    (db, { stranger }) => db.collection('joinRequests').where('askedBy', '==', stranger.id).get(),
  ],
]);
