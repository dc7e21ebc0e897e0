import { useTranslation } from 'react-i18next';
import { ScreenFrame, ScrollBody, Text } from '@shared/components';
import { StandingsExports } from '../../components/StandingsExports.jsx';

export function LeagueExportScreen({ route: { params } }) {
  const { t } = useTranslation('transfer');
  return (
    <ScreenFrame title={t('export.title')}>
      <ScrollBody>
        <Text tone="muted">{t('export.text')}</Text>
        <StandingsExports leagueId={params.leagueId} />
      </ScrollBody>
    </ScreenFrame>
  );
}
