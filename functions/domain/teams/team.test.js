import { suggestAbbr } from './team.js';

test.each([
  ['Ice Owls', 'OWL'],
  ['Northern Lights Hockey Club', 'LIG'],
  ['Rusty Blades II', 'BLA'],
  ['Hockey', 'HOC'],
  ['', ''],
])('the abbreviation suggested for "%s" is "%s"', (name, abbr) => {
  expect(suggestAbbr(name)).toBe(abbr);
});
