import { randomUUID } from 'node:crypto';
import {
  dayOf,
  draftStage,
  findIceClash,
  findLockedChange,
  FORMAT_VERSION,
  generateSchema,
  idField,
  playsInLeague,
  Refusal,
  seasonSchema,
  seedStage,
  stageRefSchema,
} from '@rinkday/domain';
import { isEqual, omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { readDoc, requireThat, wasCreated } from '../core/index.js';
import { requireOrganizer } from './guards.js';
import { notifyOfLeague } from './notifyOfLeague.js';
import { readOtherIce } from './otherIce.js';
import { manageSeason } from './reviseSeason.js';

const seasonRefSchema = z.object({ seasonId: idField });

const NO_PART_OF_A_DRAFT = ['name', 'pointSystem', 'tieBreak', 'rules'];

async function createSeason({ db, now }, seasonId, fields) {
  const { leagueId, teamIds } = fields;
  const league = await readDoc(db.doc(`leagues/${leagueId}`));
  requireTeamsOf(league, teamIds);
  const progress = { state: 'draft', publishedStages: 0, withdrawnIds: [], championId: null };
  const season = {
    ...fields,
    ...progress,
    format: FORMAT_VERSION,
    timeZone: league.timeZone,
    createdAt: now,
  };
  const empty = {
    draft: null,
    stages: [],
    fixtures: [],
    results: {},
    booked: {},
    voidedIds: [],
    ended: false,
    isBehind: false,
  };
  const batch = db.batch();
  batch.create(db.doc(`seasons/${seasonId}`), season);
  // The salt keeps anyone from taking the id of a game or an event before the league makes it.
  batch.create(db.doc(`schedules/${seasonId}`), { ...empty, leagueId, salt: randomUUID() });
  batch.create(db.doc(`standings/${seasonId}`), { leagueId, stages: [] });
  await wasCreated(batch.commit());
}

function requireTeamsOf(league, teamIds) {
  if (!teamIds.every((teamId) => playsInLeague(league, teamId)))
    throw new Refusal('leagues:refusal.notInLeague', { field: 'teamIds' });
}

function editSeason({ league, season }, fields) {
  requireThat(league.id === fields.leagueId);
  const field = findLockedChange(season, fields);
  if (field) throw new Refusal('leagues:refusal.locked', { field });
  const isDraft = season.state === 'draft';
  if (isDraft) requireTeamsOf(league, fields.teamIds);

  const edited = { ...fields, ...(isDraft && { timeZone: league.timeZone, withdrawnIds: [] }) };
  const basis = omit(edited, NO_PART_OF_A_DRAFT);
  return {
    season: edited,
    schedule: isEqual(basis, pick(season, Object.keys(basis))) ? {} : { draft: null },
  };
}

async function seedNextStage({ db }, { season, schedule: { stages, ended } }, stageIndex, order) {
  if (ended || stageIndex !== stages.length || !season.stages[stageIndex])
    throw new Refusal('leagues:refusal.noStageToDraft');
  if (stageIndex > 0 && !stages.at(-1).isComplete) throw new Refusal('leagues:refusal.stageNotOver');
  const standings = await readDoc(db.doc(`standings/${season.id}`));
  return seedStage(season, stageIndex, standings.stages[stageIndex - 1]?.tables, order);
}

async function publishDraft(context, stageIndex, { league, season, schedule }, batch) {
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

  batch.update(context.db.doc(`leagues/${league.id}`), { currentSeasonId: season.id });
  const stage = { seeds, publishedAt: context.now };
  return {
    schedule: { draft: null, stages: [...stages, stage], fixtures: [...fixtures, ...draft.fixtures] },
  };
}

export const seasonActions = {
  saveSeason: {
    schema: seasonSchema,
    async run(context, { seasonId, ...fields }) {
      requireOrganizer(context, fields.leagueId);
      if (await readDoc(context.db.doc(`seasons/${seasonId}`)))
        await manageSeason(context, seasonId, (current) => editSeason(current, fields));
      else await createSeason(context, seasonId, fields);
      await context.announce('leagueEdited', { leagueId: fields.leagueId });
      return { seasonId };
    },
  },

  deleteSeason: {
    schema: seasonRefSchema.extend({ leagueId: idField }),
    run: (context, { leagueId, seasonId }) =>
      context.db.runTransaction(async (transaction) => {
        requireOrganizer(context, leagueId);
        const refs = ['seasons', 'schedules', 'standings'].map((name) =>
          context.db.doc(`${name}/${seasonId}`),
        );
        const season = await readDoc(refs[0], transaction);
        if (!season) return;
        requireThat(season.leagueId === leagueId);
        if (season.state !== 'draft') throw new Refusal('leagues:refusal.seasonPublished');
        refs.forEach((ref) => transaction.delete(ref));
      }),
  },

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
      const { league, season, schedule } = await manageSeason(context, seasonId, publishing, {
        quietly: true,
      });
      const isPlayoffs = season.stages[stageIndex].type === 'playoffs';
      await notifyOfLeague(context, league, {
        kind: isPlayoffs ? 'playoffsPublished' : 'schedulePublished',
        key: [seasonId, stageIndex],
        words: { season: season.name },
        teamIds: schedule.stages[stageIndex].seeds.filter((teamId) => playsInLeague(league, teamId)),
        link: `/leagues/${league.id}?seasonId=${seasonId}&tab=${isPlayoffs ? 'standings' : 'games'}`,
      });
    },
  },

  /** For a season that stops short. One that is played to its end finishes by itself. */
  endSeason: {
    schema: seasonRefSchema.extend({ ended: z.boolean() }),
    async run(context, { seasonId, ended }) {
      await manageSeason(context, seasonId, ({ season }) => ({
        schedule: { ended: ended && season.state !== 'draft' },
      }));
    },
  },
};
