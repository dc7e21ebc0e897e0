import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoTeams, useTeams } from '@features/teams';
import { ChipFilter, ScreenFrame, ScrollBody } from '@shared/components';
import { Schedule } from '../../components/Schedule.jsx';
import { useCalendarTeamIds } from '../../hooks/useAgenda.js';

export function CalendarScreen({ Mark }) {
  const { t } = useTranslation('events');
  const teamIds = useCalendarTeamIds();
  const { data: teams = [] } = useTeams(teamIds);
  const [chosenId, choose] = useState(null);
  const chosen = teams.find(({ id }) => id === chosenId);

  const filter = teamIds.length > 1 && (
    <ChipFilter
      label={t('form.team')}
      options={[
        { value: null, label: t('allTeams') },
        ...sortBy(teams, ['archived', 'name']).map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={chosen?.id ?? null}
      onChange={choose}
    />
  );

  return (
    <ScreenFrame glow={chosen && [chosen.colorPrimary]}>
      {teamIds.length > 0 ? (
        <Schedule teamIds={chosen ? [chosen.id] : teamIds} filter={filter} Mark={Mark} />
      ) : (
        <ScrollBody>
          <NoTeams title={t('empty.noTeam')} />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
