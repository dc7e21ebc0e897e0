import { organizesLeague } from '@rinkday/domain';
import { requireThat } from '../core/index.js';

export const requireOrganizer = ({ access }, leagueId) => requireThat(organizesLeague(access, leagueId));

export const hasBegun = ({ schedule, liveGameIds }, { gameId }) =>
  Boolean(schedule.results[gameId]) || liveGameIds.includes(gameId);
