import { scheduleFriendly } from '../../../dev/builders/events.js';
import { addSpot, foundTeam } from '../../../dev/builders/teams.js';
import { dayOf, shiftInstant, TEAM_COLORS, timeOf } from '@rinkday/domain';

async function teamOf(server, displayName, fields, players) {
  const team = await foundTeam(await server.signUp({ displayName }), fields);
  const spotIds = {};
  for (const [jersey, position, typedName] of players) {
    spotIds[jersey] = (await addSpot(team, { jersey, position, typedName })).spotId;
  }
  return { ...team, spotIds };
}

/** Two small teams, with `spotIds` by jersey, and a friendly between them that starts now. */
export async function friendlyTonight(server) {
  const [owls, blades] = await Promise.all([
    teamOf(server, 'Dana Voss', { name: 'Ice Owls' }, [
      [11, 'F', 'Jules Roy'],
      [27, 'D', 'Ben Okafor'],
      [31, 'G', 'Mika Aho'],
    ]),
    teamOf(server, 'Priya Nair', { name: 'Rusty Blades', abbr: 'RUS', colorPrimary: TEAM_COLORS.orange }, [
      [8, 'F', 'Tom Reyes'],
      [10, 'F', 'Fay Chen'],
      [3, 'D', 'Rex Moran'],
    ]),
  ]);
  const { now } = server.contextFor();
  const { gameId, hostEvent } = await scheduleFriendly(server, owls, blades, {
    day: dayOf(now, owls.timeZone),
    startTime: timeOf(now, owls.timeZone),
    endTime: timeOf(shiftInstant(now, { hours: 2 }), owls.timeZone),
  });
  const read = async () => (await server.db.doc(`games/${gameId}`).get()).data();
  return { owls, blades, hostEvent, game: { id: gameId, path: `/games/${gameId}`, read } };
}

export async function setClock(phone, timeLeft) {
  await phone.tap(/^Set the clock/);
  await phone.type('Time left', timeLeft);
  await phone.tap('Set time');
}

/** A table's row, whose name is all of its cells. */
export const rowOf = (phone, cells) => phone.role('row', cells);

/** Starts the friendly once both rosters are there, as a scorer who looks them over would. */
export async function startWithRosters(phone) {
  await phone.role('checkbox', '#11 Jules Roy').waitFor();
  await phone.tap(/^Away/, 'radio');
  await phone.role('checkbox', '#8 Tom Reyes').waitFor();
  await phone.tap('Start game');
}
