import { uniq } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import {
  dayField,
  idField,
  lineField,
  optionalField,
  problem,
  shiftDay,
  timeField,
  wholeNumberField,
} from '../common/index.js';
import { gameRulesSchema, withoutTies } from '../games/index.js';
import { SERIES_LENGTHS } from './bracket.js';
import { groupsOfStage } from './draftStage.js';
import { findOverlappingSlot } from './iceTime.js';
import { LEAGUE_TEAM_LIMIT } from './league.js';
import { iceSlotSchema } from './scheduleInput.js';
import { TIE_BREAKS } from './standings.js';
import { POINT_SYSTEMS, systemHasTies } from './teamRecord.js';

const SEASON_GAME_LIMIT = 1000;
export const STAGE_LIMIT = 4;
export const STAGE_TYPES = ['regular', 'groups', 'playoffs'];
const LONGEST_WINDOW_YEARS = 2;

/** `teamCount` is how many go on from the stage before; with null, all do. */
const stageSchema = z.object({
  type: z.enum(STAGE_TYPES),
  teamCount: optionalField(wholeNumberField(2, LEAGUE_TEAM_LIMIT)),
  rounds: wholeNumberField(1, 20).default(1),
  groupCount: wholeNumberField(2, 16).default(2),
  bestOf: z.literal(SERIES_LENGTHS).default(3),
});

const openToAll = (stages) =>
  stages.map((stage, index) => (index === 0 ? { ...stage, teamCount: null } : stage));

function gamesInStage(stage, teamCount) {
  if (stage.type === 'playoffs') return (teamCount - 1) * stage.bestOf;
  return (
    sumBy(groupsOfStage(stage, range(teamCount)), ({ length }) => (length * (length - 1)) / 2) * stage.rounds
  );
}

function checkStages({ stages, teamIds }, refuse) {
  let teamCount = teamIds.length;
  let games = 0;
  stages.forEach((stage, index) => {
    const at = (field) => ['stages', index, field];
    if (stage.type === 'playoffs' && index < stages.length - 1) refuse(at('type'), 'playoffsNotLast');
    if (stage.teamCount > teamCount) refuse(at('teamCount'), 'tooFewTeams', { count: teamCount });
    teamCount = Math.min(stage.teamCount ?? teamCount, teamCount);
    if (stage.type === 'groups' && teamCount < 2 * stage.groupCount)
      refuse(at('groupCount'), 'tooManyGroups');
    games += gamesInStage(stage, teamCount);
  });
  if (games > SEASON_GAME_LIMIT) refuse(['stages'], 'tooManyGames', { games, limit: SEASON_GAME_LIMIT });
}

function checkIce({ firstDay, lastDay, slots, gameMinutes }, refuse) {
  const years = LONGEST_WINDOW_YEARS;
  if (lastDay < firstDay) refuse(['lastDay'], 'endsBeforeStart');
  if (lastDay > shiftDay(firstDay, { years })) refuse(['lastDay'], 'windowTooLong', { years });
  const overlapping = findOverlappingSlot(slots, gameMinutes);
  if (overlapping) refuse(['slots'], 'slotsOverlap', { ...overlapping, gameMinutes });
}

export const seasonSchema = z
  .object({
    seasonId: idField,
    leagueId: idField,
    name: lineField(40),
    teamIds: z
      .array(idField)
      .max(LEAGUE_TEAM_LIMIT, { abort: true })
      .overwrite((teamIds) => uniq(teamIds))
      .min(2),
    stages: z.array(stageSchema).min(1).max(STAGE_LIMIT, { abort: true }).overwrite(openToAll),
    firstDay: dayField,
    lastDay: dayField,
    slots: z.array(iceSlotSchema).min(1, problem('leagues:problem.noSlots')).max(200, { abort: true }),
    pointSystem: z.enum(Object.keys(POINT_SYSTEMS)),
    tieBreak: z.enum(Object.keys(TIE_BREAKS)),
    rules: gameRulesSchema,
    blackoutDays: z.array(dayField).max(200),
    gameMinutes: wholeNumberField(15, 240),
    lateFrom: timeField,
    allowTwiceADay: z.boolean(),
  })
  .superRefine((season, context) => {
    // The sums below hold only for fields that are within their limits.
    if (context.issues.length > 0) return;
    const refuse = (path, reason, params) =>
      context.addIssue({ code: 'custom', path, message: problem(`leagues:problem.${reason}`, params) });
    checkStages(season, refuse);
    checkIce(season, refuse);
  });

/** The first field of `edited` that changes what published games rest on, if any. */
export function findLockedChange(season, edited) {
  if (season.publishedStages === 0) return undefined;
  const lockedOf = ({ teamIds, pointSystem, rules, gameMinutes, stages }) => ({
    teamIds,
    pointSystem,
    rules,
    gameMinutes,
    stages: stages.slice(0, season.publishedStages),
  });
  const [before, after] = [season, edited].map(lockedOf);
  return Object.keys(before).find((field) => !isEqual(before[field], after[field]));
}

export const rulesOfStage = ({ rules, pointSystem }, { type }) =>
  type !== 'playoffs' && systemHasTies(pointSystem) ? rules : withoutTies(rules);

/** The stage whose games can be drafted now, if any. */
export const stageToPlan = (season, { stages }) =>
  season.state !== 'finished' && (stages.at(-1)?.isComplete ?? true)
    ? season.stages[stages.length]
    : undefined;
