import { FORMAT_VERSION } from '../common/index.js';
import { can, isMember } from '../teams/index.js';
import { DEFAULT_GAME_RULES } from './gameRules.js';

/** The team id of an opponent that is just a name. No real team can have it, since `idField` refuses it. */
export const NAMED_OPPONENT_ID = '_opponent';

export const SIDES = ['home', 'away'];

export const otherSide = (side) => (side === 'home' ? 'away' : 'home');

export const teamIdOn = (game, side) => game[`${side}TeamId`];

export const sideOf = (game, teamId) => SIDES.find((side) => teamIdOn(game, side) === teamId) ?? null;

export const forBothSides = (valueOf) => ({ home: valueOf('home'), away: valueOf('away') });

/** The part of a game that scoring writes, as it is before the first face-off. */
export const UNPLAYED = {
  state: 'scheduled',
  score: null,
  decidedIn: null,
  forfeit: false,
  period: null,
  periodScores: [],
  shotsHome: 0,
  shotsAway: 0,
  powerPlays: forBothSides(() => ({ goals: 0, chances: 0 })),
};

/** A `games` document. `fields` has at least homeTeamId, awayTeamId, start and timeZone. */
export const newGame = (fields) => ({
  format: FORMAT_VERSION,
  teamIds: [fields.homeTeamId, fields.awayTeamId].filter((teamId) => teamId !== NAMED_OPPONENT_ID),
  opponentName: null,
  timeTbd: false,
  rink: null,
  leagueId: null,
  seasonId: null,
  seriesId: null,
  rules: DEFAULT_GAME_RULES,
  externalSpotIds: [],
  scorekeeperIds: [],
  locked: false,
  // Set along with the statistics that include this game.
  counted: false,
  ...UNPLAYED,
  ...fields,
});

/** A friendly may always end level, since the ice time can run out. */
export const gameNeedsWinner = (game) => Boolean(game.leagueId) && !game.rules.tiesAllowed;

export const organizesGame = (access, game) => access.organizerOf.includes(game.leagueId);

/** Whether the account is one of the game's scorers. The security rules say the same. */
export const isScorer = (access, userId, game) =>
  organizesGame(access, game) ||
  game.teamIds.some(
    (teamId) =>
      can(access, teamId, 'scoreGames') || (game.scorekeeperIds.includes(userId) && isMember(access, teamId)),
  );

export const coachedTeamIds = (access, game) =>
  game.teamIds.filter((teamId) => can(access, teamId, 'scoreGames'));

/** A league's games have their season's settings. */
export const setsGameRules = (access, game) => !game.leagueId && coachedTeamIds(access, game).length > 0;

export const isOpenForScoring = (game) => !game.locked && game.state !== 'cancelled';

/** Between rival sheets the organizer chooses; in a friendly, the home team's coaches. */
export const choosesSheet = (access, game) =>
  game.leagueId ? organizesGame(access, game) : can(access, game.teamIds[0], 'scoreGames');
