import {
  dayOf,
  draftStage,
  findIceClash,
  generateSchema,
  Refusal,
  seedStage,
  stageRefSchema,
} from '@rinkday/domain';
import { isEqual, omit, partition } from 'es-toolkit';
import { updateCurrentSeason } from './currentSeason.js';
import { hasBegun } from './guards.js';
import { notifyOfSeason } from './notifyOfLeague.js';
import { readOtherIce } from './otherIce.js';
import { manageSeason, readTablesBefore } from './reviseSeason.js';

async function seedNextStage(context, { season, schedule: { stages, ended } }, stageIndex, order) {
  if (ended || stageIndex !== stages.length || !season.stages[stageIndex])
    throw new Refusal('leagues:refusal.noStageToDraft');
  if (stageIndex > 0 && !stages.at(-1).isComplete) throw new Refusal('leagues:refusal.stageNotOver');
  return seedStage(season, stageIndex, await readTablesBefore(context, season, stageIndex), order);
}

async function publishDraft(context, stageIndex, { season, schedule }, batch) {
  const { draft, stages, fixtures } = schedule;
  if (stageIndex < stages.length) return null;
  if (!draft) throw new Refusal('leagues:refusal.draftStale');
  const [seeds, otherIce] = await Promise.all([
    seedNextStage(context, { season, schedule }, stageIndex, draft.order),
    readOtherIce(context, season),
  ]);
  if (
    !isEqual(seeds, draft.seeds) ||
    draft.fixtures.some((fixture) => findIceClash(fixture, otherIce, season))
  )
    throw new Refusal('leagues:refusal.draftStale');

  await updateCurrentSeason(context, batch, season, { isPublished: true });
  const stage = { seeds, order: draft.order, publishedAt: context.now };
  return {
    schedule: { draft: null, stages: [...stages, stage], fixtures: [...fixtures, ...draft.fixtures] },
  };
}

async function returnToDraft(context, stageIndex, current, batch) {
  const { stages, fixtures, ended } = current.schedule;
  const [own, earlier] = partition(fixtures, (fixture) => fixture.stageIndex === stageIndex);
  if (ended || stageIndex < stages.length - 1 || own.some((fixture) => hasBegun(current, fixture)))
    throw new Refusal('leagues:refusal.stageBegun');

  if (stageIndex === 0) await updateCurrentSeason(context, batch, current.season, { isPublished: false });
  const { seeds, order = seeds } = stages[stageIndex];
  const draft = { stageIndex, seeds, order, fixtures: own.map((fixture) => omit(fixture, ['gameId'])) };
  return { schedule: { draft, stages: stages.slice(0, -1), fixtures: earlier } };
}

export const stageActions = {
  generate: {
    schema: generateSchema,
    async run(context, { seasonId, stageIndex, fromDay, order }) {
      await manageSeason(context, seasonId, async ({ season, schedule }) => {
        if (fromDay < season.firstDay)
          throw new Refusal('leagues:refusal.beforeWindow', { field: 'fromDay' });
        const seeds = await seedNextStage(context, { season, schedule }, stageIndex, order);
        const fixtures = draftStage(season, stageIndex, seeds, {
          fromDay,
          // An earlier day is asked for on purpose, to enter games that have been played.
          notBefore: fromDay === dayOf(context.now, season.timeZone) ? context.now : '',
          earlier: schedule.fixtures.filter(({ cancelled }) => !cancelled),
          bookedElsewhere: await readOtherIce(context, season),
        });
        return { schedule: { draft: { stageIndex, seeds, order, fixtures } } };
      });
    },
  },

  publish: {
    schema: stageRefSchema,
    async run(context, { seasonId, stageIndex }) {
      const publishing = (current, batch) => publishDraft(context, stageIndex, current, batch);
      const after = await manageSeason(context, seasonId, publishing, { quietly: true });
      const { seeds, publishedAt, bracket } = after.schedule.stages[stageIndex];
      await notifyOfSeason(context, after, {
        kind: bracket ? 'playoffsPublished' : 'schedulePublished',
        key: [stageIndex, publishedAt],
        teamIds: seeds,
        tab: bracket ? 'standings' : 'games',
      });
    },
  },

  /** Makes the latest stage a draft again, as long as none of its games has begun. */
  unpublish: {
    schema: stageRefSchema,
    async run(context, { seasonId, stageIndex }) {
      let stage;
      function takingBack(current, batch) {
        stage = current.schedule.stages[stageIndex];
        return stage && returnToDraft(context, stageIndex, current, batch);
      }
      const after = await manageSeason(context, seasonId, takingBack, { quietly: true });
      if (!stage) return;
      await notifyOfSeason(context, after, {
        kind: 'scheduleWithdrawn',
        key: [stageIndex, stage.publishedAt],
        teamIds: stage.seeds,
        link: `/leagues/${after.league.id}`,
        byMail: true,
      });
    },
  },
};
