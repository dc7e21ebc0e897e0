import { useNavigation } from '@react-navigation/native';
import { acceptLeagueInviteSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { BlankSlate, QueryScreen, ScreenFrame } from '@shared/components';
import { combineQueries } from '@shared/data';
import { ChoiceField, FormScreen, useSchemaForm } from '@shared/forms';
import { describeError } from '@shared/libs/errors.js';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useManagedTeams } from '../../hooks/useManagedTeams.js';
import { useAcceptLeagueInvite } from '../../services/leagueMutations.js';
import { useLeagueInvite } from '../../services/leagueQueries.js';

function AcceptForm({ code, invite: { league, purpose, team }, ownTeams }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const entersTeam = purpose === 'team';
  const form = useSchemaForm({
    schema: acceptLeagueInviteSchema,
    defaultValues: { code, teamId: entersTeam && ownTeams.length === 1 ? ownTeams[0].id : null },
    onSubmit: useAcceptLeagueInvite().run,
    onDone: ({ leagueId }) => navigation.replace('League', { leagueId }),
  });
  return (
    <FormScreen form={form} title={t('join.title')} glow={LEAGUE_GLOW} submitLabel={t(`join.${purpose}`)}>
      <BlankSlate
        icon="trophy-outline"
        title={league.name}
        text={t(`join.${purpose}Text`, { team: team?.name })}
      />
      {entersTeam && (
        <ChoiceField
          form={form}
          name="teamId"
          label={t('join.whichTeam')}
          options={ownTeams.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormScreen>
  );
}

export function JoinLeagueScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');
  const query = combineQueries([useLeagueInvite(params.code), useManagedTeams()]);
  const signpost = (name, text, onPress) => (
    <ScreenFrame title={t('join.title')} glow={LEAGUE_GLOW}>
      <BlankSlate
        icon="ticket-outline"
        title={t(`join.${name}Title`)}
        text={text}
        action={{ label: t(`join.${name}`), onPress }}
      />
    </ScreenFrame>
  );

  function renderInvite([invite, ownTeams]) {
    const { id: leagueId, name } = invite.league;
    if (invite.isAccepted)
      return signpost('accepted', name, () => navigation.replace('League', { leagueId }));
    if (invite.purpose === 'team' && ownTeams.length === 0)
      return signpost('noTeam', t('join.noTeamText', { league: name }), () => navigation.navigate('NewTeam'));
    return <AcceptForm code={params.code} invite={invite} ownTeams={ownTeams} />;
  }

  if (query.error?.field === 'code')
    return signpost('badCode', describeError(query.error), () => navigation.replace('LeagueCode'));
  return (
    <QueryScreen title={t('join.title')} query={query}>
      {renderInvite}
    </QueryScreen>
  );
}
