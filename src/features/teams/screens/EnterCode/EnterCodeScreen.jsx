import { inviteCodeSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { FormScreen, CodeField, useSchemaForm } from '@shared/forms';
import { useCheckInvite } from '../../services/teamMutations.js';

export function EnterCodeScreen({ navigation }) {
  const { t } = useTranslation('teams');
  const form = useSchemaForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    onSubmit: useCheckInvite().run,
    onDone: (_preview, { code }) => navigation.replace('JoinTeam', { code }),
  });
  return (
    <FormScreen form={form} title={t('join.title')} submitLabel={t('join.find')}>
      <CodeField
        form={form}

        label={t('join.code')}
        hint={t('join.codeHint')}
        autoFocus
      />
    </FormScreen>
  );
}
