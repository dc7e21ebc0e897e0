import { leaderboardRows, leagueSeasonKey, linesInSeason, totalsByTeam } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipFilter, QueryView } from '@shared/components';
import { useSeasonLiveLines } from '../hooks/useLiveLines.js';
import { useLeagueTotals } from '../services/statQueries.js';
import { BoardHeader } from './BoardHeader.jsx';
import { Leaderboard, NoLeaders } from './Leaderboard.jsx';

const STAGES = ['regular', 'playoffs'];

/** The players and goalies of a league's season. It scrolls by itself. */
export function Leaderboards({ leagueId, seasonId }) {
  const { t } = useTranslation('stats');
  const query = useLeagueTotals(leagueId, seasonId);
  const liveLines = useSeasonLiveLines(leagueId, seasonId);
  const [board, setBoard] = useState('players');
  const [chosenStage, setStage] = useState(null);

  function renderBoards(stored) {
    const totalsOf = (stage) => totalsByTeam(stored, liveLines, leagueSeasonKey(seasonId, stage));
    const played = STAGES.filter((stage) => totalsOf(stage).length > 0);
    const stage = played.find((one) => one === chosenStage) ?? played[0] ?? STAGES[0];
    const stageChoice = played.length > 1 && (
      <ChipFilter
        label={t('season.label')}
        options={played.map((value) => ({ value, label: t(`season.${value}`) }))}
        value={stage}
        onChange={setStage}
      />
    );
    return (
      <Leaderboard
        showsTeams
        board={board}
        rows={leaderboardRows(totalsOf(stage), board)}
        empty={<NoLeaders reason={board} />}
        header={
          <BoardHeader
            views={['players', 'goalies']}
            view={board}
            onViewChange={setBoard}
            filter={stageChoice}
            liveLines={linesInSeason(liveLines, leagueSeasonKey(seasonId, stage))}
          />
        }
      />
    );
  }

  return <QueryView query={query}>{renderBoards}</QueryView>;
}
