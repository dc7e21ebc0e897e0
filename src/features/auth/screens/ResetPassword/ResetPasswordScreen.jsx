import { resetPasswordSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '@shared/libs/services.js';
import { CodeSteps } from '../../components/CodeSteps.jsx';
import { NewPasswordField } from '../../components/CredentialFields.jsx';
import { useResetPassword } from '../../services/authMutations.js';

export function ResetPasswordScreen({ route: { params } }) {
  const { t } = useTranslation('auth');
  const { auth } = useServices();
  return (
    <CodeSteps
      purpose="password"
      address={params?.email}
      title={t('reset.title')}
      intro={t('reset.intro')}
      schema={resetPasswordSchema}
      submitLabel={t('reset.submit')}
      onSubmit={useResetPassword().run}
      onDone={({ token }) => auth.signInWithToken(token)}
    >
      {(form) => <NewPasswordField form={form} />}
    </CodeSteps>
  );
}
