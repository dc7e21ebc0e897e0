import { stageToPlan } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@shared/components';
import { SeasonGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useSchedule } from '../../services/leagueQueries.js';
import { DraftSchedule } from './components/DraftSchedule.jsx';
import { PlanStage } from './components/PlanStage.jsx';
import { PublishedSchedule } from './components/PublishedSchedule.jsx';
import { SeasonMenu } from './components/SeasonMenu.jsx';

/** The organizer's view of a season. It opens on what is next: planning a stage, its draft, or the published games. */
export function ScheduleScreen({ route: { params } }) {
  const { t } = useTranslation('leagues');
  const query = useSchedule(params.seasonId);

  function renderSchedule({ league, season, standings }, schedule) {
    const isPlanning = params.show !== 'published' && Boolean(stageToPlan(season, standings));
    const Content = isPlanning ? (schedule.draft ? DraftSchedule : PlanStage) : PublishedSchedule;
    const actions = <SeasonMenu season={season} ended={schedule.ended} isPlanning={isPlanning} />;
    const frame = { title: season.name, glow: LEAGUE_GLOW, actions };
    return (
      <Content frame={frame} league={league} season={season} standings={standings} schedule={schedule} />
    );
  }

  return (
    <SeasonGate {...params} title={t('schedule.title')} forOrganizers>
      {(loaded) => (
        <QueryScreen title={t('schedule.title')} query={query}>
          {(schedule) => renderSchedule(loaded, schedule)}
        </QueryScreen>
      )}
    </SeasonGate>
  );
}
