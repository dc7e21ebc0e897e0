import { z } from 'zod';
import { idField, problem } from '../common/index.js';

/** The lowest and highest that each length may be, in seconds. */
export const RULE_LIMITS = {
  periodSeconds: [60, 3600],
  overtimeSeconds: [0, 1200],
  minorSeconds: [30, 300],
  majorSeconds: [60, 600],
  misconductSeconds: [60, 1200],
};
export const MOST_PERIODS = 4;

const lengthField = (name) => z.int().min(RULE_LIMITS[name][0]).max(RULE_LIMITS[name][1]);

/** A level game goes to overtime, then to the shootout. With neither a shootout nor ties, overtime repeats. */
export const gameRulesSchema = z
  .object({
    periodSeconds: z.array(lengthField('periodSeconds')).min(1).max(MOST_PERIODS),
    runningTime: z.boolean(),
    minorSeconds: lengthField('minorSeconds'),
    majorSeconds: lengthField('majorSeconds'),
    misconductSeconds: lengthField('misconductSeconds'),
    overtimeSeconds: lengthField('overtimeSeconds'),
    overtimeSkaters: z.int().min(3).max(5),
    shootoutRounds: z.int().min(0).max(5),
    tiesAllowed: z.boolean(),
    shorthandedGoalEndsMinor: z.boolean(),
  })
  .refine(
    (rules) => !rules.tiesAllowed || rules.shootoutRounds === 0,
    problem('games:problem.tieAndShootout'),
  )
  .refine(
    (rules) => rules.tiesAllowed || rules.overtimeSeconds > 0 || rules.shootoutRounds > 0,
    problem('games:problem.noDecider'),
  );

export const gameSettingsSchema = z.object({ gameId: idField, rules: gameRulesSchema });

const STANDARD = {
  periodSeconds: [1200, 1200, 1200],
  runningTime: false,
  minorSeconds: 120,
  majorSeconds: 300,
  misconductSeconds: 600,
  overtimeSeconds: 300,
  overtimeSkaters: 3,
  shootoutRounds: 3,
  tiesAllowed: false,
  shorthandedGoalEndsMinor: false,
};
const TIES_STAND = { overtimeSeconds: 0, shootoutRounds: 0, tiesAllowed: true };

export const GAME_PRESETS = {
  standard: STANDARD,
  beerLeague: { ...STANDARD, ...TIES_STAND, periodSeconds: [900, 900, 900] },
  runningTime: {
    ...STANDARD,
    ...TIES_STAND,
    periodSeconds: [1500, 1500],
    runningTime: true,
    minorSeconds: 180,
    majorSeconds: 450,
  },
  youth: {
    ...STANDARD,
    ...TIES_STAND,
    periodSeconds: [720, 720, 720],
    minorSeconds: 90,
    majorSeconds: 240,
    misconductSeconds: 480,
  },
  playoff: { ...STANDARD, overtimeSeconds: 1200, overtimeSkaters: 5, shootoutRounds: 0 },
};

export const DEFAULT_GAME_RULES = GAME_PRESETS.standard;

/** The same rules for a game that needs a winner: a shootout takes the place of a tie. */
export const withoutTies = (rules) =>
  rules.tiesAllowed ? { ...rules, tiesAllowed: false, shootoutRounds: STANDARD.shootoutRounds } : rules;
