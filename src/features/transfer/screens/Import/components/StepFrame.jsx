import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Notice, ScreenFrame } from '@shared/components';
import { useLeaveGuard } from '@shared/forms';

/** Rows that were typed or pasted exist nowhere else, even while none of them can be imported. */
function hasUnsaved({ source, preview: { counts, questions } }) {
  return counts.create + counts.change + (source.pasted ? counts.skip + questions.length : 0) > 0;
}

/** A step's frame. `action` is its pinned button, and `onCancel` leads back to the preview, as Back then does. */
export function StepFrame({ flow, action, onCancel, hasDraft = false, children }) {
  const { t } = useTranslation('transfer');
  const isUnderWay = Boolean(flow.preview) && !flow.result;
  useLeaveGuard(!onCancel && (hasDraft || (isUnderWay && hasUnsaved(flow))));
  usePreventRemove(Boolean(onCancel), () => onCancel());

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
