import { useTranslation } from 'react-i18next';
import { CodeLookUp } from '@features/teams';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useCheckLeagueInvite } from '../../services/leagueMutations.js';

export function LeagueCodeScreen({ navigation }) {
  const { t } = useTranslation('leagues');
  return (
    <CodeLookUp
      title={t('join.title')}
      glow={LEAGUE_GLOW}
      label={t('join.code')}
      hint={t('join.codeHint')}
      submitLabel={t('join.find')}
      check={useCheckLeagueInvite().run}
      onFound={(code) => navigation.replace('JoinLeague', { code })}
    />
  );
}
