import { claimableSpots, formerNamesake, likelyJoinerId } from './joining.js';
import { newSpot } from './spot.js';

const NAMES = { me: 'Camille Tran', zoe: 'Zoé Tran', leo: 'Léo Tran', liam: 'Liam Tran', eva: 'Éva Tran' };

test.each([
  ['someone with no children', {}, ['me'], 'me', 'me'],
  ['a parent', {}, ['me', 'zoe'], 'me', null],
  ['a parent who acts for a child', {}, ['me', 'zoe'], 'zoe', 'zoe'],
  ['an adult team', { team: { adult: true } }, ['me', 'zoe'], 'zoe', 'me'],
  ['a staff role', { role: 'treasurer' }, ['me', 'zoe'], 'zoe', 'me'],
  ['a child’s spot', { spot: { name: 'E. T.' } }, ['me', 'zoe', 'eva'], 'zoe', 'eva'],
  ['the spot of a child not yet added', { spot: { name: 'Z. T.' } }, ['me'], 'me', null],
  ['a spot that fits two children', { spot: { name: 'L. T.' } }, ['me', 'leo', 'liam'], 'leo', null],
])('who joins, for %s', (_title, invite, ids, actingId, expected) => {
  const family = ids.map((id) => ({ id, displayName: NAMES[id] }));
  const likelyId = likelyJoinerId({ team: { adult: false }, ...invite }, { family, selfId: 'me', actingId });
  expect(likelyId).toBe(expected);
});

const spots = [
  { name: 'Ana Lind' },
  { name: 'Liam Novak' },
  { name: 'Lea Nord', userId: 'lea' },
  { name: 'Léo Nash', status: 'removed' },
  { name: 'Kai Meer', userId: 'kai', status: 'removed' },
].map(newSpot);

test('a joiner is offered the free spots, those with their initials apart', () => {
  expect(claimableSpots(spots, 'L. N.')).toEqual([[spots[1]], [spots[0]]]);
});

test('only a removed player with no account is offered their old spot', () => {
  const found = ['leo nash', 'Ana Lind', 'Kai Meer'].map((name) => formerNamesake(spots, name));
  expect(found).toEqual([spots[3], undefined, undefined]);
});
