import { suggestSeason } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { leagueKeys } from '../../services/leagueKeys.js';
import { NextSeasonScreen } from './SeasonFormScreen.jsx';

const teams = Object.fromEntries(
  range(12).map((index) => [`t${index}`, { name: `Team ${index}`, status: 'joined' }]),
);
const league = { id: 'night', timeZone: 'UTC', teams };
const slots = [{ weekday: 2, time: '21:00', rink: 'Larch Arena' }];
const DOCUMENTS = {
  leagues: league,
  seasons: { ...suggestSeason(league, '2026-09-01'), id: 'winter', leagueId: 'night', slots },
  standings: { id: 'winter', stages: [] },
};

const open = () =>
  renderScreen(NextSeasonScreen, {
    params: { leagueId: 'night', seasonId: 'winter' },
    data: Object.entries(DOCUMENTS).map(([name, document]) => [
      leagueKeys.document(name, document.id),
      document,
    ]),
    access: { organizerOf: ['night'] },
    services: { callServer: jest.fn(() => new Promise(() => {})) },
  });
const submit = () => userEvent.press(screen.getByRole('button', { name: 'Create season' }));
const startWith = (name) => userEvent.press(screen.getAllByRole('radio', { name })[0]);

test('stages in a wrong order are named, and once mended are sent with the ice of the last season', async () => {
  const { callServer } = await open();
  await startWith('Playoffs');
  await submit();
  expect(await screen.findByText('Playoffs must be the last stage.')).toBeOnTheScreen();

  await startWith('Groups');
  expect(screen.queryByText('Playoffs must be the last stage.')).toBeNull();
  await submit();
  expect(callServer.mock.calls).toMatchObject([
    ['leagues.saveSeason', { slots, stages: [{ type: 'groups' }, { type: 'playoffs' }] }],
  ]);
});

test('stages keep their types and settings as others are added and removed', async () => {
  const { callServer } = await open();
  await userEvent.press(screen.getAllByRole('radio', { name: 'Groups' })[1]);
  expect(screen.getByLabelText('Teams that qualify')).toHaveDisplayValue('');
  await userEvent.paste(screen.getAllByLabelText('Rounds')[1], '3');
  for (const name of ['Add a stage', 'Remove stage 1', 'Add a stage'])
    await userEvent.press(screen.getByRole('button', { name }));
  expect(screen.getAllByRole('radio', { name: 'Groups' })[0]).toBeChecked();
  expect(screen.getAllByRole('radio', { name: 'Playoffs' })[2]).toBeChecked();
  await submit();
  expect(callServer.mock.calls[0][1].stages).toMatchObject([
    { type: 'groups', rounds: 3 },
    { type: 'regular', rounds: 2 },
    { type: 'playoffs', teamCount: 4 },
  ]);
});

test('too many games are refused before anything is sent', async () => {
  const { callServer } = await open();
  await userEvent.paste(screen.getByLabelText('Rounds'), '16');
  await submit();
  expect(await screen.findByText(/^That makes 1065 games, and a season can have 1000/)).toBeOnTheScreen();
  expect(callServer).not.toHaveBeenCalled();
});

test('the dialog closes after each ice time that is added', async () => {
  await open();
  for (const rink of ['Pine Rink', 'Birch Pad']) {
    await userEvent.press(screen.getByRole('button', { name: 'Add ice time' }));
    await userEvent.paste(screen.getByLabelText('Rink'), rink);
    await userEvent.press(screen.getByRole('button', { name: 'Add' }));
    expect(screen.queryByLabelText('Rink')).toBeNull();
    expect(screen.getByText(rink)).toBeOnTheScreen();
  }
});

test('points for a tie come with the choice to let games end in one', async () => {
  const { callServer } = await open();
  const tiesSwitch = () => screen.queryByRole('switch', { name: /^Games can end in a tie/ });
  expect(tiesSwitch()).toBeNull();
  await userEvent.press(screen.getByRole('radio', { name: '2-1-0' }));
  await userEvent.press(tiesSwitch());
  await submit();
  expect(callServer.mock.calls[0][1]).toMatchObject({
    pointSystem: '2-1-0',
    rules: { tiesAllowed: true, shootoutRounds: 0 },
  });
});
