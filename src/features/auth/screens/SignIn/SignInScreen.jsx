import { signInSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollBody } from '@shared/components';
import { EmailField, PasswordField, SubmitButton, useSchemaForm } from '@shared/forms';
import { useServices } from '@shared/libs/services.js';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: auth.signIn,
  });
  return (
    <ScreenFrame title={t('signIn')} footer={<SubmitButton form={form} label={t('signIn')} />}>
      <ScrollBody>
        <EmailField
          form={form}
          name="email"
          label={t('email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          form={form}
          name="password"
          label={t('password')}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
