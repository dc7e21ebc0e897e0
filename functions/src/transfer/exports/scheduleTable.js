import { dayOf, hasGame, timeOf } from '@rinkday/domain';
import { compact, keyBy, sortBy } from 'es-toolkit';
import { readByIds, readQuery } from '../../core/index.js';
import { t } from './texts.js';

// prettier-ignore
const COLUMNS = [
  'date', 'time', 'endDate', 'endTime', 'type', 'title', 'opponentName', 'side', 'rink', 'note', 'status',
  'goalsFor', 'goalsConceded', 'id',
];

function whenCells({ start, end, timeTbd, timeZone }, team) {
  if (timeTbd) return { date: dayOf(start, timeZone), time: t('undecided') };
  const [[date, time], [endDate, endTime]] = [start, end].map((instant) => [
    dayOf(instant, team.timeZone),
    timeOf(instant, team.timeZone),
  ]);
  return { date, time, endDate, endTime };
}

function scoreCells(game, team) {
  if (game?.state !== 'final') return {};
  const { home, away } = game.score;
  return game.homeTeamId === team.id
    ? { goalsFor: home, goalsConceded: away }
    : { goalsFor: away, goalsConceded: home };
}

/** Every event on the team's calendar, on its own wall clock. */
export async function scheduleTable({ db }, team) {
  const stored = await readQuery(db.collection('events').where('teamId', '==', team.id));
  const events = stored.filter(({ hidden }) => !hidden);
  const games = keyBy(
    await readByIds(db.collection('games'), compact(events.map(({ gameId }) => gameId))),
    ({ id }) => id,
  );
  const rows = sortBy(events, ['start']).map((event) => ({
    ...event,
    ...whenCells(event, team),
    ...scoreCells(games[event.gameId], team),
    type: t(`type.${event.type}`),
    side: hasGame(event) ? t(event.isHome ? 'home' : 'away') : null,
    status: t(`status.${event.status}`),
  }));
  return { columns: COLUMNS, rows };
}
