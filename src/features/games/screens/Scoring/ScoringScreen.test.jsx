import AsyncStorage from '@react-native-async-storage/async-storage';
import { NAMED_OPPONENT_ID, newGame } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { gameKeys } from '../../services/gameKeys.js';
import { createScoringQueue, useScoringStore } from '../../store/scoringQueue.js';
import { ScoringScreen } from './ScoringScreen.jsx';

const GAME = newGame({
  id: 'game',
  homeTeamId: 'owls',
  awayTeamId: NAMED_OPPONENT_ID,
  opponentName: 'Pond Herons',
  start: '2027-10-01T20:00:00.000Z',
  timeZone: 'UTC',
});

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

async function openAs(role, fields) {
  await AsyncStorage.clear();
  await createScoringQueue({ uid: 'dana' }).open();
  await renderScreen(ScoringScreen, {
    params: { gameId: GAME.id },
    data: [[gameKeys.game(GAME.id), { ...GAME, ...fields }]],
    access: { teams: { owls: { level: 'member', roles: [role] } } },
  });
}

test('an opponent who is just a name scores by number, and Undo takes it back', async () => {
  await openAs('coach');
  for (const name of ['Start game', 'Goal, Pond Herons', 'Another number']) await press(name);
  await userEvent.paste(await screen.findByLabelText('Jersey number'), '#19');
  await press('Add');
  expect(await screen.findByRole('checkbox', { name: '#19' })).toBeChecked();
  await press('Save goal');
  expect(await screen.findByText('0 – 1')).toBeOnTheScreen();
  expect(screen.getByText('20:00 Goal, #19 (HER)')).toBeOnTheScreen();

  await press('Undo');
  expect(await screen.findByText('0 – 0')).toBeOnTheScreen();
});

const recorded = () => useScoringStore.getState().games[GAME.id].map(({ event }) => event);
const confirm = async (name) => userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a major that carries a game misconduct is one entry', async () => {
  await openAs('coach');
  for (const name of ['Start game', 'Penalty, Pond Herons', 'Other']) await press(name);
  await userEvent.paste(await screen.findByLabelText('Search'), 'fight');
  await press(/^Fighting/);
  expect(await screen.findByRole('checkbox', { name: 'With a game misconduct' })).toBeChecked();
  await press('Save penalty');
  expect(await screen.findByText('5 on 4 · 5:00')).toBeOnTheScreen();
  expect(recorded().filter(({ kind }) => kind === 'penalty')).toMatchObject([{ minutes: 25 }]);
});

test('a pulled goalie is back for the next period, and a game that was finished early can be reopened', async () => {
  await openAs('coach');
  for (const name of ['Start game', 'Goalie, Pond Herons', 'Save goalie change']) await press(name);
  expect(await screen.findByText('HER net is empty')).toBeOnTheScreen();
  await press('End period');
  await confirm('End period');
  for (const name of ['More options', 'Finish the game early', 'Finish game', 'Reopen the game'])
    await press(name);
  await confirm('Reopen the game');
  expect(await screen.findByText('2nd period')).toBeOnTheScreen();
  expect(screen.queryByText('HER net is empty')).toBeNull();
});

test.each([
  ['captain', {}, /^Only coaches/],
  ['coach', { locked: true }, /locked this result/],
  ['coach', { state: 'cancelled' }, /has been cancelled/],
])('a %s is told why a game with %j cannot be scored', async (role, fields, reason) => {
  await openAs(role, fields);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start game' })).toBeNull();
});
