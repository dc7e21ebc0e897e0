import { stageToPlan } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@shared/components';
import { SeasonGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useSchedule } from '../../services/leagueQueries.js';
import { DraftSchedule } from './components/DraftSchedule.jsx';
import { PlanStage } from './components/PlanStage.jsx';
import { PublishedSchedule } from './components/PublishedSchedule.jsx';
import { ReseedStage } from './components/ReseedStage.jsx';
import { SeasonMenu } from './components/SeasonMenu.jsx';

const VIEWS = { plan: PlanStage, draft: DraftSchedule, seeds: ReseedStage, published: PublishedSchedule };

function viewOf(season, standings, schedule, asked) {
  if (asked === 'published' && schedule.stages.length > 0) return asked;
  if (stageToPlan(season, standings)) return schedule.draft ? 'draft' : 'plan';
  // The two documents arrive apart, and reseeding needs both.
  const seeding = standings.stages.at(-1)?.seeding && schedule.stages.at(-1)?.seeding;
  return seeding === 'pending' || (seeding && asked === 'seeds') ? 'seeds' : 'published';
}

/** The organizer's view of a season. It opens on what is next: planning a stage, its draft, reseeding, or the games. */
export function ScheduleScreen({ route: { params } }) {
  const { t } = useTranslation('leagues');
  const query = useSchedule(params.seasonId);

  function renderSchedule({ league, season, standings }, schedule) {
    const view = viewOf(season, standings, schedule, params.show);
    const Content = VIEWS[view];
    const actions = <SeasonMenu season={season} schedule={schedule} view={view} />;
    const frame = { title: season.name, glow: LEAGUE_GLOW, actions };
    // The planning form starts from the first day, which the settings can change meanwhile.
    return (
      <Content
        key={season.firstDay}
        frame={frame}
        league={league}
        season={season}
        standings={standings}
        schedule={schedule}
      />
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
