import { useTranslation } from 'react-i18next';
import { useReadOnSight } from '@features/notifications';
import { BlankSlate, LongList, QueryView, ScreenFrame } from '@shared/components';
import { useTeammates } from '../../hooks/useTeammates.js';
import { useReports } from '../../services/chatQueries.js';
import { ReportCard } from './components/ReportCard.jsx';

export function ReportsScreen({ route: { params } }) {
  const { t } = useTranslation('chat');
  const pages = useReports(params.teamId);
  const teammates = useTeammates([params.teamId]);
  useReadOnSight('chat', params.teamId);

  const empty = (
    <BlankSlate icon="flag-outline" title={t('report.emptyTitle')} text={t('report.emptyText')} />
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
