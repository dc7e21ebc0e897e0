import { teamsOfLeague } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionsMenu, ScreenFrame, SectionedList } from '@shared/components';
import { showToast } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { LeagueGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useWithdrawInvites } from '../../services/leagueMutations.js';
import { useOrganizes } from '../../services/leagueQueries.js';
import { askingOption } from '../../utils/agreesTo.js';
import { AddToLeague } from './components/AddToLeague.jsx';
import { LeagueTeamRow } from './components/LeagueTeamRow.jsx';
import { NameTeamDialog } from './components/NameTeamDialog.jsx';
import { OrganizerRow } from './components/OrganizerRow.jsx';

function InvitesMenu({ leagueId }) {
  const { t } = useTranslation('leagues');
  const { attempt } = useWithdrawInvites();
  const withdraw = () => attempt({ leagueId }, () => showToast(t('members.withdrawn')));
  const option = askingOption('members.withdraw', 'link-off', withdraw, { destructive: true });
  return <OptionsMenu title={t('members.title')} options={[option]} />;
}

export function LeagueTeamsScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');
  const { newId } = useServices();
  const { leagueId } = params;
  const isOrganizer = useOrganizes(leagueId);
  const [named, setNamed] = useState(null);

  function renderLeague(league) {
    const teams = teamsOfLeague(league);
    const isSettingUp = isOrganizer && !league.currentSeasonId && teams.length >= 2;
    return (
      <ScreenFrame
        title={t('members.title')}
        glow={LEAGUE_GLOW}
        actions={isOrganizer && <InvitesMenu leagueId={leagueId} />}
        footer={
          isSettingUp && (
            <Button label={t('action.done')} onPress={() => navigation.popTo('League', { leagueId })} />
          )
        }
      >
        <SectionedList
          header={
            isOrganizer ? (
              <AddToLeague league={league} onAddByName={() => setNamed({ id: newId(), name: '' })} />
            ) : null
          }
          sections={[
            { title: t('teamCount', { count: teams.length }), rows: teams },
            {
              title: t('members.organizers'),
              rows: league.organizerIds.map((id) => ({ id, isPerson: true })),
            },
          ]}
          renderRow={(row) =>
            row.isPerson ? (
              <OrganizerRow league={league} userId={row.id} />
            ) : (
              <LeagueTeamRow league={league} team={row} onRename={() => setNamed(row)} />
            )
          }
        />
        {named && <NameTeamDialog league={league} team={named} onClose={() => setNamed(null)} />}
      </ScreenFrame>
    );
  }

  return (
    <LeagueGate leagueId={leagueId} title={t('members.title')}>
      {renderLeague}
    </LeagueGate>
  );
}
