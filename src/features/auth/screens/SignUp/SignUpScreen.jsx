import { signUpSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button, ScreenFrame, ScrollBody } from '@shared/components';
import { EmailField, SubmitButton, useSchemaForm } from '@shared/forms';
import { useServices } from '@shared/libs/services.js';
import { NewPasswordField } from '../../components/CredentialFields.jsx';
import { StepHeading } from '../../components/StepHeading.jsx';

export function SignUpScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: auth.signUp,
  });
  return (
    <ScreenFrame footer={<SubmitButton form={form} label={t('next')} />}>
      <ScrollBody>
        <StepHeading step={1} title={t('yourAccount')} />
        <EmailField
          form={form}
          name="email"
          label={t('email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField form={form} label={t('password')} />
        <Button kind="quiet" label={t('haveAccount')} onPress={() => navigation.replace('SignIn')} />
      </ScrollBody>
    </ScreenFrame>
  );
}
