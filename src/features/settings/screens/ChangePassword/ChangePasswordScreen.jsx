import { changePasswordByCodeSchema, changePasswordSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField, useResetPassword } from '@features/auth';
import { showToast } from '@shared/feedback';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { ProofField } from '../../components/ProofField.jsx';

export function ChangePasswordScreen() {
  const { t } = useTranslation('settings');
  const { auth } = useServices();
  const { email, provenEmail } = useSession().user;
  const goBack = useGoBack();
  const resetPassword = useResetPassword();
  const [usesCode, setUsesCode] = useState(false);

  async function changeByCode({ code, newPassword }) {
    const { token } = await resetPassword.run({ address: email, code, password: newPassword });
    await auth.signInWithToken(token);
  }

  const form = useSchemaForm({
    schema: usesCode ? changePasswordByCodeSchema : changePasswordSchema,
    defaultValues: { password: '', code: '', newPassword: '' },
    onSubmit: usesCode ? changeByCode : auth.changePassword,
    onDone() {
      showToast(t('password.changed'));
      goBack();
    },
  });
  // An address's first code ends every session, this one too, so it is asked for at sign-in.
  const ifForgotten = provenEmail
    ? { onCodeSent: () => setUsesCode(true) }
    : { hint: t('password.currentHint') };

  return (
    <FormScreen form={form} title={t('password.title')}>
      <ProofField
        form={form}
        purpose="password"
        usesCode={usesCode}
        label={t('password.current')}
        onSubmitEditing={() => form.setFocus('newPassword')}
        {...ifForgotten}
      />
      <NewPasswordField form={form} name="newPassword" />
    </FormScreen>
  );
}
