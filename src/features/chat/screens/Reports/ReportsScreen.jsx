import { useTranslation } from 'react-i18next';
import { useReadOnSight } from '@features/notifications';
import { BlankSlate, LongList, QueryView, ScreenFrame } from '@shared/components';
import { useTeammates } from '../../hooks/useTeammates.js';
import { useReports } from '../../services/chatQueries.js';
import { ReportCard } from './components/ReportCard.jsx';

/** A team's reports, or with no team, the reports of direct threads for a moderator. */
export function ReportsScreen({ route: { params: { teamId = null } = {} } }) {
  const { t } = useTranslation('chat');
  const pages = useReports(teamId);
  const teammates = useTeammates(teamId ? [teamId] : []);
  useReadOnSight('chat', teamId ?? 'reports');

  const empty = (
    <BlankSlate
      icon="flag-outline"
      title={t('report.emptyTitle')}
      text={t(teamId ? 'report.emptyText' : 'report.emptyDirect')}
    />
  );
  return (
    <ScreenFrame title={t('report.title')}>
      <QueryView query={pages} empty={empty}>
        {(reports) => (
          <LongList
            data={reports}
            pages={pages}
            renderItem={({ item }) => <ReportCard key={item.id} report={item} teammates={teammates} />}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
