import { organizesLeague } from '@rinkday/domain';
import { requireThat } from '../core/index.js';

export const requireOrganizer = ({ access }, leagueId) => requireThat(organizesLeague(access, leagueId));
