import { Refusal } from '@rinkday/domain';
import { useMutation } from '@tanstack/react-query';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';

/** A mutation that hands a stored file to the phone's share sheet, which can show, save or forward it. */
export function useShareAttachment() {
  const { media, sharing } = useServices();
  return useMutation({
    async mutationFn({ storageKey, name, mimeType }) {
      const url = await media.urlFor(storageKey);
      if (!url) throw new Refusal('refusal.fileMissing');
      await sharing.shareStored({ url, name, mimeType });
    },
    onError: showError,
  });
}
