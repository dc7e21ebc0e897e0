import { contactPhoneSchema, provePhoneSchema, shownPhoneOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { CodeSteps } from '@features/auth';
import { Text } from '@shared/components';
import { FormScreen, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { useProvePhone, useSaveContactPhone } from '../../services/settingsMutations.js';

function ProvenNumber({ number, field }) {
  const { t } = useTranslation('settings');
  return (
    <CodeSteps
      purpose="phone"
      address={number}
      title={t('phone.heading')}
      intro={t('phone.intro')}
      field={field}
      schema={provePhoneSchema}
      submitLabel={t('phone.submit')}
      onSubmit={useProvePhone().run}
      onDone={useGoBack()}
    />
  );
}

function ContactNumber({ number, field }) {
  const { t } = useTranslation('settings');
  const form = useSchemaForm({
    schema: contactPhoneSchema,
    defaultValues: { address: number },
    onSubmit: useSaveContactPhone().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t('phone.heading')} submitLabel={t('phone.submit')}>
      <Text tone="muted">{t('phone.contactIntro')}</Text>
      <TextField form={form} name="address" onSubmitEditing={form.submit} {...field} />
    </FormScreen>
  );
}

/** With no SMS sender nothing can prove a number, so it is only a contact and signs nobody in. */
export function PhoneNumberScreen() {
  const { t } = useTranslation('settings');
  const Screen = useServices().serverSendsSms ? ProvenNumber : ContactNumber;
  return (
    <Screen
      number={shownPhoneOf(useSession().user) ?? ''}
      field={{ label: t('phone.title'), hint: t('problem.phone'), inputMode: 'tel', autoComplete: 'tel' }}
    />
  );
}
