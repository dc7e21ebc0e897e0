import { newSpot } from '@rinkday/domain';
import { compact, keyBy, pick } from 'es-toolkit';
import { readQuery } from '../../core/index.js';
import { changePeople, readRoster } from '../../people/index.js';
import { DETAIL_FIELDS } from './planRoster.js';
import { detailsOf } from './spotDetails.js';

/** Every spot as its team sees it, with what was imported about it. */
export async function loadRoster(context, { team, transaction }) {
  const [cards, details] = await Promise.all([
    readRoster(context, team.id, transaction),
    readQuery(context.db.collection('spotDetails').where('teamId', '==', team.id), transaction),
  ]);
  const detailsById = keyBy(details, ({ id }) => id);
  return cards.map((card) => ({ ...card, ...pick(detailsById[card.id] ?? {}, DETAIL_FIELDS) }));
}

async function draftRow({ db }, draft, teamId, row) {
  const id = row.id ?? db.collection('memberships').doc().id;
  const [spot, details] = row.id
    ? await Promise.all([draft.get('memberships', id), draft.get('spotDetails', id)])
    : [newSpot({ id, teamId })];
  const given = row.id ? pick(row, row.changed) : row;

  const edited = {
    ...spot,
    ...pick(given, ['jersey', 'position', 'plays']),
    typedName: given.name ?? spot.typedName,
  };
  draft.set('memberships', edited);
  if (DETAIL_FIELDS.some((field) => given[field]?.length > 0))
    draft.set('spotDetails', detailsOf({ ...details, ...pick(given, DETAIL_FIELDS), id, teamId }));
  return row.id && edited;
}

/** Writes the rows that `plan(transaction)` gives in one commit, and returns them. Roles are never touched. */
export async function writeRoster(context, team, plan) {
  const { rows, editedSpots } = await changePeople(context, async (draft) => {
    const planned = await plan(draft.transaction);
    const spots = await Promise.all(planned.map((row) => draftRow(context, draft, team.id, row)));
    return { rows: planned, editedSpots: compact(spots) };
  });
  for (const spot of editedSpots) await context.announce('spotChanged', { spot });
  return rows;
}
