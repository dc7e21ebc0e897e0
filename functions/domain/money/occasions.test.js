import { birthdayWithin } from './occasions.js';

test.each([
  ['1990-04-12', '2027-04-12', '2027-04-12', '2027-04-12'],
  ['1990-04-12', '2027-04-13', '2027-04-20', null],
  ['1992-02-29', '2027-02-28', '2027-02-28', '2027-02-28'],
  ['1992-02-29', '2028-02-28', '2028-02-28', null],
  ['1992-02-29', '2028-02-29', '2028-02-29', '2028-02-29'],
  ['1990-12-31', '2027-12-30', '2028-01-02', '2027-12-31'],
])('born on %s, the birthday from %s to %s is %s', (birthDate, firstDay, lastDay, birthday) => {
  expect(birthdayWithin(birthDate, firstDay, lastDay)).toBe(birthday);
});
