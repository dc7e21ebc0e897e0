import { formatSeconds, formatStat, SIDES } from '@rinkday/domain';
import { range } from 'es-toolkit/math';
import { i18n } from '@shared/libs/i18n.js';
import { idsOnTeam, playerLabel, playersOf } from './players.js';
import { briefName, periodMark } from './wording.js';

// The Match Page and the scoresheet draw the same tables: `{ title, columns, rows: [{ id, label, cells }] }`.

const t = i18n.getFixedT(null, 'games');

const columnsNamed = (...names) => names.map((name) => t(`column.${name}`));

export function periodTable(
  { summary: { rules, periods, shootout, score, state }, benches },
  nameOf = briefName,
) {
  const shown = range(Math.max(periods.length, state === 'final' ? 0 : rules.periodSeconds.length));
  return {
    title: '',
    columns: [
      ...shown.map((index) => periodMark(rules, index + 1)),
      ...columnsNamed(...(shootout ? ['shootout'] : []), 'total'),
    ],
    rows: SIDES.map((side) => ({
      id: side,
      label: nameOf(benches[side].team),
      cells: [
        ...shown.map((index) => periods[index]?.[side] ?? '–'),
        ...(shootout ? [shootout.score[side]] : []),
        score[side],
      ],
    })),
  };
}

export function teamTable({ summary: { shots, powerPlays, penalties }, benches }, nameOf = briefName) {
  const minutesOf = (side) =>
    penalties.reduce((sum, penalty) => sum + (penalty.side === side ? penalty.minutes : 0), 0);
  return {
    title: '',
    columns: columnsNamed('teamShots', 'powerPlays', 'pim'),
    rows: SIDES.map((side) => ({
      id: side,
      label: nameOf(benches[side].team),
      cells: [shots[side], `${powerPlays[side].goals}/${powerPlays[side].chances}`, minutesOf(side)],
    })),
  };
}

/** The `counted` summary beside the `other` one, which a sheet that was set aside would give. */
export const sheetsTable = (summaries) => ({
  title: '',
  columns: columnsNamed('score', 'teamShots'),
  rows: Object.entries(summaries).map(([id, { score, shots }]) => ({
    id,
    label: t(`sheets.${id}`),
    cells: [score, shots].map(({ home, away }) => `${home}–${away}`),
  })),
});

const rowsOf = (players, cellsOf) =>
  players.map((player) => ({ id: player.id, label: playerLabel(player), cells: cellsOf(player) }));

/** A goalie is among the skaters only with a point or a penalty to show. */
export function skaterTable({ players, goalies }, bench) {
  const isListed = ({ id, isGoalie }) =>
    !(isGoalie || goalies[id]) || players[id].assists + players[id].pim + players[id].shots > 0;
  return {
    title: t('column.skaters'),
    columns: columnsNamed('goals', 'assists', 'points', 'shots', 'pim'),
    rows: rowsOf(playersOf(bench, idsOnTeam(players, bench)).filter(isListed), ({ id }) => {
      const { goals, assists, shots, pim } = players[id];
      return [goals, assists, goals + assists, shots, pim];
    }),
  };
}

export const goalieTable = ({ goalies }, bench) => ({
  title: t('column.goalies'),
  columns: columnsNamed('shotsAgainst', 'goalsAgainst', 'savePercentage', 'time'),
  rows: rowsOf(playersOf(bench, idsOnTeam(goalies, bench)), ({ id }) => {
    const line = goalies[id];
    return [
      line.shotsAgainst,
      line.goalsAgainst,
      formatStat('savePercentage', line),
      formatSeconds(line.seconds),
    ];
  }),
});
