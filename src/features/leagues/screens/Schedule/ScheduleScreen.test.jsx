import { computeStandings, Refusal, SEASON_DEFAULTS } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { leagueKeys } from '../../services/leagueKeys.js';
import { ScheduleScreen } from './ScheduleScreen.jsx';

const teamIds = ['Owls', 'Yetis', 'Moose'];
const owlsBeat = (awayTeamId) => ({ homeTeamId: 'Owls', awayTeamId, homeGoals: 2, awayGoals: 0 });
const rows = computeStandings({ ...SEASON_DEFAULTS, teamIds, results: ['Yetis', 'Moose'].map(owlsBeat) });

const DOCUMENTS = {
  leagues: { id: 'night', teams: Object.fromEntries(teamIds.map((name) => [name, { name }])) },
  seasons: {
    ...SEASON_DEFAULTS,
    id: 'winter',
    leagueId: 'night',
    name: 'Winter',
    state: 'active',
    teamIds,
    withdrawnIds: [],
    firstDay: '2027-10-01',
    lastDay: '2028-04-01',
    slots: [],
    stages: [{ type: 'regular' }, { type: 'playoffs', teamCount: 2, bestOf: 3 }],
  },
  standings: { id: 'winter', stages: [{ isComplete: true, tables: [{ rows }] }] },
  schedules: { id: 'winter', draft: null, stages: [{ isComplete: true }], fixtures: [], results: {} },
};

const open = (organizerOf, services, documents) =>
  renderScreen(ScheduleScreen, {
    params: { leagueId: 'night', seasonId: 'winter' },
    data: Object.entries({ ...DOCUMENTS, ...documents }).map(([name, document]) => [
      leagueKeys.document(name, document.id),
      document,
    ]),
    access: { organizerOf },
    services,
  });

async function generate() {
  await userEvent.press(screen.getByRole('button', { name: 'Generate schedule' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Use this order' }));
}

test('the organizer orders two teams that are level for the last playoff place', async () => {
  const { callServer } = await open(['night']);
  expect(screen.getByText(/level on every tie-break/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: /^Move .* up$/ }));
  await generate();
  expect(callServer.mock.calls).toEqual([
    ['leagues.generate', expect.objectContaining({ stageIndex: 1, order: ['Owls', 'Moose', 'Yetis'] })],
  ]);
});

test('a window that is too small says how many slots are missing', async () => {
  const refusal = new Refusal('leagues:refusal.slotsMissing', { params: { count: 2, games: 3 } });
  await open(['night'], { callServer: jest.fn().mockRejectedValue(refusal) });
  await generate();
  expect(await screen.findByText(/^2 ice slots are missing for the 3 games/)).toBeOnTheScreen();
});

test('an outdated draw shows whose place changes, and how many played games reseeding voids', async () => {
  const drawn = { seeds: ['Yetis', 'Moose'], seeding: 'pending', bracket: [] };
  const played = {
    id: '1-0',
    gameId: 'final',
    stageIndex: 1,
    series: { id: '1-0' },
    homeTeamId: 'Yetis',
    awayTeamId: 'Moose',
  };
  const stages = [...DOCUMENTS.standings.stages, drawn];
  const { callServer } = await open(['night'], undefined, {
    standings: { id: 'winter', stages },
    schedules: {
      id: 'winter',
      stages,
      fixtures: [played],
      results: { final: { homeGoals: 1, awayGoals: 0 } },
    },
  });
  for (const change of [
    'Seed 1 · did not qualify before',
    'Seed 2 · was Seed 1',
    "Doesn't qualify · was Seed 2",
  ])
    expect(screen.getByText(change)).toBeOnTheScreen();
  expect(screen.getByText(/^Reseeding voids 1 game/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Reseed' }));
  await userEvent.press(screen.getAllByRole('button', { name: 'Reseed' }).at(-1));
  expect(callServer.mock.calls).toEqual([
    ['leagues.reseed', { seasonId: 'winter', stageIndex: 1, order: teamIds, voidCount: 1 }],
  ]);
});

test('a link to it is a dead end for anyone but an organizer', async () => {
  await open([]);
  expect(screen.getByText('Nothing to see here')).toBeOnTheScreen();
});
