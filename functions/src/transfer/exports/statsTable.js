import {
  byJersey,
  formatStat,
  isHockeyYear,
  isRateStat,
  seasonsOf,
  STAT_COLUMNS,
  statValue,
} from '@rinkday/domain';
import { compact, keyBy, union } from 'es-toolkit';
import { readDoc, readQuery } from '../../core/index.js';
import { decimal } from './csvFile.js';
import { readPlayerCells } from './readPlayerCells.js';
import { t } from './texts.js';

// A goalie's line shares the row with what they did as a player.
const inNet = (column) => (column === 'games' ? 'gamesInNet' : column);

const COLUMNS = [
  'season',
  'competition',
  'name',
  'jersey',
  ...STAT_COLUMNS.players,
  ...STAT_COLUMNS.goalies.map(inNet),
];

function statCell(column, line) {
  const value = line ? statValue(column, line) : null;
  return value !== null && isRateStat(column)
    ? decimal(formatStat(column, line).replace(/^\./, '0.'))
    : value;
}

const competitionOf = (season) =>
  isHockeyYear(season)
    ? t('allGames')
    : compact([season.leagueName, season.playoffs && t('stage.playoffs')]).join(', ');

/** A row for each player in each season, the latest first, and then their totals with the team. */
export async function statsTable(context, team) {
  const { db } = context;
  const [teamTotals, seasonTotals, playerCells] = await Promise.all([
    readDoc(db.doc(`teamTotals/${team.id}`)),
    readQuery(db.collection('seasonTotals').where('teamId', '==', team.id)),
    readPlayerCells(context, team),
  ]);
  if (!teamTotals) return { columns: COLUMNS, rows: [] };

  const rowsOf = ({ players, goalies }, labels) =>
    union(Object.keys(players), Object.keys(goalies))
      .map((spotId) => ({
        ...labels,
        ...playerCells(spotId),
        ...Object.fromEntries([
          ...STAT_COLUMNS.players.map((column) => [column, statCell(column, players[spotId])]),
          ...STAT_COLUMNS.goalies.map((column) => [inNet(column), statCell(column, goalies[spotId])]),
        ]),
      }))
      .sort(byJersey);
  const totalsByKey = keyBy(seasonTotals, ({ key }) => key);
  const bySeason = seasonsOf(teamTotals).flatMap((season) =>
    rowsOf(totalsByKey[season.key], { season: season.name, competition: competitionOf(season) }),
  );
  return {
    columns: COLUMNS,
    rows: [...bySeason, ...rowsOf(teamTotals, { season: t('allSeasons'), competition: t('allGames') })],
  };
}
