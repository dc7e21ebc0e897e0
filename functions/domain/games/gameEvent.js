import { z } from 'zod';
import { idField, problem, wholeNumberField } from '../common/index.js';
import { gameRulesSchema } from './gameRules.js';
import { PENALTY_TYPES, SEVERITIES } from './penaltyCatalog.js';

/** The server keeps a game's events in one document, which this many always fit. */
export const GAME_EVENT_LIMIT = 1500;
export const DRESSED_LIMIT = 60;

export const STRENGTHS = ['even', 'powerPlay', 'shorthanded'];
export const DECIDED_IN = ['regulation', 'OT', 'SO'];

/** The id of a player who is only a number. With no `jersey`, it is the goalie whom nobody has named. */
export const numberedPlayerId = (side, jersey = '') => `${side}#${jersey}`;

export const isSpotId = (playerId) => !playerId.includes('#');

export const jerseyOfPlayerId = (playerId) =>
  /#\d+$/.test(playerId) ? Number(playerId.split('#')[1]) : null;

const orNull = (field) => field.nullable().default(null);
const playerIdField = z.union([idField.max(64), z.string().regex(/^(home|away)#\d{0,2}$/)]);
const playerId = orNull(playerIdField);
const teamId = z.string().max(200);
const moment = { period: z.int().min(1).max(20), clock: z.string().regex(/^\d{1,2}:[0-5]\d$/) };
const penaltyShot = z.boolean().default(false);

const resultFields = {
  home: wholeNumberField(0, 99),
  away: wholeNumberField(0, 99),
  decidedIn: z.enum(DECIDED_IN).default('regulation'),
  forfeit: z.boolean().default(false),
};

/** A final score with no plays behind it. */
export const gameResultSchema = z
  .object(resultFields)
  .refine(({ home, away, decidedIn }) => decidedIn === 'regulation' || Math.abs(home - away) === 1, {
    error: problem('games:problem.oneGoalMargin'),
    path: ['decidedIn'],
  })
  .refine(({ home, away, forfeit }) => !forfeit || home !== away, {
    error: problem('games:problem.needsWinner'),
    path: ['away'],
  });

const FIELDS_BY_KIND = {
  takeOver: { fromSheetId: idField, fromSeq: z.int().min(0) },
  gameStart: { rules: orNull(gameRulesSchema) },
  dressed: { teamId, playerIds: z.array(playerIdField).max(DRESSED_LIMIT) },
  clock: { ...moment, runningSince: orNull(z.iso.datetime()) },
  shot: { ...moment, teamId, playerId, penaltyShot },
  goal: {
    ...moment,
    teamId,
    playerId,
    assist1Id: playerId,
    assist2Id: playerId,
    penaltyShot,
    // Both are worked out, unless the scorer says otherwise.
    strength: orNull(z.enum(STRENGTHS)),
    emptyNet: orNull(z.boolean()),
  },
  penalty: {
    ...moment,
    teamId,
    playerId,
    // A type from a newer catalog is still a penalty.
    penaltyTypeCode: orNull(z.enum(PENALTY_TYPES.map(({ code }) => code))).catch(null),
    severity: orNull(z.enum(SEVERITIES)),
    minutes: orNull(z.int().min(0).max(60)),
  },
  goalieChange: { ...moment, teamId, playerId },
  periodEnd: moment,
  shootoutStart: moment,
  shootoutAttempt: { teamId, playerId, scored: z.boolean() },
  gameEnd: moment,
  // `teamId` is the team that the scorer saw at home.
  result: { ...resultFields, teamId: orNull(idField) },
  undo: { targetId: idField },
};

const placeSchema = z.object({
  clientId: idField,
  sheetId: idField,
  seq: z.int().min(0),
  recorderId: orNull(idField),
});

/** An event that `replaces` another is its correction. */
const eventSchema = z.discriminatedUnion(
  'kind',
  Object.entries(FIELDS_BY_KIND).map(([kind, fields]) =>
    placeSchema.extend({ kind: z.literal(kind), replaces: orNull(idField), ...fields }),
  ),
);

// What cannot be read still holds its place on its sheet, and counts for nothing.
const anyEventSchema = z
  .union([eventSchema, placeSchema.transform((place) => ({ ...place, kind: 'unreadable' }))])
  .nullable()
  .catch(null);

const alreadyRead = new WeakMap();

/** The event with its defaults, or null for what is no event at all. Events never change, so each is read once. */
export function readGameEvent(event) {
  if (Object(event) !== event) return null;
  if (!alreadyRead.has(event)) alreadyRead.set(event, anyEventSchema.parse(event));
  return alreadyRead.get(event);
}
