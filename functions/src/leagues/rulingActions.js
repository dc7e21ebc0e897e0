import { earnedSeeds, idField, Refusal, reseedSchema, reseedStage, stageRefSchema } from '@rinkday/domain';
import { union } from 'es-toolkit';
import { z } from 'zod';
import { notifyOfSeason } from './notifyOfLeague.js';
import { manageSeason, readTablesBefore, scheduleAction } from './reviseSeason.js';

async function reseeded(context, { season, schedule, liveGameIds }, { stageIndex, order, voidCount }) {
  if (schedule.ended || stageIndex < schedule.stages.length - 1 || schedule.stages[stageIndex].isComplete)
    throw new Refusal('leagues:refusal.stageOver');
  if (liveGameIds.length > 0) throw new Refusal('leagues:refusal.gameIsLive');
  const tables = await readTablesBefore(context, season, stageIndex);
  const { voidCount: voided, ...changes } = reseedStage(season, schedule, tables, order);
  if (voided > voidCount) throw new Refusal('leagues:refusal.playedSince');
  return { schedule: changes };
}

/** What an organizer decides when a corrected result comes too late to take effect by itself. */
export const rulingActions = {
  ruleOnSeries: scheduleAction(
    z.object({ seasonId: idField, seriesId: idField, ruling: z.enum(['stands', 'reopened']) }),
    ({ schedule: { stages } }, { seriesId, ruling }) => {
      const rule = (series) => (series.id === seriesId && series.ruling ? { ...series, ruling } : series);
      return {
        stages: stages.map((stage) => ({ ...stage, bracket: stage.bracket && stage.bracket.map(rule) })),
      };
    },
  ),

  keepSeeds: scheduleAction(
    stageRefSchema,
    async ({ season, schedule: { stages } }, { stageIndex }, context) => {
      if (stages[stageIndex]?.seeding !== 'pending') return null;
      const tables = await readTablesBefore(context, season, stageIndex);
      const declinedSeeds = earnedSeeds(season, stageIndex, stages[stageIndex], tables);
      return { stages: stages.with(stageIndex, { ...stages[stageIndex], declinedSeeds }) };
    },
  ),

  reseed: {
    schema: reseedSchema,
    async run(context, { seasonId, ...input }) {
      let drawn;
      const after = await manageSeason(context, seasonId, (current) => {
        drawn = current.schedule.stages[input.stageIndex];
        return drawn?.seeding && reseeded(context, current, input);
      });
      if (!drawn?.seeding) return;
      const { seeds, bracket } = after.schedule.stages[input.stageIndex];
      await notifyOfSeason(context, after, {
        kind: bracket ? 'playoffsReseeded' : 'stageReseeded',
        key: [input.stageIndex, context.now, ...seeds],
        teamIds: union(drawn.seeds, seeds),
      });
    },
  },
};
