import { forBothSides, teamIdOn } from '@rinkday/domain';
import { readByIds, readDoc } from '../core/index.js';
import { notify } from '../notifications/index.js';
import { readGrantedIds } from '../people/index.js';
import { t } from './texts.js';

/** Who answers for a game's result: the league's organizers, or in a friendly the home team's coaches. */
export async function findChoosers(context, game) {
  if (game.leagueId) return (await readDoc(context.db.doc(`leagues/${game.leagueId}`))).organizerIds;
  return readGrantedIds(context, game.teamIds[0], 'scoreGames');
}

/** `kind` also names the text. `about` tells one such piece of news from the next. */
export async function notifyOfGame(context, game, { kind, userIds, about = null }) {
  const teams = await readByIds(context.db.collection('teams'), game.teamIds);
  const names = forBothSides(
    (side) => teams.find(({ id }) => id === teamIdOn(game, side))?.name ?? game.opponentName,
  );
  await notify(context, {
    key: [kind, game.id, about],
    userIds,
    topic: 'games',
    kind,
    refId: game.id,
    text: t(kind, names),
    link: `/games/${game.id}`,
  });
}
