import { changePasswordSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { CurrentPasswordField, NewPasswordField } from '@features/auth';
import { showToast } from '@shared/feedback';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';

export function ChangePasswordScreen() {
  const { t } = useTranslation('settings');
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: changePasswordSchema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: useServices().auth.changePassword,
    onDone() {
      showToast(t('password.changed'));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('password.title')}>
      <CurrentPasswordField
        form={form}
        label={t('password.current')}
        hint={t('password.currentHint')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField form={form} name="newPassword" />
    </FormScreen>
  );
}
