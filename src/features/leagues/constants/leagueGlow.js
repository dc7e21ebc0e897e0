import { TEAM_COLORS } from '@rinkday/domain';

/** A league has no colour of its own. */
export const LEAGUE_GLOW = [TEAM_COLORS.green];
