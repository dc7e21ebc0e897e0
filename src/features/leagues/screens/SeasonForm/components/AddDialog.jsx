import { useTranslation } from 'react-i18next';
import { AfterFirstFrame, Button, Dialog } from '@shared/components';
import { SubmitButton, useSchemaForm } from '@shared/forms';

/** A small form that adds to a list in the season's form. */
export function AddDialog({ title, schema, defaultValues, Fields, onAdd, onClose }) {
  const { t } = useTranslation('leagues');
  // A field's `onChange` can resolve to false, which the form would take for "not saved".
  const form = useSchemaForm({
    schema,
    defaultValues,
    onSubmit: (values) => void onAdd(values),
    onDone: onClose,
  });
  return (
    <Dialog title={title} hasCancel onDismiss={onClose}>
      <AfterFirstFrame>
        <Fields form={form} />
      </AfterFirstFrame>
      <SubmitButton form={form} label={t('ice.submit')} />
      <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
    </Dialog>
  );
}
