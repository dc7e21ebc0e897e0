import { randomUUID } from 'node:crypto';
import {
  findLockedChange,
  FORMAT_VERSION,
  idField,
  playsInLeague,
  Refusal,
  seasonSchema,
} from '@rinkday/domain';
import { isEqual, omit, pick } from 'es-toolkit';
import { z } from 'zod';
import { readDoc, requireThat, wasCreated } from '../core/index.js';
import { requireOrganizer } from './guards.js';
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

export const seasonActions = {
  saveSeason: {
    schema: seasonSchema,
    async run(context, { seasonId, ...fields }) {
      requireOrganizer(context, fields.leagueId);
      const stored = await readDoc(context.db.doc(`seasons/${seasonId}`));
      if (stored) await manageSeason(context, seasonId, (current) => editSeason(current, fields));
      else await createSeason(context, seasonId, fields);
      if (stored?.publishedStages > 0)
        await context.announce('leagueEdited', { leagueId: fields.leagueId, seasonId });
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
