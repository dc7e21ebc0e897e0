import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@shared/components';

export function NoTeams({ title }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  return (
    <BlankSlate
      icon="hockey-sticks"
      title={title ?? t('emptyTitle')}
      text={t('emptyText')}
      action={{ label: t('createFirst'), onPress: () => navigation.navigate('NewTeam') }}
      secondAction={{ label: t('joinWithCode'), onPress: () => navigation.navigate('EnterCode') }}
    />
  );
}
