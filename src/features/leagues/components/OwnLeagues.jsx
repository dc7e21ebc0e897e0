import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { QueryView, RowGroup, Section } from '@shared/components';
import { useMyLeagues } from '../services/leagueQueries.js';
import { LeagueRow } from './LeagueRow.jsx';

/** For the Home of an organizer who is on no team. */
export function OwnLeagues() {
  const { t } = useTranslation('leagues');
  return (
    <Section title={t('own')}>
      <QueryView query={useMyLeagues()}>
        {(leagues) => (
          <RowGroup>
            {sortBy(leagues, ['name']).map((league) => (
              <LeagueRow key={league.id} league={league} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
