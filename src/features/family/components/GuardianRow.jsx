import { useNavigation } from '@react-navigation/native';
import { firstNameOf, mayRemoveGuardian } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, ListRow } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useGoBack } from '@shared/hooks';
import { useProfile, useSession } from '@shared/session';
import { useRemoveGuardian } from '../services/familyMutations.js';

export function GuardianRow({ child, guardianId }) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { uid, user } = useSession();
  const { data: profile } = useProfile(guardianId);
  const removeGuardian = useRemoveGuardian();
  const isSelf = guardianId === uid;
  const name = isSelf ? user.displayName : (profile?.name ?? t('guardian.unnamed'));
  const label = t(isSelf ? 'guardian.stepDown' : 'action.remove');

  async function remove() {
    const names = { name, child: firstNameOf(child) };
    const question = {
      title: t(isSelf ? 'guardian.stepDownTitle' : 'guardian.removeTitle', names),
      text: t('guardian.removeText', names),
      confirmLabel: label,
    };
    if (await askToConfirm({ ...question, destructive: true }))
      removeGuardian.attempt({ childId: child.id, guardianId }, () => isSelf && goBack());
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={isSelf && t('person.you')}
      onPress={() => navigation.navigate('Person', { userId: guardianId })}
      actions={
        mayRemoveGuardian(uid, child, guardianId) && (
          <Button compact kind="secondary" label={label} busy={removeGuardian.isPending} onPress={remove} />
        )
      }
    />
  );
}
