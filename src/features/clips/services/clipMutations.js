import { useEffect, useRef, useState } from 'react';
import { useAction } from '@shared/data';
import { useNewId } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';
import { uploadPicked } from '@shared/libs/uploadPicked.js';
import { useSession } from '@shared/session';
import { createClip } from './clipApi.js';

export const useRemoveClip = () => useAction('clips.remove');

/**
 * `save(values)` uploads the video and stores the clip, or resolves to false when cancelled. A second try
 * skips an upload that succeeded, and leaving the screen cancels. `progress` is null between uploads.
 */
export function useClipUpload(game) {
  const services = useServices();
  const { uid } = useSession();
  const clipId = useNewId();
  const [progress, setProgress] = useState(null);
  const uploaded = useRef(new Map());
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function save({ video: { uri, mimeType, durationSec }, ...fields }) {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const file = { uri, mimeType, ownerId: uid };
    try {
      if (!uploaded.current.has(uri))
        uploaded.current.set(uri, await uploadPicked(services, file, setProgress, signal));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(null);
    }
    if (signal.aborted) return false;

    const storageKey = uploaded.current.get(uri);
    const { id: gameId, teamIds } = game;
    return createClip(services.db, clipId, {
      ...fields,
      gameId,
      teamIds,
      storageKey,
      durationSec,
      uploaderId: uid,
    });
  }

  return { save, progress, cancel: () => controller.current.abort() };
}
