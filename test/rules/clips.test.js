import { randomUUID } from 'node:crypto';
import { CLIP_LIMITS, leagueAudience, teamAudience } from '@rinkday/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { addClip, clipOf } from '../../dev/builders/chat.js';
import { addGame } from '../../dev/builders/games.js';
import { changePeople } from '../../functions/src/people/index.js';
import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable } from './support/rulesTable.js';

const LEAGUE_ID = 'night-league';

async function arrange({ team, otherTeam, player }, server) {
  await changePeople(server.contextFor(), async (draft) => {
    for (const { id } of [team, otherTeam])
      draft.set('teams', { ...(await draft.get('teams', id)), leagueIds: [LEAGUE_ID] });
  });
  const game = await addGame(server, { home: team, away: otherTeam, leagueId: LEAGUE_ID });
  const clip = { game, team, uploader: player };
  const [teamClipId, leagueClipId] = [await addClip(server, clip), await addClip(server, clip)];
  await server.db.doc(`clips/${leagueClipId}`).update({ audience: leagueAudience(LEAGUE_ID) });
  return { game, othersGame: await addGame(server, { home: otherTeam }), teamClipId, leagueClipId };
}

const upload =
  (fieldsOf = () => ({})) =>
  (db, world, uploader) =>
    setDoc(
      doc(db, `clips/${randomUUID()}`),
      clipOf({
        game: world.game,
        team: world.team,
        uploader,
        createdAt: serverTimestamp(),
        ...fieldsOf(world),
      }),
    );
const uploadWith = (fields) => upload(() => fields);

const listFor =
  (audiencesOf) =>
  (db, { game, team }) =>
    db.collection('clips').where('gameId', '==', game.id).where('audience', 'in', audiencesOf(team)).get();

rulesTable(arrange, [
  ["clips: get a team's", MEMBERS, (db, { teamClipId }) => db.doc(`clips/${teamClipId}`).get()],
  [
    "clips: get a league's",
    ['stranger', ...MEMBERS],
    (db, { leagueClipId }) => db.doc(`clips/${leagueClipId}`).get(),
  ],
  ['clips: see that one does not exist', USERS, (db) => db.doc(`clips/${randomUUID()}`).get()],
  ["clips: list the league's", ['stranger', ...MEMBERS], listFor(() => [leagueAudience(LEAGUE_ID)])],
  [
    "clips: list the team's too",
    MEMBERS,
    listFor((team) => [leagueAudience(LEAGUE_ID), teamAudience(team.id)]),
  ],
  [
    "clips: list all of a game's",
    [],
    (db, { game }) => db.collection('clips').where('gameId', '==', game.id).get(),
  ],

  ['clips: upload for the team', MEMBERS, upload()],
  ["clips: upload in the player's name", ['player'], upload(({ player }) => ({ uploader: player }))],
  ["clips: upload to another team's game", [], upload(({ othersGame }) => ({ game: othersGame }))],
  ['clips: upload naming the wrong teams', [], upload(({ othersGame }) => ({ gameId: othersGame.id }))],
  ['clips: upload for a wider audience', [], uploadWith({ audience: leagueAudience(LEAGUE_ID) })],
  ['clips: upload one that is too long', [], uploadWith({ durationSec: CLIP_LIMITS.seconds + 1 })],
  ['clips: upload with a minute that is none', [], uploadWith({ minute: 'late' })],
  [
    'clips: upload with too many tags',
    [],
    uploadWith({ playerIds: Array(CLIP_LIMITS.players + 1).fill('spot') }),
  ],
  ['clips: upload with other fields', [], uploadWith({ title: 'extra' })],
  [
    'clips: update',
    [],
    (db, { teamClipId }) => db.doc(`clips/${teamClipId}`).update({ audience: leagueAudience(LEAGUE_ID) }),
  ],
  ['clips: delete', [], (db, { teamClipId }) => db.doc(`clips/${teamClipId}`).delete()],
]);
