import {
  fixtureRefSchema,
  flipFixture,
  iceAt,
  idField,
  moveFixture,
  moveFixtureSchema,
  Refusal,
  replaceFixtures,
  requireFixture,
  swapFixtures,
} from '@rinkday/domain';
import { z } from 'zod';
import { requireFound } from '../core/index.js';
import { readOtherIce } from './otherIce.js';
import { manageSeason } from './reviseSeason.js';

/** An action that changes only the schedule: `change(current, input, context)` returns its new fields. */
const scheduleAction = (schema, change) => ({
  schema,
  async run(context, input) {
    await manageSeason(context, input.seasonId, async (current) => ({
      schedule: await change(current, input, context),
    }));
  },
});

/** A swap or a flip undoes itself when sent twice, so each carries an `editId`. */
const draftEditSchema = fixtureRefSchema.extend({ editId: idField });

const draftEdit = (fields, edit) =>
  scheduleAction(draftEditSchema.extend(fields), async ({ season, schedule }, input, context) => {
    const draft = requireFound(schedule.draft);
    if (draft.lastEditId === input.editId) return null;
    const fixtures = await edit(draft.fixtures, input, season, context);
    return { draft: { ...draft, lastEditId: input.editId, fixtures } };
  });

function requireUnplayed({ schedule, liveGameIds }, fixtureId) {
  const fixture = requireFixture(schedule.fixtures, fixtureId);
  if (schedule.results[fixture.gameId] || liveGameIds.includes(fixture.gameId))
    throw new Refusal('leagues:refusal.gameBegun');
  return fixture;
}

export const fixtureActions = {
  /** Gives a game other ice, in the draft or once it is published. A called-off game comes back. */
  moveGame: scheduleAction(moveFixtureSchema, async (current, { fixtureId, ...input }, context) => {
    const { season, schedule } = current;
    const otherIce = await readOtherIce(context, season);
    const move = (fixtures) =>
      moveFixture(fixtures, fixtureId, iceAt(input, season.timeZone), season, otherIce);
    const { draft, fixtures } = schedule;
    if (draft?.fixtures.some(({ id }) => id === fixtureId))
      return { draft: { ...draft, fixtures: move([...fixtures, ...draft.fixtures]).slice(fixtures.length) } };
    return {
      fixtures: move(replaceFixtures(fixtures, { ...requireUnplayed(current, fixtureId), calledOff: false })),
    };
  }),

  swapGames: draftEdit({ otherId: idField }, async (fixtures, { fixtureId, otherId }, season, context) =>
    swapFixtures(fixtures, [fixtureId, otherId], season, await readOtherIce(context, season)),
  ),

  flipSides: draftEdit({}, (fixtures, { fixtureId }) => flipFixture(fixtures, fixtureId)),

  discardDraft: scheduleAction(z.object({ seasonId: idField }), () => ({ draft: null })),

  /** Gives up the game's ice, with the new time still to be decided. */
  postponeGame: scheduleAction(fixtureRefSchema, (current, { fixtureId }) => ({
    fixtures: replaceFixtures(current.schedule.fixtures, {
      ...requireUnplayed(current, fixtureId),
      timeTbd: true,
    }),
  })),

  callOffGame: scheduleAction(fixtureRefSchema, (current, { fixtureId }) => {
    const fixture = requireUnplayed(current, fixtureId);
    if (fixture.series) throw new Refusal('leagues:refusal.seriesNeedsGame');
    return { fixtures: replaceFixtures(current.schedule.fixtures, { ...fixture, calledOff: true }) };
  }),

  ruleOnSeries: scheduleAction(
    z.object({ seasonId: idField, seriesId: idField, ruling: z.enum(['stands', 'reopened']) }),
    ({ schedule: { stages } }, { seriesId, ruling }) => {
      const rule = (series) => (series.id === seriesId && series.ruling ? { ...series, ruling } : series);
      return {
        stages: stages.map((stage) => ({ ...stage, bracket: stage.bracket && stage.bracket.map(rule) })),
      };
    },
  ),
};
