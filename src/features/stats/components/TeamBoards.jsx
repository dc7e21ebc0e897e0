import {
  addStatLines,
  leaderboardRows,
  linesInSeason,
  playingPosition,
  POSITIONS,
  seasonsOf,
} from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipFilter, QueryView } from '@shared/components';
import { useSeasonTotals } from '../services/statQueries.js';
import { BoardHeader } from './BoardHeader.jsx';
import { Leaderboard, NoLeaders } from './Leaderboard.jsx';
import { RecordCard } from './RecordCard.jsx';
import { ResultList, SeasonList } from './ResultLists.jsx';
import { SeasonPicker } from './SeasonPicker.jsx';

const BOARDS = ['players', 'goalies'];

/** A team's record, leaderboards and results, for one season or for all time. */
export function TeamBoards({ team, roster, allTime, liveLines }) {
  const { t } = useTranslation('stats');
  const [{ key, isCareer }, setSpan] = useState({ key: null, isCareer: false });
  const [chosenView, setView] = useState('players');
  const [position, setPosition] = useState('all');

  const seasons = seasonsOf(allTime);
  const season = allTime.seasons[key] ?? seasons[0];
  const seasonQuery = useSeasonTotals(team.id, season.key);
  const seasonLines = linesInSeason(liveLines, season.key);
  const query = isCareer
    ? { data: allTime }
    : { ...seasonQuery, data: seasonQuery.data && addStatLines(seasonQuery.data, seasonLines) };
  const totals = query.data;

  const history = isCareer ? 'seasons' : 'results';
  const view = BOARDS.includes(chosenView) ? chosenView : history;
  const hasFilter = isCareer && view === 'players';
  const chooseSeason = (chosen) => setSpan({ key: chosen.key, isCareer: false });

  const header = (
    <BoardHeader
      views={[...BOARDS, history]}
      view={view}
      onViewChange={setView}
      liveLines={isCareer ? liveLines : seasonLines}
      filter={
        hasFilter && (
          <ChipFilter
            label={t('filter.label')}
            options={['all', ...POSITIONS].map((value) => ({ value, label: t(`filter.${value}`) }))}
            value={position}
            onChange={setPosition}
          />
        )
      }
    >
      <SeasonPicker
        seasons={seasons}
        season={season}
        isCareer={isCareer}
        onSeason={chooseSeason}
        onCareer={() => setSpan({ key, isCareer: true })}
      />
      <RecordCard team={team} season={isCareer ? null : season} record={(totals ?? season).record} />
    </BoardHeader>
  );

  if (view === 'seasons') return <SeasonList header={header} seasons={seasons} onChoose={chooseSeason} />;
  if (view === 'results') return <ResultList header={header} query={query} />;

  const everyone = totals ? leaderboardRows([{ ...totals, teamId: team.id }], view) : [];
  const plays = ({ id }) => id in roster.byId && playingPosition(roster.byId[id]) === position;
  return (
    <Leaderboard
      board={view}
      rows={hasFilter && position !== 'all' ? everyone.filter(plays) : everyone}
      header={header}
      empty={
        <QueryView query={query}>
          {() => <NoLeaders reason={everyone.length > 0 ? 'position' : view} />}
        </QueryView>
      }
    />
  );
}
