import { isActive, isMinor, leagueAudience, teamAudience } from '@rinkday/domain';
import { compact, uniq } from 'es-toolkit';
import { readByIds, readDoc, readQuery, writeAll } from '../core/index.js';
import { readRoster } from '../people/index.js';

export const readBothRosters = async (context, { teamIds }) =>
  (await Promise.all(teamIds.map((teamId) => readRoster(context, teamId)))).flat();

export const tagsAmong = (spots, playerIds) =>
  uniq(playerIds).filter((playerId) => spots.some(({ id }) => id === playerId));

/** A tagged player is in the clip even if they have left the team since. */
async function showsMinor({ db, now }, clip, spots) {
  const shown = spots.filter((spot) => isActive(spot) || clip.playerIds.includes(spot.id));
  const userIds = compact(shown.map((spot) => spot.userId));
  return (await readByIds(db.collection('users'), userIds)).some((person) => isMinor(person, now));
}

/**
 * Does for a new clip what the rules cannot look up: drops tags of anyone on neither team, and shares it
 * with the league. A clip shows both benches, so that happens only when neither team has a minor.
 */
export function publishClip(context, clipId) {
  const { db } = context;
  const ref = db.doc(`clips/${clipId}`);
  return db.runTransaction(async (transaction) => {
    const clip = await readDoc(ref, transaction);
    if (!clip) return;
    const game = await readDoc(db.doc(`games/${clip.gameId}`));
    const teams = await readByIds(db.collection('teams'), clip.teamIds, transaction);
    const spots = await readBothRosters(context, clip);
    const isShared =
      game?.leagueId && teams.every((team) => team.adult) && !(await showsMinor(context, clip, spots));
    transaction.update(ref, {
      playerIds: tagsAmong(spots, clip.playerIds),
      audience: isShared ? leagueAudience(game.leagueId) : teamAudience(clip.teamId),
    });
  });
}

/** Once a team is no longer marked adult, the clips of its games go back to their uploaders' teams. */
export async function keepToTeam({ db }, { before, after }) {
  if (after.adult || !before.adult) return;
  const clips = await readQuery(db.collection('clips').where('teamIds', 'array-contains', after.id));
  await writeAll(db, clips, (batch, clip) =>
    batch.update(db.doc(`clips/${clip.id}`), { audience: teamAudience(clip.teamId) }),
  );
}
