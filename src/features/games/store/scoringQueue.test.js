import AsyncStorage from '@react-native-async-storage/async-storage';
import { Refusal } from '@rinkday/domain';
import { createScoringQueue, useScoringStore } from './scoringQueue.js';

const send = jest.fn();
let queue;

async function restartApp(uid = 'dana') {
  queue?.close();
  queue = createScoringQueue({ uid, send, crashReporter: { report: jest.fn() } });
  await queue.open();
}

const tap = (gameId) => queue.record(gameId, ({ length: seq }) => [{ clientId: `${gameId}-${seq}`, seq }]);
const shown = (gameId) =>
  (useScoringStore.getState().games[gameId] ?? []).map(({ event, status }) => `${event.seq} ${status}`);

beforeEach(async () => {
  send.mockReset();
  await AsyncStorage.clear();
  await restartApp();
});

test('quick taps keep their order through a restart, and belong to one account', async () => {
  await Promise.all(Array.from({ length: 12 }, () => tap('game')));
  await restartApp('marek');
  expect(shown('game')).toEqual([]);
  await restartApp();
  await queue.flush();
  expect(send.mock.calls.map(([, events]) => events.map(({ seq }) => seq))).toEqual([[...Array(12).keys()]]);
});

test('an event that could not be stored is not shown, and does not jam the queue', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));
  await expect(tap('game')).rejects.toThrow('Disk full');
  await tap('game');
  expect(shown('game')).toEqual(['0 waiting']);
});

test('an event waits until the server has confirmed it, and is then not sent again', async () => {
  await tap('game');
  send.mockRejectedValueOnce(new Refusal('refusal.unreachable'));
  await queue.flush();
  expect(shown('game')).toEqual(['0 waiting']);
  await queue.flush();
  await restartApp();
  await queue.flush();
  expect([shown('game'), send.mock.calls.length]).toEqual([['0 sent'], 2]);
});

test('a refused game keeps its events, blocks no other, and can be tried again', async () => {
  send.mockImplementation(
    async (gameId) => gameId === 'locked' && Promise.reject({ code: 'permission-denied' }),
  );
  await tap('locked');
  await tap('open');
  await queue.flush();
  await restartApp();
  expect([shown('locked'), shown('open')]).toEqual([['0 refused'], ['0 sent']]);

  send.mockReset();
  await queue.retry('locked');
  await queue.flush();
  expect(shown('locked')).toEqual(['0 sent']);
});

test('after a week a game that was sent is forgotten, and one that was not is kept', async () => {
  await tap('sent');
  await queue.flush();
  await tap('unsent');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * 24 * 60 * 60 * 1000);
  await restartApp();
  later.mockRestore();
  expect([shown('sent'), shown('unsent')]).toEqual([[], ['0 waiting']]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});
