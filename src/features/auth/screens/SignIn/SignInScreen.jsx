import { signInSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFrame, ScrollBody } from '@shared/components';
import { EmailField, SubmitButton, useSchemaForm } from '@shared/forms';
import { useServices } from '@shared/libs/services.js';
import { CurrentPasswordField } from '../../components/CredentialFields.jsx';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: auth.signIn,
  });
  const opening = (route) => () => navigation.navigate(route, { email: form.getValues('email') });
  return (
    <ScreenFrame title={t('signIn')} footer={<SubmitButton form={form} label={t('signIn')} />}>
      <ScrollBody>
        <EmailField
          form={form}
          name="email"
          label={t('email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <CurrentPasswordField form={form} />
        <Button
          kind="secondary"
          icon="email-fast-outline"
          label={t('byCode.title')}
          onPress={opening('CodeSignIn')}
        />
        <Button kind="quiet" label={t('reset.forgot')} onPress={opening('ResetPassword')} />
      </ScrollBody>
    </ScreenFrame>
  );
}
