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
import { hasBegun } from './guards.js';
import { readOtherIce } from './otherIce.js';
import { scheduleAction } from './reviseSeason.js';

/** A swap or a flip undoes itself when sent twice, so each carries an `editId`. */
const draftEditSchema = fixtureRefSchema.extend({ editId: idField });

const draftEdit = (fields, edit) =>
  scheduleAction(draftEditSchema.extend(fields), async ({ season, schedule }, input, context) => {
    const draft = requireFound(schedule.draft);
    if (draft.lastEditId === input.editId) return null;
    const fixtures = await edit(draft.fixtures, input, season, context);
    return { draft: { ...draft, lastEditId: input.editId, fixtures } };
  });

function requireUnplayed(current, fixtureId) {
  const fixture = requireFixture(current.schedule.fixtures, fixtureId);
  if (hasBegun(current, fixture)) throw new Refusal('leagues:refusal.gameBegun');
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
    requireUnplayed(current, fixtureId);
    return { fixtures: move(fixtures) };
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
};
