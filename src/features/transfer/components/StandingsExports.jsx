import { useTranslation } from 'react-i18next';
import { useLeague, useSeasons } from '@features/leagues';
import { ListRow, QueryView, RowGroup, Section, Text } from '@shared/components';
import { combineQueries } from '@shared/data';
import { ExportRow } from './ExportRow.jsx';

export function StandingsExports({ leagueId }) {
  const { t } = useTranslation('transfer');
  const pages = useSeasons(leagueId);
  const query = combineQueries([useLeague(leagueId), pages]);

  function renderSeasons([league, seasons]) {
    const published = seasons.filter(({ state }) => state !== 'draft');
    return (
      <Section title={league.name}>
        {published.length === 0 && <Text tone="muted">{t('export.noSeasons')}</Text>}
        <RowGroup>
          {published.map(({ id, name }) => (
            <ExportRow
              key={id}
              action="exportStandings"
              input={{ seasonId: id }}
              icon="trophy-outline"
              title={t('export.standings')}
              subtitle={name}
            />
          ))}
          {pages.hasMore && <ListRow title={t('action.showMore')} trailing={null} onPress={pages.loadMore} />}
        </RowGroup>
      </Section>
    );
  }

  return <QueryView query={query}>{renderSeasons}</QueryView>;
}
