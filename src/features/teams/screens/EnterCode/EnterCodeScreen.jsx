import { useTranslation } from 'react-i18next';
import { CodeLookUp } from '../../components/CodeLookUp.jsx';
import { useCheckInvite } from '../../services/teamMutations.js';

export function EnterCodeScreen({ navigation }) {
  const { t } = useTranslation('teams');
  return (
    <CodeLookUp
      title={t('join.title')}
      label={t('join.code')}
      hint={t('join.codeHint')}
      submitLabel={t('join.find')}
      check={useCheckInvite().run}
      onFound={(code) => navigation.replace('JoinTeam', { code })}
    />
  );
}
