import { careerYears, linesWithSpots } from '@rinkday/domain';
import { QueryView } from '@shared/components';
import { useTeamLiveLines } from '../hooks/useLiveLines.js';
import { useCareers } from '../services/statQueries.js';
import { CareerSections } from './CareerSections.jsx';

function Careers({ careers }) {
  const liveLines = linesWithSpots(
    useTeamLiveLines(careers.map(({ teamId }) => teamId)),
    careers.map(({ id }) => id),
  );
  const years = careerYears(careers, liveLines);
  return years.length > 0 && <CareerSections showsTeams years={years} liveLines={liveLines} />;
}

/** A person's statistics on all their teams, as sections of their profile. Nothing before their first game. */
export const PersonStats = ({ userId }) => (
  <QueryView query={useCareers(userId)}>{(careers) => <Careers careers={careers} />}</QueryView>
);
