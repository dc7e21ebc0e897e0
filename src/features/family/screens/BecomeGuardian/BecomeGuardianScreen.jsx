import { inviteCodeSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Text } from '@shared/components';
import { CodeField, FormScreen, useSchemaForm } from '@shared/forms';
import { useAcceptGuardianInvite } from '../../services/familyMutations.js';

export function BecomeGuardianScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('family');
  const form = useSchemaForm({
    schema: inviteCodeSchema,
    defaultValues: { code: params?.code ?? '' },
    onSubmit: useAcceptGuardianInvite().run,
    onDone: () => navigation.popTo('Family'),
  });
  return (
    <FormScreen form={form} title={t('invite.title')} submitLabel={t('accept.submit')}>
      <Text tone="muted">{t('accept.intro')}</Text>
      <CodeField form={form} label={t('accept.code')} hint={t('accept.codeHint')} />
    </FormScreen>
  );
}
