import AsyncStorage from '@react-native-async-storage/async-storage';
import { EMPTY_LOG, extendLog, NAMED_OPPONENT_ID, newGame } from '@rinkday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { eventQueries } from '@features/events';
import { teamKeys } from '@features/teams/services/teamKeys.js';
import { useConnection } from '@shared/data/connection.js';
import { afterPaint } from '@shared/libs/afterPaint.js';
import { eventsOf, play } from '../../../../../dev/builders/gameScript.js';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { gameKeys } from '../../services/gameKeys.js';
import { createScoringQueue, useScoringStore } from '../../store/scoringQueue.js';
import { GameResultScreen } from '../GameResult/GameResultScreen.jsx';
import { ScoringScreen } from './ScoringScreen.jsx';

const mockGoBack = jest.fn();
jest.mock('@shared/hooks/useGoBack.js', () => ({ useGoBack: () => mockGoBack }));

const GAME = newGame({
  id: 'game',
  homeTeamId: 'owls',
  awayTeamId: NAMED_OPPONENT_ID,
  opponentName: 'Pond Herons',
  start: '2027-10-01T20:00:00.000Z',
  timeZone: 'UTC',
});

const spotOf = (jersey, name) => ({
  jersey,
  name,
  position: 'F',
  plays: true,
  roles: ['player'],
  status: 'active',
});
const ROSTER = [
  teamKeys.roster('owls', true),
  { id: 'owls', spots: { jules: spotOf(11, 'Jules Roy'), ben: spotOf(27, 'Ben Okafor') } },
];
const LINEUP = [
  eventQueries.ofGame('owls', GAME.id).queryKey,
  [{ lineup: { 'F1-C': 'jules' }, answers: {} }],
];

const press = async (name, role = 'button') => userEvent.press(await screen.findByRole(role, { name }));

/** Each script is a sheet of its own, and the first one counts. */
const logOf = (...scripts) =>
  extendLog(
    EMPTY_LOG,
    scripts.flatMap((lines, index) =>
      eventsOf(GAME, [{ kind: 'gameStart' }, ...lines], { sheetId: `sheet${index}` }),
    ),
  );

async function openAs(role, fields, { log = null, Screen = ScoringScreen, loaded = [ROSTER, LINEUP] } = {}) {
  await AsyncStorage.clear();
  await createScoringQueue({ uid: 'dana' }).open();
  await renderScreen(Screen, {
    params: { gameId: GAME.id },
    data: [[gameKeys.game(GAME.id), { ...GAME, ...fields }], [gameKeys.log(GAME.id), log], ...loaded],
    access: { teams: { owls: { level: 'member', roles: [role] } } },
  });
}

async function addNumber(typed) {
  await press('Another number');
  await userEvent.paste(await screen.findByLabelText('Jersey number'), typed);
  await press('Add');
}

test('an opponent who is just a name scores by number, and Undo takes it back', async () => {
  await openAs('coach');
  for (const name of ['Start game', 'Goal, Pond Herons']) await press(name);
  await addNumber('#19');
  expect(await screen.findByRole('checkbox', { name: '#19' })).toBeChecked();
  await press('Save goal');
  expect(await screen.findByText('0 – 1')).toBeOnTheScreen();
  expect(screen.getByText('20:00 Goal, #19 (HER)')).toBeOnTheScreen();

  await press('Undo');
  expect(await screen.findByText('0 – 0')).toBeOnTheScreen();
});

