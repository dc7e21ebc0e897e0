import { isCancelled, NAMED_OPPONENT_ID, newGame, Refusal } from '@rinkday/domain';
import { isEqual, keyBy, pick, pickBy, uniqBy } from 'es-toolkit';
import { recallDocs } from '../core/index.js';

const SIDE_FIELDS = ['homeTeamId', 'awayTeamId', 'teamIds'];
const SLOT_FIELDS = ['start', 'timeZone', 'timeTbd', 'rink'];

function gameOf(event) {
  const teamIds = [event.teamId, event.opponentTeamId ?? NAMED_OPPONENT_ID];
  const [homeTeamId, awayTeamId] = event.isHome === false ? teamIds.toReversed() : teamIds;
  return newGame({
    ...pick(event, SLOT_FIELDS),
    homeTeamId,
    awayTeamId,
    opponentName: event.opponentTeamId ? null : event.opponentName,
    state: event.status,
  });
}

/** A game that has a log keeps its sides and its result. */
function gameUpdate(game, event) {
  const wanted = gameOf(event);
  const details = pick(wanted, [...SLOT_FIELDS, 'opponentName']);
  const sides = pick(wanted, SIDE_FIELDS);
  if (game.state === 'scheduled' || game.state === 'cancelled') {
    return { ...details, ...sides, state: wanted.state };
  }
  if (isCancelled(event) || !isEqual(sides, pick(game, SIDE_FIELDS))) {
    throw new Refusal('events:refusal.gameStarted');
  }
  return details;
}

/** Writes only what differs, so that an edit at the opening face-off cannot put the game back to scheduled. */
function stageUpdate(writer, ref, game, event) {
  const fields = pickBy(gameUpdate(game, event), (value, field) => !isEqual(value, game[field]));
  if (Object.keys(fields).length > 0) writer.update(ref, fields);
}

/** What an invited team sees of the game until it accepts. */
function stageRequest({ db }, writer, { before, after }) {
  const ref = db.doc(`gameRequests/${after.id}`);
  if (after.invitedTeamId && !isCancelled(after)) {
    writer.set(ref, {
      ...pick(after, [...SLOT_FIELDS, 'end', 'type']),
      teamId: after.invitedTeamId,
      opponentTeamId: after.teamId,
      isHome: !after.isHome,
    });
  } else if (before?.invitedTeamId) {
    writer.delete(ref);
  }
}

/** Keeps a team's own games in step with their events. A season's games are the league's to keep. */
export async function stageGames(context, writer, changes) {
  const games = context.db.collection('games');
  const own = changes.filter(({ after }) => after.gameId && !after.seasonId);
  const events = uniqBy(
    own.map(({ after }) => after),
    (event) => event.gameId,
  );
  const paths = events.map((event) => `games/${event.gameId}`);
  const stored = keyBy(await recallDocs(context, paths), (game) => game.id);

  for (const event of events) {
    const game = stored[event.gameId];
    if (game) stageUpdate(writer, games.doc(game.id), game, event);
    else writer.create(games.doc(event.gameId), gameOf(event));
  }
  own.forEach((change) => stageRequest(context, writer, change));
}
