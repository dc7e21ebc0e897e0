import { isGranted, isMember } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';
import { QueryScreen, RowGroup, ScreenFrame, ScrollBody, Section, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { ExportRow } from '../../components/ExportRow.jsx';
import { StandingsExports } from '../../components/StandingsExports.jsx';

export function ExportScreen({ route }) {
  const { t } = useTranslation('transfer');
  const { access } = useSession();
  const { teamId } = route.params;
  const keepsKitty = isGranted(access, teamId, 'manageFinances');
  const rowOf = (name, action, icon) => (
    <ExportRow
      action={action}
      input={{ teamId }}
      icon={icon}
      title={t(`export.${name}`)}
      subtitle={t(`export.${name}Text`)}
    />
  );

  return (
    <QueryScreen title={t('export.title')} query={useTeam(teamId)} isAllowed={isMember(access, teamId)}>
      {(team) => (
        <ScreenFrame title={t('export.title')} glow={[team.colorPrimary]}>
          <ScrollBody>
            <Text tone="muted">{t('export.text')}</Text>
            <Section title={team.name}>
              <RowGroup>
                {rowOf('roster', 'exportRoster', 'account-group-outline')}
                {rowOf('schedule', 'exportSchedule', 'calendar-month-outline')}
                {rowOf('stats', 'exportStats', 'chart-box-outline')}
                {keepsKitty && rowOf('ledger', 'exportLedger', 'book-open-outline')}
                {keepsKitty && rowOf('charges', 'exportCharges', 'receipt-text-outline')}
              </RowGroup>
            </Section>
            {team.leagueIds.map((leagueId) => (
              <StandingsExports key={leagueId} leagueId={leagueId} />
            ))}
          </ScrollBody>
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
