import { isExternal, numberedPlayerId, secondsToClock, shiftInstant, dayOf, timeOf } from '@rinkday/domain';
import { range } from 'es-toolkit';
import { readRoster } from '../../functions/src/people/index.js';
import { addClip } from '../builders/chat.js';
import { daysFromToday, scheduleEvent, scheduleFriendly } from '../builders/events.js';
import { play, playGame } from '../builders/games.js';

/** A team's spot ids by jersey number. */
async function jerseysOf(server, team) {
  const players = (await readRoster(server, team.id)).filter((spot) => spot.plays && !isExternal(spot));
  return Object.fromEntries(players.map(({ jersey, id }) => [jersey, id]));
}

/** Saved shots, spread over the first `minutes` of a game of 20-minute periods. */
const shotsOver = (minutes, side, count, shooterIds = [null]) =>
  range(count).flatMap((index) => {
    const seconds = Math.floor(((index + 0.5) * minutes * 60) / count);
    const time = `${Math.floor(seconds / 1200) + 1} ${secondsToClock(seconds % 1200)}`;
    return play.shots(side, time, 1, shooterIds[index % shooterIds.length]);
  });

async function seedLastWeek(server, { people, teams: { owls, blades } }) {
  const { gameId } = await scheduleFriendly(server, owls, blades, { day: daysFromToday(owls, -6) });
  const [owl, blade] = [await jerseysOf(server, owls), await jerseysOf(server, blades)];
  await playGame(server, { id: gameId }, people.coach, {
    dressed: { home: Object.values(owl), away: Object.values(blade) },
    goalies: { home: owl[31], away: blade[1] },
    plays: [
      shotsOver(
        57,
        'home',
        24,
        [11, 17, 9, 4, 71, 22, 44].map((jersey) => owl[jersey]),
      ),
      shotsOver(
        57,
        'away',
        27,
        [10, 88, 8, 3, 21].map((jersey) => blade[jersey]),
      ),
      play.goal('home', '1 4:12', owl[11], owl[17], owl[4]),
      play.penalty('home', '1 11:40', owl[27], 'hooking'),
      play.goal('away', '1 12:55', blade[10], blade[3]),
      play.penalty('away', '2 3:05', blade[24], 'slashing'),
      play.goal('home', '2 4:31', owl[11], owl[44]),
      play.goal('away', '2 15:02', blade[88], blade[10], blade[12]),
      play.penalty('away', '2 17:20', null, 'tooManyPlayers'),
      play.goal('home', '3 8:47', owl[17], owl[9]),
      play.penalty('home', '3 12:10', owl[4], 'interference'),
      play.goalie('away', '3 18:30', null),
      play.goal('home', '3 19:21', owl[11], owl[71]),
    ],
  });
  const clip = {
    game: { id: gameId, teamIds: [owls.id, blades.id] },
    team: owls,
    uploader: people.coach,
    durationSec: 4,
  };
  const clipIds = await Promise.all([
    addClip(server, {
      ...clip,
      storageKey: 'clips/goal.mp4',
      minute: '4:12',
      playerIds: [owl[11], owl[17], owl[4]],
    }),
    addClip(server, { ...clip, storageKey: 'clips/save.mp4', minute: '53', playerIds: [owl[31]] }),
  ]);
  return { id: gameId, clipIds };
}

async function seedLive(server, { people, teams: { owlets } }) {
  const start = shiftInstant(server.contextFor().now, { minutes: -45 });
  const { gameId } = await scheduleEvent(server, owlets, {
    type: 'game',
    opponentName: 'Millpond Minks',
    rink: 'Millpond Rink',
    day: dayOf(start, owlets.timeZone),
    startTime: timeOf(start, owlets.timeZone),
    endTime: timeOf(shiftInstant(start, { minutes: 90 }), owlets.timeZone),
  });
  const owlet = await jerseysOf(server, owlets);
  await people.coach.call('games.setScorekeeper', { gameId, userId: people.parent.id, keepsScore: true });
  await playGame(server, { id: gameId }, people.parent, {
    dressed: { home: Object.values(owlet) },
    goalies: { home: owlet[30] },
    plays: [
      shotsOver(26, 'home', 12),
      shotsOver(26, 'away', 10),
      play.goal('home', '1 6:20', owlet[8], owlet[12]),
      play.goal('away', '1 14:05', numberedPlayerId('away', 19)),
      play.periodEnd('1 20:00'),
      play.goal('home', '2 2:44', owlet[15], owlet[2], owlet[8]),
      play.penalty('away', '2 6:24', numberedPlayerId('away', 7)),
      play.clock('2 7:12'),
    ],
    finish: false,
  });
  return { id: gameId };
}

/** Adds `games`: last week's friendly against the Rusty Blades, and one that the Owlets are playing now. */
export async function seedGames(server, club) {
  const [lastWeek, live] = await Promise.all([seedLastWeek(server, club), seedLive(server, club)]);
  return { games: { lastWeek, live } };
}
