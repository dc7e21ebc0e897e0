import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, ScreenFrame } from '@shared/components';
import { useLeaveGuard } from '@shared/forms';

/** A step's frame. `action` is its pinned button, and `onCancel` leads back to the preview. */
export function StepFrame({ flow, action, onCancel, hasDraft = false, children }) {
  const { t } = useTranslation('transfer');
  const isUnderWay = Boolean(flow.preview) && !flow.result;
  const hasUnsaved = isUnderWay && flow.preview.counts.create + flow.preview.counts.change > 0;
  useLeaveGuard(hasDraft || hasUnsaved);

  const wayOut = onCancel
    ? { icon: 'close', label: t('action.cancel'), onPress: onCancel }
    : { icon: 'restart', label: t('source.another'), onPress: flow.startOver };
  const footer = (
    <>
      {flow.failure && <Notice tone="danger" text={flow.failure} />}
      {action && <Button busy={flow.isReading || flow.isSaving} {...action} />}
    </>
  );
  return (
    <ScreenFrame
      title={t(`${flow.kind}.title`)}
      glow={[flow.team.colorPrimary]}
      actions={isUnderWay && <IconButton {...wayOut} />}
      footer={(action || flow.failure) && footer}
    >
      {children}
    </ScreenFrame>
  );
}
