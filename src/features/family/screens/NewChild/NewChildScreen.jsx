import { childSchema, firstNameOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { PersonFields } from '@features/auth';
import { Notice } from '@shared/components';
import { showToast } from '@shared/feedback';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack, useNewId } from '@shared/hooks';
import { useFamily, useSession } from '@shared/session';
import { useAddChild } from '../../services/familyMutations.js';

export function NewChildScreen() {
  const { t } = useTranslation('family');
  const { city } = useSession().user;
  const { actAs } = useFamily();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: childSchema,
    defaultValues: { userId: useNewId(), displayName: '', birthDate: '', city, position: 'F', hand: 'L' },
    onSubmit: useAddChild().run,
    onDone({ userId }, child) {
      actAs(userId);
      showToast(t('nowActing', { name: firstNameOf(child) }));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t('add')} submitLabel={t('addSubmit')}>
      <PersonFields form={form} isNew />
      <Notice icon="shield-lock-outline" text={t('protected')} />
    </FormScreen>
  );
}
