import { keepsProfile, profileSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { PersonFields } from '@features/auth';
import { QueryScreen } from '@shared/components';
import { FormScreen, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useSession } from '@shared/session';
import { useUpdateProfile } from '../../services/familyMutations.js';
import { useFamilyMember } from '../../services/familyQueries.js';

function PersonForm({ person: { id, displayName, city, position, hand }, isSelf }) {
  const { t } = useTranslation('family');
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { userId: id, displayName, city, position, hand },
    onSubmit: useUpdateProfile().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t('editProfile')}>
      <PersonFields form={form} isSelf={isSelf} />
    </FormScreen>
  );
}

export function EditPersonScreen({ route: { params } }) {
  const { t } = useTranslation('family');
  const { uid } = useSession();
  const query = useFamilyMember(params.userId);
  return (
    <QueryScreen
      title={t('editProfile')}
      query={query}
      isAllowed={!query.data || keepsProfile(uid, query.data)}
    >
      {(person) => <PersonForm person={person} isSelf={person.id === uid} />}
    </QueryScreen>
  );
}
