import { ageOn, initialsOf, nameForPublic, nameForTeam } from './index.js';

test.each([
  ['2011-10-02', '2027-10-01', 15],
  ['2011-10-01', '2027-10-01T00:00:00.000Z', 16],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
])('born %s, on %s one is %i', (birthDate, when, age) => expect(ageOn(birthDate, when)).toBe(age));

test.each([
  ['Kai van der Meer', 'K. M.'],
  ['  zoé ', 'Z.'],
  ['Åse Šťastná', 'Å. Š.'],
  ['🏒 Sniper', '🏒. S.'],
])('the initials of "%s" are "%s"', (name, initials) => expect(initialsOf(name)).toBe(initials));

test("a minor's name is for their team, and a hidden name for nobody", () => {
  const namesOf = (user) => [nameForTeam(user), nameForPublic(user, '2027-10-01')];
  const adult = { displayName: 'Zoé Roy', birthDate: '1990-01-01', hideName: false };
  expect(namesOf(adult)).toEqual(['Zoé Roy', 'Zoé Roy']);
  expect(namesOf({ ...adult, birthDate: '2010-01-01' })).toEqual(['Zoé Roy', 'Z. R.']);
  expect(namesOf({ ...adult, hideName: true })).toEqual(['Z. R.', 'Z. R.']);
});
