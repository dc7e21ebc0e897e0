import { initialsOf, isActive, jerseyClashes, Refusal, ROSTER_LIMIT } from '@rinkday/domain';
import { isEqualWith, omit, partition, pick, pickBy } from 'es-toolkit';
import { wordsOf } from '../cells/index.js';
import { countedRemark, findRepeats, pairUp, remark, skippedRow } from '../preview/index.js';

const SPOT_FIELDS = ['jersey', 'position', 'plays'];
export const DETAIL_FIELDS = ['birthDate', 'email', 'phone', 'guardians'];

const nameKey = ({ name }) => name && (wordsOf(name.replace(/['’]/g, '')).sort().join(' ') || name);
const identityKey = (player) => `${nameKey(player)} ${player.birthDate ?? player.jersey}`;
const withNumber = (keyOf) => (player) =>
  player.jersey !== null && keyOf(player) && `${keyOf(player)}#${player.jersey}`;

// A member's own name replaces the typed one, and may show as initials only. Their hidden name is never
// compared, or an import could be used to guess it.
const isFromFile = (player) => 'row' in player;
const initialsKey = (player) =>
  player.name && (isFromFile(player) || player.userId) && initialsOf(player.name);

const SAME_PLAYER = [
  ({ id }) => id,
  identityKey,
  withNumber(nameKey),
  nameKey,
  withNumber(
    (player) => initialsKey(player) && `${player.name[0].toLowerCase()} ${wordsOf(player.name).at(-1)}`,
  ),
  withNumber((player) => (isFromFile(player) || player.name === initialsKey(player)) && initialsKey(player)),
];

/** Initials alone match only where no number speaks against it. */
function pairByInitials(players, spots) {
  const hidden = spots.filter((spot) => spot.name === initialsKey(spot));
  return [...pairUp(players, hidden, [initialsKey])].filter(([player, spot]) =>
    [player.jersey, spot.jersey].includes(null),
  );
}

function matchPlayers(players, spots) {
  const pairs = pairUp(players, partition(spots, isActive).flat(), SAME_PLAYER);
  const taken = new Set(pairs.values());
  const freeSpots = spots.filter((spot) => isActive(spot) && !taken.has(spot));
  return new Map([
    ...pairs,
    ...pairByInitials(
      players.filter((player) => !pairs.has(player)),
      freeSpots,
    ),
  ]);
}

// A phone number may be stored with or without its spaces.
const unspaced = (value) => (/^\+[\d ]+$/.test(value) ? value.replaceAll(' ', '') : value);
const isSameDetail = (one, other) =>
  isEqualWith(one, other, (a, b) => unspaced(a) === unspaced(b) || undefined);

/** A blank cell erases nothing, and a member's own details are theirs. */
function changesOf(player, spot) {
  const keepsName = nameKey(player) === nameKey(spot);
  const fields = spot.userId
    ? SPOT_FIELDS
    : [...(keepsName ? [] : ['name']), ...SPOT_FIELDS, ...DETAIL_FIELDS];
  return pickBy(
    pick(player, fields),
    (value, field) => value !== null && value.length !== 0 && !isSameDetail(value, spot[field]),
  );
}

function planRow(player, spot, { isAdmin }) {
  const shown = omit(player, ['id', 'text', 'roleRemarks']);
  if (!spot) {
    const remarks = [...player.remarks, ...player.roleRemarks];
    return {
      ...shown,
      action: 'create',
      position: player.position ?? 'F',
      plays: player.plays ?? true,
      remarks,
    };
  }
  if (!isActive(spot)) return skippedRow(player, remark('row.removed'));
  const changed = Object.keys(changesOf(player, spot));
  // Whoever chooses the address that a spot's invite goes to chooses who gets its roles.
  if (
    changed.length > 0 &&
    !isAdmin &&
    !spot.userId &&
    spot.roles.some((role) => role !== 'goalie' && role !== 'external')
  )
    return skippedRow(player, remark('row.adminOnly'));
  const remarks = [...player.remarks];
  if (nameKey(player) !== nameKey(spot)) remarks.push(remark('row.matchedTo', { value: spot.name }));
  return { ...shown, action: changed.length > 0 ? 'change' : 'keep', id: spot.id, changed, remarks };
}

function pointOutClashes(rows, spots) {
  const setsNumber = ({ action, changed }) => action === 'create' || changed?.includes('jersey');
  const asSpot = (row) => ({ ...row, id: row.id ?? row.row, status: 'active' });
  const renumbered = rows.filter(setsNumber).map(asSpot);
  const after = [...spots.filter(({ id }) => !renumbered.some((spot) => spot.id === id)), ...renumbered];
  return rows.map((row) => {
    const [other] = setsNumber(row) ? jerseyClashes(after, asSpot(row)) : [];
    if (!other) return row;
    return {
      ...row,
      remarks: [...row.remarks, remark('row.jerseyClash', { jersey: row.jersey, name: other.name })],
    };
  });
}

/** What the `players` of a file do to the team's `spots`, which are cards with their imported details. */
export function planRoster(players, spots, options) {
  const repeats = findRepeats(players, (player) => player.id ?? identityKey(player));
  const matches = matchPlayers(
    players.filter((player) => !repeats.has(player)),
    spots,
  );
  const rows = players.map((player) =>
    repeats.has(player)
      ? skippedRow(player, remark('row.repeats', { row: repeats.get(player) }))
      : planRow(player, matches.get(player), options),
  );
  if (spots.filter(isActive).length + rows.filter(({ action }) => action === 'create').length > ROSTER_LIMIT)
    throw new Refusal('transfer:refusal.rosterFull', { params: { limit: ROSTER_LIMIT } });
  const unplaced = players.filter(({ plays }, index) => plays === null && rows[index].action === 'create');
  return { rows: pointOutClashes(rows, spots), remarks: countedRemark('file.noPosition', unplaced) };
}
