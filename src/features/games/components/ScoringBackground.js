import { isOpenForScoring, isScorer } from '@rinkday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useRoster, useTeam } from '@features/teams';
import { useLiveQuery } from '@shared/data';
import { useNow } from '@shared/hooks';
import { useSession } from '@shared/session';
import { useExpectedPlayers } from '../hooks/useExpectedPlayers.js';
import { useScoringSync } from '../hooks/useScoringSync.js';
import { gameKeys } from '../services/gameKeys.js';
import { logQuery, useGame, useWeekGames } from '../services/gameQueries.js';

/** A listener's dates are fixed when it starts, and the app may stay open for days. */
function useWeekMovesDaily() {
  const client = useQueryClient();
  const today = useNow().slice(0, 10);
  const startedOn = useRef(today);
  useEffect(() => {
    if (today !== startedOn.current) client.invalidateQueries({ queryKey: gameKeys.weeks });
  }, [client, today]);
}

// Whatever a live query reads is saved on the phone, so reading is all that these two do.

function KeptTeam({ gameId, teamId }) {
  useTeam(teamId);
  useExpectedPlayers(gameId, { teamId, roster: useRoster(teamId).data });
  return null;
}

function KeptGame({ game: { id, teamIds } }) {
  useGame(id);
  useLiveQuery(logQuery(id));
  return teamIds.map((teamId) => <KeptTeam key={teamId} gameId={id} teamId={teamId} />);
}

/** A league can have too many games to listen to, so each is read once and makes way for the next. */
function KeptInTurn({ games }) {
  const [keptIds, setKeptIds] = useState([]);
  const { id, homeTeamId, awayTeamId } = games.find((game) => !keptIds.includes(game.id)) ?? {};
  const queries = [
    useGame(id),
    useTeam(homeTeamId),
    useTeam(awayTeamId),
    useRoster(homeTeamId),
    useRoster(awayTeamId),
  ];
  if (id && queries.filter(({ isFetching }) => isFetching).length === 0) setKeptIds([...keptIds, id]);
  return null;
}

/** Sends queued scoring, and keeps on the phone all that it takes to score the coming week's games with no signal. */
export function ScoringBackground() {
  const { uid, access } = useSession();
  useScoringSync();
  useWeekMovesDaily();
  const isToScore = (game) => game.state !== 'final' && isOpenForScoring(game) && isScorer(access, uid, game);
  const [own, organized] = useWeekGames().map((games) => games.filter(isToScore));
  return (
    <>
      {own.map((game) => (
        <KeptGame key={game.id} game={game} />
      ))}
      <KeptInTurn games={organized} />
    </>
  );
}
