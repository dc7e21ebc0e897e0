import { TEAM_COLORS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useGoBack, useNewId } from '@shared/hooks';
import { deviceCurrency } from '@shared/libs/deviceCurrency.js';
import { deviceTimeZone } from '@shared/libs/formatTime.js';
import { TeamGate } from '../../components/TeamGate.jsx';
import { useCreateTeam, useUpdateTeam } from '../../services/teamMutations.js';
import { TeamForm } from './components/TeamForm.jsx';

function blankTeam(id) {
  return {
    id,
    name: '',
    abbr: '',
    colorPrimary: TEAM_COLORS.blue,
    colorSecondary: null,
    logoKey: null,
    currency: deviceCurrency(),
    timeZone: deviceTimeZone(),
    adult: false,
    plays: true,
  };
}

export function NewTeamScreen({ navigation }) {
  const { t } = useTranslation('teams');
  return (
    <TeamForm
      isNew
      title={t('form.newTitle')}
      submitLabel={t('form.submit')}
      team={blankTeam(useNewId())}
      onSubmit={useCreateTeam().run}
      onDone={({ teamId }) => navigation.replace('Team', { teamId })}
    />
  );
}

export function EditTeamScreen({ route }) {
  const { t } = useTranslation('teams');
  const { run } = useUpdateTeam();
  const goBack = useGoBack();
  return (
    <TeamGate teamId={route.params.teamId} permission="manageTeam" title={t('form.editTitle')}>
      {(team) => <TeamForm title={t('form.editTitle')} team={team} onSubmit={run} onDone={goBack} />}
    </TeamGate>
  );
}
