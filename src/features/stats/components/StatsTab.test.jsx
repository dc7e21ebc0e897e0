import { hockeyYear, NO_TEAM_TOTALS } from '@rinkday/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { teamKeys } from '@features/teams/services/teamKeys.js';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { statKeys } from '../services/statKeys.js';
import { StatsTab } from './StatsTab.jsx';

const TEAM = { id: 'owls', colorPrimary: '#1F63D6' };
const ROSTER = {
  id: 'owls',
  spots: { gone: { name: null, jersey: 9, position: 'F', roles: [], status: 'removed' } },
};
const SEASON = { ...hockeyYear('2026'), lastStart: '2026-10-01T20:00:00.000Z', record: null };
const TOTALS = {
  ...NO_TEAM_TOTALS,
  seasons: { 2026: SEASON },
  players: { gone: { games: 3, goals: 2, assists: 1 } },
};

const renderTab = (totals, roles = []) =>
  renderScreen(() => <StatsTab team={TEAM} />, {
    access: { teams: { owls: { level: 'member', roles } } },
    data: [
      [teamKeys.roster('owls', true), ROSTER],
      [statKeys.team('owls'), totals],
      [statKeys.season('owls', '2026'), [totals]],
    ],
  });

test.each([
  [['coach'], 1],
  [[], 0],
])('before the first game, roles %j are offered %i way to schedule one', async (roles, count) => {
  await renderTab(null, roles);
  expect(screen.getByText('No games played yet')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: 'Schedule a game' })).toHaveLength(count);
});

test('a deleted person stays on the board as a former player', async () => {
  await renderTab(TOTALS);
  const row = within(screen.getByRole('button', { name: /Former player/ }));
  for (const label of ['Rank 1,', 'Games played 3', 'Goals 2', 'Assists 1', 'Points 3'])
    expect(row.getByLabelText(label)).toBeOnTheScreen();
});

test('an empty board says why', async () => {
  await renderTab(TOTALS);
  const choose = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
  await choose('Goalies');
  expect(await screen.findByText('No goalie stats yet')).toBeOnTheScreen();
  for (const name of ['Career', 'Players', 'Defence']) await choose(name);
  expect(await screen.findByText('Nobody in this position')).toBeOnTheScreen();
});
