import { PENALTY_TYPES } from '@rinkday/domain';
import '@app/features.js';
import { play, replayScript } from '../../../../test/support/scriptedGame.js';
import { scoresheetOf } from './scoresheet.js';
import { penaltyName } from './wording.js';

const MARKUP = '<img src=x onerror="alert(1)">';

test('names stay text in the scoresheet', () => {
  const roster = { byId: { roy: { name: MARKUP, jersey: 11, position: 'F', roles: [] } } };
  const { html } = scoresheetOf({
    game: { start: '2027-10-01T20:00:00.000Z', timeZone: 'UTC', rink: MARKUP },
    summary: replayScript([play.goal('home', '2 7:12', 'roy'), play.penalty('away', '3 1:00', 'away#9')]),
    benches: {
      home: { side: 'home', teamId: 'owls', team: { name: 'Owls & Co' }, roster },
      away: { side: 'away', teamId: 'blades', team: { name: MARKUP } },
    },
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>Owls &amp; Co 1 – 0 &lt;img');
  expect(html).toContain('<td>2</td><td>7:12</td><td>#11</td>');
  expect(html).toContain('<td>#9</td><td>2</td><td>Tripping</td>');
});

test('the catalog has more than 40 penalty types, each with a name of its own', () => {
  expect(new Set(PENALTY_TYPES.map(({ code }) => penaltyName({ penaltyTypeCode: code }))).size).toBe(
    PENALTY_TYPES.length,
  );
  expect(PENALTY_TYPES.length).toBeGreaterThan(40);
});
