import { noop } from 'es-toolkit/function';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '@shared/libs/services.js';
import { uploadPicked } from '@shared/libs/uploadPicked.js';
import { useSession } from '@shared/session';
import { createClip } from '../services/clipApi.js';
import { useEditClip, useRemoveClip } from '../services/clipMutations.js';

/**
 * `save(values)` uploads the video and stores the clip, or resolves to false when cancelled. Leaving the screen
 * cancels, and `progress` is null between uploads. A second try skips an upload that succeeded. The try before
 * it may have got through unseen, so its clip is corrected, or removed if it has another video or team.
 */
export function useClipUpload({ id: gameId, teamIds }) {
  const services = useServices();
  const { uid } = useSession();
  const [edit, removal] = [useEditClip(), useRemoveClip()];
  const [progress, setProgress] = useState(null);
  const lastTry = useRef(null);
  const controller = useRef(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function upload({ uri, mimeType }) {
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      return await uploadPicked(services, { uri, mimeType, ownerId: uid }, setProgress, signal);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  async function takeBack({ clipId, storageKey }) {
    await removal.run({ clipId });
    services.media.remove(storageKey).catch(noop);
    lastTry.current = null;
  }

  async function save({ video, teamId, ...caption }) {
    const { uri, durationSec } = video;
    const isRepeat = lastTry.current?.uri === uri && lastTry.current.teamId === teamId;
    if (!isRepeat) {
      if (lastTry.current) await takeBack(lastTry.current);
      const storageKey = await upload(video);
      if (controller.current.signal.aborted) return false;
      lastTry.current = { uri, teamId, storageKey, clipId: services.newId() };
    }

    const { clipId, storageKey } = lastTry.current;
    const clip = { ...caption, gameId, teamIds, teamId, storageKey, durationSec, uploaderId: uid };
    await createClip(services.db, clipId, clip);
    if (isRepeat) await edit.run({ clipId, ...caption });
    return true;
  }

  return { save, progress, cancel: () => controller.current.abort() };
}
