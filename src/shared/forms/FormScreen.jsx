import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, ScreenFrame, ScrollBody } from '../components/index.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/** The form's button, with its progress and with the reason why it last failed. */
export function SubmitButton({ form, ...props }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {form.failure && <Notice tone="danger" text={form.failure} />}
      <Button busy={isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}

function LeaveGuard({ form }) {
  useLeaveGuard(useFormState({ control: form.control }).isDirty, form.wasJustSaved);
}

/** A screen that is one form: its button is pinned, below any `status`, and leaving with changes asks first. */
export function FormScreen({ form, submitLabel, status, children, ...frame }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });

  const footer = (
    <>
      {Object.keys(errors).length > 0 && !form.failure && (
        <Notice tone="danger" text={t('form.checkFields')} />
      )}
      {status}
      <SubmitButton form={form} label={submitLabel ?? t('action.save')} />
    </>
  );
  return (
    <>
      <LeaveGuard form={form} />
      <ScreenFrame footer={footer} {...frame}>
        <ScrollBody>{children}</ScrollBody>
      </ScreenFrame>
    </>
  );
}
