import { parseOrRefuse } from '../common/index.js';
import {
  agingOf,
  cityKeyOf,
  codeRequestSchema,
  playerSearchSchema,
  requireRealAge,
  tokenCounts,
} from './index.js';

const addressOf = (address) => parseOrRefuse(codeRequestSchema, { purpose: 'signIn', address }).address;

test.each([
  [' Dana@Example.TEST ', 'dana@example.test'],
  ['27@example.test', '27@example.test'],
  [' +1 (416) 555-0123', '+1 (416) 555-0123'],
  ['0049 151 2345 6789', '0049 151 2345 6789'],
])('the address %j is %s', (typed, clean) => expect(addressOf(typed)).toBe(clean));

test.each([
  ['416 555 0123', 'problem.phone'],
  ['+1 416', 'problem.phone'],
  ['dana27.example.test', 'problem.email'],
  ['  ', 'problem.required'],
])('the address %j is refused with %s', (typed, reason) => expect(() => addressOf(typed)).toThrow(reason));

test.each([
  ['1990-04-12', '2027-04-11', 36, '2027-04-12'],
  ['1990-04-12', '2027-04-12', 37, '2028-04-12'],
  ['2008-02-29', '2026-02-28', 17, '2026-03-01'],
  ['2008-02-29', '2027-03-01', 19, '2028-02-29'],
])('born %s, on %s one is %i until %s', (birthDate, today, age, nextBirthday) => {
  expect(agingOf(birthDate, today)).toEqual({ age, nextBirthday });
});

test.each(['2027-10-02', '1901-01-01'])('nobody alive was born on %s', (birthDate) => {
  expect(() => requireRealAge(birthDate, '2027-10-01')).toThrow('problem.birthDate');
});

test.each([
  ['Montréal', ' MONTREAL '],
  ['St. John’s', 'st johns'],
  ['Trois-Rivières', 'trois rivieres'],
  ['Łódź', 'lodz'],
])('%s and %j are one city', (stored, typed) => expect(cityKeyOf(typed)).toBe(cityKeyOf(stored)));

test('an age range cannot run backwards or reach minors', () => {
  expect(() => parseOrRefuse(playerSearchSchema, { ageFrom: '40', ageTo: '30' })).toThrow('ageRange');
  expect(() => parseOrRefuse(playerSearchSchema, { ageFrom: '17' })).toThrow('wholeNumber');
});

test.each([
  [{ email: 'dana@example.test', email_verified: true }, true],
  [{ email: 'dana@example.test', email_verified: false }, false],
  [{ email: 'other@example.test', email_verified: true }, false],
])('once the address is proved, the token %j counts: %s', (token, counts) => {
  expect(tokenCounts(token, { provenEmail: 'dana@example.test' })).toBe(counts);
});