const recorded = () => useScoringStore.getState().games[GAME.id].map(({ event }) => event);
const confirm = async (name) => userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a major that carries a game misconduct is one entry, and a bench minor is no player’s', async () => {
  await openAs('coach');
  for (const name of ['Start game', 'Penalty, Pond Herons', 'Other']) await press(name);
  await userEvent.paste(await screen.findByLabelText('Search'), 'fight');
  await press(/^Fighting/);
  expect(await screen.findByRole('radio', { name: '5 min + game' })).toBeChecked();
  await press('Save penalty');
  expect(await screen.findByText('5 on 4 · 5:00')).toBeOnTheScreen();
  expect(recorded().filter(({ kind }) => kind === 'penalty')).toMatchObject([{ minutes: 25 }]);

  await press('Penalty, Pond Herons');
  await addNumber('7');
  for (const name of ['Other', /^Too many players/, 'Save penalty']) await press(name);
  await screen.findByText('5 on 3 · 2:00');
  expect(recorded().at(-1)).toMatchObject({ severity: 'benchMinor', playerId: null });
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

test('a scorer sees what the other sheet holds, once, and names a forgotten starter', async () => {
  const log = logOf([play.shots('home', '1 5:00', 2)], [play.goal('away', '1 4:00', 'away#19')]);
  await openAs('coach', {}, { log });
  for (const name of ['Take over', 'Goalie, Pond Herons']) await press(name);
  await press('Goalie', 'checkbox');
  for (const name of ['Count from the start', 'Save goalie change', 'Compare']) await press(name);
  expect(recorded().at(-1)).toMatchObject({ kind: 'goalieChange', period: 1, clock: '00:00' });

  expect(await screen.findByText('Goal, #19 (HER)')).toBeOnTheScreen();
  await press('Close');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Compare' })).not.toBeOnTheScreen());
});

describe('before the roster and the lineup have loaded', () => {
  const startButton = () => screen.queryByRole('button', { name: 'Start game' });
  afterEach(() => act(() => useConnection.setState({ hasNetwork: true })));

  test('the game waits for both, and starts with those in the lineup', async () => {
    const onClient = jest.fn();
    function Screen(props) {
      onClient(useQueryClient());
      return <ScoringScreen {...props} />;
    }
    await openAs('coach', {}, { Screen, loaded: [] });
    await screen.findByText('Before the game');
    const [client] = onClient.mock.lastCall;
    for (const arrival of [ROSTER, LINEUP]) {
      expect(startButton()).not.toBeOnTheScreen();
      client.setQueryData(...arrival);
      await act(afterPaint);
    }
    await userEvent.press(startButton());
    await screen.findByText('0 – 0');
    expect(recorded()[0]).toMatchObject({ kind: 'dressed', teamId: 'owls', playerIds: ['jules'] });
  });

  test('a weak signal does not keep the game from starting', async () => {
    await openAs('coach', {}, { loaded: [] });
    expect(await screen.findByText(/^The roster isn't on this phone yet/)).toBeOnTheScreen();
    await press('Start game');
    expect(await screen.findByText('0 – 0')).toBeOnTheScreen();
  });

  test('with no signal there is no wait', async () => {
    useConnection.setState({ hasNetwork: false });
    await openAs('coach', {}, { loaded: [] });
    await screen.findByText('Before the game');
    expect(startButton()).toBeOnTheScreen();
  });
});

describe('a finished game', () => {
  const dressed = { kind: 'dressed', side: 'away', playerIds: ['away#7', 'away#9'] };
  const log = logOf([dressed, play.goal('home', '1 4:00'), play.gameEnd('3 20:00')]);

  test('takes a change to who dressed, and stays final', async () => {
    await openAs('coach', {}, { log });
    await press('Who dressed for Pond Herons');
    await press('#7', 'checkbox');
    await press('Save');
    await screen.findByText(/safe on this phone/);
    expect(recorded().at(-1)).toMatchObject({ kind: 'dressed', playerIds: ['away#9'] });
    expect(screen.getByText('Final')).toBeOnTheScreen();
  });

  test('is not overruled by its own score', async () => {
    await openAs('coach', {}, { log, Screen: GameResultScreen });
    await press('Save final score');
    expect(mockGoBack).toHaveBeenCalled();
    expect(useScoringStore.getState().games).toEqual({});
  });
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
