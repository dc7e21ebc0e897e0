import { DEFAULT_STAT_COLUMN, rankLeaderboard } from '@rinkday/domain';
import { mapValues } from 'es-toolkit/object';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate, LongList } from '@shared/components';
import { useColumnPage } from '../hooks/useColumnPage.js';
import { LeaderboardRow } from './LeaderboardRow.jsx';
import { StatHeadings, StatLegend } from './StatTable.jsx';

const HEADINGS = { id: 'headings' };
const FIRST_SORTS = mapValues(DEFAULT_STAT_COLUMN, (column) => ({ column }));

/** `reason` is a board that has no lines, or 'position'. */
export function NoLeaders({ reason }) {
  const { t } = useTranslation('stats');
  return <BlankSlate icon="podium" title={t(`empty.${reason}Title`)} text={t(`empty.${reason}Text`)} />;
}

/** The sortable table of a `board`, 'players' or 'goalies', as a list that scrolls with its `header`. */
export function Leaderboard({ board, rows, showsTeams = false, header, empty }) {
  const { t } = useTranslation('stats');
  const page = useColumnPage(board);
  const [sorts, setSorts] = useState(FIRST_SORTS);
  const sort = sorts[board];
  const ranked = useMemo(() => rankLeaderboard(rows, sort), [rows, sort]);
  const hasRows = ranked.length > 0;

  const renderRow = (row) =>
    row === HEADINGS ? (
      <StatHeadings page={page} sort={sort} onSort={(next) => setSorts({ ...sorts, [board]: next })} />
    ) : (
      <LeaderboardRow row={row} showsTeam={showsTeams} columns={page.columns} stressed={sort.column} />
    );

  return (
    <LongList
      data={hasRows ? [HEADINGS, ...ranked] : []}
      renderRow={renderRow}
      // By place, so that sorting changes what the rows say and a screen reader meets them in order.
      keyExtractor={(_, place) => String(place)}
      getItemType={(row) => (row === HEADINGS ? 'headings' : 'row')}
      header={header}
      ListEmptyComponent={rows.length === 0 ? empty : null}
      ListFooterComponent={
        hasRows ? (
          <StatLegend columns={page.columns} note={ranked.at(-1).rank === null && t('table.unranked')} />
        ) : null
      }
    />
  );
}
