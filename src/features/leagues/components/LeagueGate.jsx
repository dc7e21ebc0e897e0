import { QueryScreen } from '@shared/components';
import { useLeague, useOrganizes, useSeasonStandings } from '../services/leagueQueries.js';

/** Draws the screen `children(league)` once the league has loaded. */
export function LeagueGate({ leagueId, title, forOrganizers = false, children }) {
  const isAllowed = useOrganizes(leagueId) || !forOrganizers;
  return (
    <QueryScreen title={title} query={useLeague(leagueId)} isAllowed={isAllowed}>
      {children}
    </QueryScreen>
  );
}

/** The same for `children({ league, season, standings })`. */
export function SeasonGate({ seasonId, children, ...gate }) {
  const query = useSeasonStandings(seasonId);
  const isOfLeague = !query.data || query.data[0]?.leagueId === gate.leagueId;
  return (
    <LeagueGate {...gate}>
      {(league) => (
        <QueryScreen title={gate.title} query={query} isAllowed={isOfLeague}>
          {([season, standings]) => children({ league, season, standings })}
        </QueryScreen>
      )}
    </LeagueGate>
  );
}
