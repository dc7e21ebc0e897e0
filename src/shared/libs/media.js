import { Refusal } from '@rinkday/domain';

const KB = 1024;
const MB = 1024 * KB;

export const formatBytes = (bytes) =>
  bytes < MB ? `${Math.ceil(bytes / KB)} KB` : `${Number((bytes / MB).toFixed(1))} MB`;

/** 'image', 'video' or 'document'. */
export const mediaKindOf = (mimeType) => /^(image|video)\//.exec(mimeType)?.[1] ?? 'document';

/** Refuses a file that a MediaStore's `accepts` rules out. */
export function requireAccepted({ kinds, maxBytes }, { mimeType, size }) {
  if (!kinds.includes(mediaKindOf(mimeType))) throw new Refusal('refusal.fileKind');
  if (size > maxBytes)
    throw new Refusal('refusal.fileTooLarge', { params: { limit: formatBytes(maxBytes) } });
}

/** Waits for a step of an upload, and rejects as soon as the AbortSignal, if there is one, fires. */
export const unlessCancelled = (step, signal) =>
  new Promise((resolve, reject) => {
    const cancel = () => reject(new Refusal('refusal.uploadCancelled'));
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel);
    step.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
