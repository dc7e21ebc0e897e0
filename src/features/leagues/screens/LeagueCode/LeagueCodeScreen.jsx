import { inviteCodeSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { FormScreen, CodeField, useSchemaForm } from '@shared/forms';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useCheckLeagueInvite } from '../../services/leagueMutations.js';

export function LeagueCodeScreen({ navigation }) {
  const { t } = useTranslation('leagues');
  const form = useSchemaForm({
    schema: inviteCodeSchema,
    defaultValues: { code: '' },
    onSubmit: useCheckLeagueInvite().run,
    onDone: (_invite, { code }) => navigation.replace('JoinLeague', { code }),
  });
  return (
    <FormScreen form={form} title={t('join.title')} glow={LEAGUE_GLOW} submitLabel={t('join.find')}>
      <CodeField
        form={form}

        label={t('join.code')}
        hint={t('join.codeHint')}
        autoFocus
      />
    </FormScreen>
  );
}
