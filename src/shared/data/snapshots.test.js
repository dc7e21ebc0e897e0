import { onSnapshot } from 'firebase/firestore';
import { streamSnapshots } from './snapshots.js';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(), Timestamp: class {} }));
jest.useFakeTimers();

const SNAPSHOT = { id: 'owls', metadata: { fromCache: false }, data: () => ({ name: 'Ice Owls' }) };

beforeEach(() => onSnapshot.mockReset());

test('a stream that is stopped at once never reaches Firestore', () => {
  streamSnapshots('source', jest.fn(), jest.fn())();
  jest.runAllTimers();
  expect(onSnapshot).not.toHaveBeenCalled();
});

test('a stopped stream hands nothing more on, and then lets go of its listener', () => {
  const [onData, onError, unsubscribe] = [jest.fn(), jest.fn(), jest.fn()];
  onSnapshot.mockReturnValue(unsubscribe);
  const stop = streamSnapshots('source', onData, onError);
  jest.runAllTimers();
  const { next, error } = onSnapshot.mock.lastCall.at(-1);

  next(SNAPSHOT);
  stop();
  next(SNAPSHOT);
  error(new Error('denied'));
  jest.runAllTimers();

  expect(onData.mock.calls).toEqual([[{ id: 'owls', name: 'Ice Owls' }]]);
  expect(onError).not.toHaveBeenCalled();
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
