import AsyncStorage from '@react-native-async-storage/async-storage';
import { groupBy, sortBy } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';
import { create } from 'zustand';
import { accountKey } from '@shared/libs/deviceStorage.js';
import { isDenied, isUnexpected } from '@shared/libs/errors.js';

const EVENTS_PER_SEND = 100;
const KEEP_SENT_MS = 7 * 24 * 60 * 60 * 1000;
const NOTHING_QUEUED = [];

/**
 * What this phone has recorded, by game and in order. An item is `{ gameId, event, place, status, savedAt }`,
 * and its status is waiting, sent or refused. `queue` is there once the account's items have been loaded.
 */
export const useScoringStore = create(() => ({ queue: null, games: {} }));

export const isUnsent = ({ status }) => status !== 'sent';

export const useQueuedItems = (gameId) => useScoringStore(({ games }) => games[gameId] ?? NOTHING_QUEUED);

/** Whether signing out would erase scoring that the server does not have. */
export const useHasUnsyncedScoring = () =>
  useScoringStore(({ games }) => Object.values(games).some((items) => items.some(isUnsent)));

/** One account's queue. Each item has a storage key of its own, so the 500th is as quick to store as the first. */
export function createScoringQueue({ uid, send, crashReporter }) {
  const prefix = accountKey(uid, 'scoring/');
  const keyOf = ({ event }) => prefix + event.clientId;
  const turns = new Mutex();
  const sending = new Set();
  let isClosed = false;

  const itemsOf = (gameId) => (isClosed ? null : useScoringStore.getState().games[gameId]) ?? NOTHING_QUEUED;
  const show = (gameId, items) =>
    isClosed || useScoringStore.setState(({ games }) => ({ games: { ...games, [gameId]: items } }));

  async function inTurn(work) {
    await turns.acquire();
    return work().finally(() => turns.release());
  }

  /** Stores the new or changed items that `change(items)` returns, and only then shows them. */
  const save = (gameId, change) =>
    inTurn(async () => {
      const changed = isClosed ? [] : change(itemsOf(gameId));
      if (changed.length === 0) return changed;
      await AsyncStorage.multiSet(changed.map((item) => [keyOf(item), JSON.stringify(item)]));
      const items = [...itemsOf(gameId)];
      for (const item of changed) items[item.place] = item;
      show(gameId, items);
      return changed;
    });

  const mark = (gameId, items, status) => save(gameId, () => items.map((item) => ({ ...item, status })));

  async function flushGame(gameId) {
    while (itemsOf(gameId).some(({ status }) => status === 'waiting')) {
      const items = itemsOf(gameId).filter(isUnsent).slice(0, EVENTS_PER_SEND);
      try {
        await send(
          gameId,
          items.map(({ event }) => event),
        );
        await mark(gameId, items, 'sent');
      } catch (error) {
        if (isDenied(error)) await mark(gameId, itemsOf(gameId).filter(isUnsent), 'refused');
        else if (isUnexpected(error)) crashReporter.report(error);
        return;
      }
    }
  }

  const queue = {
    /** Sent events stay for a week, so a sheet goes on rightly even if the server's copy never reached this phone. */
    async open() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const saved = (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text));
      const isNeeded = (item) => isUnsent(item) || Date.now() - item.savedAt < KEEP_SENT_MS;
      const neededIds = new Set(saved.filter(isNeeded).map(({ gameId }) => gameId));
      const { kept = [], done } = groupBy(saved, ({ gameId }) => (neededIds.has(gameId) ? 'kept' : 'done'));
      if (done) await AsyncStorage.multiRemove(done.map(keyOf));
      const games = groupBy(sortBy(kept, ['place']), ({ gameId }) => gameId);
      if (!isClosed) useScoringStore.setState({ queue, games });
    },

    close() {
      isClosed = true;
      useScoringStore.setState(useScoringStore.getInitialState());
    },

    /** Adds the events that `build(earlierEvents)` returns, and resolves to them. */
    async record(gameId, build) {
      const added = await save(gameId, (items) =>
        build(items.map(({ event }) => event)).map((event, index) => ({
          gameId,
          event,
          place: items.length + index,
          status: 'waiting',
          savedAt: Date.now(),
        })),
      );
      return added.map(({ event }) => event);
    },

    /** Sends what is waiting. Each game goes by itself, so one that is refused or slow holds up no other. */
    flush: () =>
      Promise.all(
        Object.keys(useScoringStore.getState().games)
          .filter((gameId) => !sending.has(gameId))
          .map((gameId) => {
            sending.add(gameId);
            return flushGame(gameId).finally(() => sending.delete(gameId));
          }),
      ),

    retry: (gameId) => mark(gameId, itemsOf(gameId).filter(isUnsent), 'waiting'),

    discardUnsent: (gameId) =>
      inTurn(async () => {
        await AsyncStorage.multiRemove(itemsOf(gameId).filter(isUnsent).map(keyOf));
        show(
          gameId,
          itemsOf(gameId).filter((item) => !isUnsent(item)),
        );
      }),
  };
  return queue;
}
