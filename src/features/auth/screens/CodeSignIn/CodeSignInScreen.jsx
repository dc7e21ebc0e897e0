import { codeSignInSchema, parseOrRefuse, resetPasswordSchema } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { useServices } from '@shared/libs/services.js';
import { CodeSteps } from '../../components/CodeSteps.jsx';
import { NewPasswordField } from '../../components/CredentialFields.jsx';
import { useSignInWithCode } from '../../services/authMutations.js';

export function CodeSignInScreen({ route: { params } }) {
  const { t } = useTranslation('auth');
  const { auth, serverSendsSms } = useServices();
  const signInWithCode = useSignInWithCode();
  const [unprovenAddress, setUnprovenAddress] = useState(null);

  async function signIn(proof) {
    if (proof.address === unprovenAddress) parseOrRefuse(resetPasswordSchema, proof);
    const { token, needsPassword } = await signInWithCode.run(proof);
    if (needsPassword) setUnprovenAddress(proof.address);
    else await auth.signInWithToken(token);
  }

  return (
    <CodeSteps
      purpose="signIn"
      address={params?.email}
      title={t('byCode.title')}
      intro={t(serverSendsSms ? 'byCode.introWithSms' : 'byCode.intro')}
      field={serverSendsSms && { label: t('emailOrPhone') }}
      schema={codeSignInSchema}
      submitLabel={t('signIn')}
      onSubmit={signIn}
    >
      {(form) =>
        form.getValues('address') === unprovenAddress && (
          <>
            <Notice icon="shield-lock-outline" text={t('byCode.firstProof')} />
            <NewPasswordField form={form} label={t('password')} autoFocus />
          </>
        )
      }
    </CodeSteps>
  );
}
