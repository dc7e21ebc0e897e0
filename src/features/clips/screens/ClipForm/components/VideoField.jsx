import { CLIP_LIMITS, formatSeconds, requireClipFits } from '@rinkday/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@shared/components';
import { FieldShell, useField } from '@shared/forms';
import { describeError } from '@shared/libs/errors.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { formatBytes } from '@shared/libs/media.js';
import { pickVideo } from '@shared/libs/pickMedia.js';
import { useServices } from '@shared/libs/services.js';

/** A video from the library. One that is too long or too large is refused as it is picked. */
export function VideoField({ form, name }) {
  const { t } = useTranslation('clips');
  const { files } = useServices();
  const { value: video, onChange, error } = useField(form, name);

  async function pick() {
    const picked = await pickVideo(files);
    if (!picked) return;
    requireClipFits(picked);
    onChange(picked);
  }
  const picking = useMutation({ mutationFn: () => form.waitFor(pick()) });

  return (
    <FieldShell
      label={t('form.video')}
      hint={t('form.limits', CLIP_LIMITS)}
      error={picking.error ? describeError(picking.error) : error}
    >
      <RowGroup>
        <ListRow
          icon={video ? 'video-check-outline' : 'video-plus-outline'}
          title={video?.name ?? t('form.pick')}
          subtitle={video && joinFacts(formatSeconds(video.durationSec), formatBytes(video.size))}
          disabled={picking.isPending}
          onPress={() => picking.mutate()}
        />
      </RowGroup>
    </FieldShell>
  );
}
