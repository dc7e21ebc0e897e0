import { EMPTY_LOG, extendLog, GAME_EVENT_LIMIT, lastOnSheet, Refusal, sheetOpening } from '@rinkday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { impactAsync } from 'expo-haptics';
import { useCallback } from 'react';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { gameKeys } from '../services/gameKeys.js';
import { useScoringStore } from '../store/scoringQueue.js';

/** Whether the sheet that counts was opened on this phone. */
export const holdsSheet = (log, ownEvents) => ownEvents.some(({ sheetId }) => sheetId === log.activeSheetId);

/**
 * `record(entries)` puts entries on this phone's sheet, taking the game over first if another sheet is active.
 * It resolves to their events once they are stored, or shows why they were not and resolves to null.
 */
export function useRecorder(gameId) {
  const { uid } = useSession();
  const { newId } = useServices();
  const client = useQueryClient();
  const queue = useScoringStore((store) => store.queue);

  return useCallback(
    async (entries) => {
      function placeOnSheet(ownEvents) {
        const log = extendLog(client.getQueryData(gameKeys.log(gameId)) ?? EMPTY_LOG, ownEvents);
        if (Object.keys(log.events).length + entries.length > GAME_EVENT_LIMIT) {
          throw new Refusal('games:refusal.logFull', { params: { limit: GAME_EVENT_LIMIT } });
        }
        const last = holdsSheet(log, ownEvents) ? lastOnSheet(log, log.activeSheetId) : null;
        const { sheetId, seq } = last ?? { sheetId: newId(), seq: -1 };
        return [...(last ? [] : sheetOpening(log)), ...entries].map((entry, index) => ({
          ...entry,
          clientId: newId(),
          sheetId,
          seq: seq + 1 + index,
          recorderId: uid,
        }));
      }

      try {
        const events = await queue.record(gameId, placeOnSheet);
        impactAsync();
        return events;
      } catch (error) {
        showError(error);
        return null;
      }
    },
    [client, gameId, newId, queue, uid],
  );
}
