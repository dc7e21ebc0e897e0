import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '@shared/libs/services.js';
import { uploadPicked } from '@shared/libs/uploadPicked.js';
import { useSession } from '@shared/session';
import { createClip } from '../services/clipApi.js';
import { useAbandonClip, useEditClip, useRemoveClip } from '../services/clipMutations.js';

/**
 * `save(values)` uploads the video and stores the clip, or resolves to false when cancelled. `progress` is null
 * between uploads. A second try skips an upload that succeeded. The try before it may have got through unseen,
 * so its clip is corrected, or removed if it has another video or team. Leaving the screen cancels the upload,
 * and takes back a try that failed.
 */
export function useClipUpload({ id: gameId, teamIds }) {
  const services = useServices();
  const { uid } = useSession();
  const [edit, remove, abandon] = [useEditClip(), useRemoveClip(), useAbandonClip()];
  const [progress, setProgress] = useState(null);
  const unsaved = useRef(null);
  const lastTry = useRef(null);

  async function upload({ uri, mimeType }, signal) {
    try {
      return await uploadPicked(services, { uri, mimeType, ownerId: uid }, setProgress, signal);
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      setProgress(null);
    }
  }

  async function takeBack(removal) {
    if (!unsaved.current) return;
    const { clipId, storageKey } = unsaved.current;
    await removal.run({ clipId });
    services.media.remove(storageKey).catch(noop);
    unsaved.current = null;
  }

  async function store({ video, teamId, ...caption }, signal) {
    const { uri, durationSec } = video;
    const isRepeat = unsaved.current?.uri === uri && unsaved.current.teamId === teamId;
    if (!isRepeat) {
      await takeBack(remove);
      const storageKey = await upload(video, signal);
      unsaved.current = storageKey && { uri, teamId, storageKey, clipId: services.newId() };
      if (signal.aborted) return false;
    }

    const { clipId, storageKey } = unsaved.current;
    const clip = { ...caption, gameId, teamIds, teamId, storageKey, durationSec, uploaderId: uid };
    await createClip(services.db, clipId, clip);
    if (isRepeat) await edit.run({ clipId, ...caption });
    unsaved.current = null;
    return true;
  }

  function save(values) {
    const controller = new AbortController();
    lastTry.current = { controller, outcome: store(values, controller.signal) };
    return lastTry.current.outcome;
  }

  const cancel = () => lastTry.current?.controller.abort();

  const leave = useEffectEvent(async () => {
    cancel();
    await lastTry.current?.outcome.catch(noop);
    await takeBack(abandon).catch(noop);
  });
  useEffect(() => () => void leave(), []);

  return { save, progress, cancel };
}
