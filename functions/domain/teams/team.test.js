import { suggestAbbr } from './team.js';

test.each([
  ['Ice Owls', 'OWL'],
  ['Northern Lights Hockey Club', 'LIG'],
  ['Rusty Blades II', 'BLA'],
  ['Thunderbirds U12 AA', 'THU'],
  ['Oldtimers 40+', 'OLD'],
  ['Hockey', 'HOC'],
  ['', ''],
])('the abbreviation suggested for "%s" is "%s"', (name, abbr) => {
  expect(suggestAbbr(name)).toBe(abbr);
});
