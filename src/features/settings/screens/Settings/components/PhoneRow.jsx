import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemovePhone } from '@features/settings/services/settingsMutations.js';
import { Button, ListRow } from '@shared/components';
import { askToConfirm } from '@shared/feedback';

export function PhoneRow({ phone }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const removePhone = useRemovePhone();

  async function remove() {
    const question = {
      title: t('phone.removeTitle'),
      text: t('phone.removeText'),
      confirmLabel: t('action.remove'),
    };
    if (await askToConfirm({ ...question, destructive: true })) removePhone.attempt();
  }

  return (
    <ListRow
      icon="phone-outline"
      title={t(phone ? 'phone.title' : 'phone.add')}
      subtitle={phone}
      onPress={() => navigation.navigate('PhoneNumber')}
      actions={
        phone && (
          <Button
            compact
            kind="secondary"
            label={t('action.remove')}
            busy={removePhone.isPending}
            onPress={remove}
          />
        )
      }
    />
  );
}
