import { newGame, rulesOfStage, shiftInstant, teamsOfFixture } from '@rinkday/domain';
import { keyBy, omit, pick } from 'es-toolkit';
import { hashedId, readByIds } from '../core/index.js';
import { stageEvents } from '../events/index.js';
import { voidGame } from '../games/index.js';

// A game is three documents, and with their index entries a commit may hold 10 MiB.
const GAMES_PER_COMMIT = 150;

const eventIdOf = (gameId, isHome) => hashedId('event', gameId, isHome);
const eventIdsOf = (gameId) => [true, false].map((isHome) => eventIdOf(gameId, isHome));

/** Differs with the fixture's teams. A pairing that is played again after its game was voided gets a new game. */
export function gameIdIn({ salt, voidedIds }, { id, homeTeamId, awayTeamId }) {
  let gameId = hashedId(salt, id, homeTeamId, awayTeamId);
  while (voidedIds.includes(gameId)) gameId = hashedId(salt, gameId);
  return gameId;
}

const whenAndWhere = (fixture) => pick(fixture, ['start', 'rink', 'timeTbd']);
const fingerprintOf = (fixture) => hashedId(whenAndWhere(fixture), fixture.cancelled).slice(0, 12);

const eventTimes = (season, fixture) => ({
  ...whenAndWhere(fixture),
  end: shiftInstant(fixture.start, { minutes: season.gameMinutes }),
  timeZone: season.timeZone,
});

function gameFields(season, fixture) {
  const stage = season.stages[fixture.stageIndex];
  return {
    ...pick(fixture, ['homeTeamId', 'awayTeamId']),
    ...pick(season, ['leagueId', 'timeZone']),
    ...whenAndWhere(fixture),
    seasonId: season.id,
    seriesId: fixture.series?.id ?? null,
    stageType: stage.type,
    rules: rulesOfStage(season, stage),
  };
}

const eventsOf = ({ league, season }, fixture) =>
  teamsOfFixture(fixture).map((teamId, index, both) => ({
    ...eventTimes(season, fixture),
    id: eventIdOf(fixture.gameId, index === 0),
    teamId,
    type: 'game',
    isHome: index === 0,
    opponentTeamId: both[1 - index],
    opponentName: league.teams[both[1 - index]].name,
    gameId: fixture.gameId,
    seasonId: season.id,
  }));

/** The fixtures whose games are not as they should be. A game whose pairing no longer stands is called off. */
function findUnbooked({ fixtures, booked }) {
  const paired = fixtures.filter(({ gameId, cancelled }) => gameId && (gameId in booked || !cancelled));
  const unpaired = Object.keys(
    omit(
      booked,
      paired.map(({ gameId }) => gameId),
    ),
  );
  return [
    ...unpaired.map((gameId) => ({ gameId, cancelled: true, isUnpaired: true })),
    ...paired.filter((fixture) => booked[fixture.gameId] !== fingerprintOf(fixture)),
  ];
}

/**
 * Adds to `batch` what brings games and both teams' events in line with the fixtures, as far as one commit
 * allows. `booked` remembers what each game was last given, so that only changed ones are read or written.
 */
export async function bookGames(context, batch, { league, season, schedule }) {
  const { db } = context;
  const unbooked = findUnbooked(schedule);
  const due = unbooked.slice(0, GAMES_PER_COMMIT);
  const games = await readByIds(
    db.collection('games'),
    due.map(({ gameId }) => gameId),
  );
  const events = await readByIds(
    db.collection('events'),
    games.flatMap(({ id }) => eventIdsOf(id)),
  );
  const stored = keyBy([...games, ...events], ({ id }) => id);

  const booked = { ...schedule.booked };
  const plan = { create: [], edit: [] };
  const voidedIds = [...schedule.voidedIds];
  for (const fixture of due) {
    const { gameId, cancelled, isUnpaired } = fixture;
    const ref = db.doc(`games/${gameId}`);
    const editEvents = (fields) =>
      plan.edit.push(...eventIdsOf(gameId).map((id) => ({ event: stored[id], ...fields })));
    if (isUnpaired) delete booked[gameId];
    else booked[gameId] = fingerprintOf(fixture);

    if (!stored[gameId]) {
      batch.create(ref, newGame(gameFields(season, fixture)));
      plan.create.push(...eventsOf({ league, season }, fixture));
    } else if (['scheduled', 'cancelled'].includes(stored[gameId].state)) {
      const status = cancelled ? 'cancelled' : 'scheduled';
      const times = isUnpaired ? {} : eventTimes(season, fixture);
      // While a game was back in the draft, the season's settings may have changed.
      const fields = gameId in schedule.booked ? whenAndWhere(times) : gameFields(season, fixture);
      batch.update(ref, { ...fields, state: status });
      editEvents({ ...times, status });
    } else if (isUnpaired) {
      voidGame(context, batch, gameId);
      editEvents({ status: 'cancelled' });
      voidedIds.push(gameId);
    }
  }
  return {
    booked,
    voidedIds,
    isBehind: unbooked.length > due.length,
    eventChanges: await stageEvents(context, batch, plan),
  };
}
