import { isMember } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ChatTab, MessageIconButton } from '@features/chat';
import { ClipsButton } from '@features/clips';
import { EventsTab } from '@features/events';
import { FinancesTab } from '@features/finances';
import { StatsTab } from '@features/stats';
import { RosterTab, TeamMenu, TeamNotice, TeamTitle, useTeam } from '@features/teams';
import { useTransferOptions } from '@features/transfer';
import { AfterFirstFrame, QueryView, ScreenFrame, UnderlineTabs } from '@shared/components';
import { useSession } from '@shared/session';

const Roster = ({ team }) => <RosterTab team={team} SpotAction={MessageIconButton} />;
const Events = ({ team }) => <EventsTab team={team} Mark={ClipsButton} />;

const TABS = [
  { value: 'roster', Content: Roster, isFor: () => true },
  { value: 'events', Content: Events, isFor: (access, teamId) => teamId in access.teams },
  { value: 'finances', Content: FinancesTab, isFor: isMember },
  { value: 'chat', Content: ChatTab, isFor: (access, teamId) => teamId in access.teams },
  { value: 'stats', Content: StatsTab, isFor: isMember },
];

export function TeamScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('app');
  const { access } = useSession();
  const teamQuery = useTeam(params.teamId);
  const team = teamQuery.data;
  const transferOptions = useTransferOptions(params.teamId);
  const offered = TABS.filter(({ isFor }) => isFor(access, params.teamId));
  const { value, Content } = offered.find((tab) => tab.value === params.tab) ?? offered[0];

  return (
    <ScreenFrame
      title={team && <TeamTitle team={team} />}
      syncsOffline={value === 'chat'}
      glow={[team?.colorPrimary]}
      actions={team && <TeamMenu team={team} moreOptions={transferOptions} />}
    >
      <QueryView query={teamQuery}>
        {() => (
          <>
            {offered.length > 1 && (
              <UnderlineTabs
                options={offered.map((tab) => ({ value: tab.value, label: t(`teamTab.${tab.value}`) }))}
                value={value}
                onChange={(tab) => navigation.setParams({ tab })}
              />
            )}
            <TeamNotice team={team} />
            <AfterFirstFrame key={value}>
              <Content team={team} />
            </AfterFirstFrame>
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
