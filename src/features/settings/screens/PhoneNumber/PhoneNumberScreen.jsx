import { provePhoneSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { CodeSteps } from '@features/auth';
import { QueryScreen } from '@shared/components';
import { useGoBack } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';
import { useProvePhone } from '../../services/settingsMutations.js';

export function PhoneNumberScreen() {
  const { t } = useTranslation('settings');
  const { serverSendsSms } = useServices();
  const provePhone = useProvePhone();
  const goBack = useGoBack();
  if (!serverSendsSms) return <QueryScreen title={t('phone.title')} isAllowed={false} />;
  return (
    <CodeSteps
      purpose="phone"
      title={t('phone.heading')}
      intro={t('phone.intro')}
      field={{ label: t('phone.title'), hint: t('problem.phone'), inputMode: 'tel', autoComplete: 'tel' }}
      schema={provePhoneSchema}
      submitLabel={t('phone.submit')}
      onSubmit={provePhone.run}
      onDone={goBack}
    />
  );
}
