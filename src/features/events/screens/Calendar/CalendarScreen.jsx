import { sortBy } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoTeams, useTeams } from '@features/teams';
import { Chip, ChipRow, ScreenFrame, ScrollBody } from '@shared/components';
import { Schedule } from '../../components/Schedule.jsx';
import { useCalendarTeamIds } from '../../hooks/useAgenda.js';

export function CalendarScreen({ Mark }) {
  const { t } = useTranslation('events');
  const teamIds = useCalendarTeamIds();
  const { data: teams = [] } = useTeams(teamIds);
  const [chosenId, choose] = useState(null);
  const chosen = teams.find(({ id }) => id === chosenId);

  const filter = teamIds.length > 1 && (
    <ChipRow scrolls role="radiogroup" aria-label={t('form.team')}>
      <Chip label={t('allTeams')} selected={!chosen} onPress={() => choose(null)} />
      {sortBy(teams, ['archived', 'name']).map((team) => (
        <Chip key={team.id} label={team.name} selected={team === chosen} onPress={() => choose(team.id)} />
      ))}
    </ChipRow>
  );

  return (
    <ScreenFrame title={t('title')} glow={chosen && [chosen.colorPrimary]}>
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
