import { boardsOfCareer, careerYears, linesWithSpots } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Card, QueryView, Section, Text } from '@shared/components';
import { isDenied } from '@shared/libs/errors.js';
import { useTeamLiveLines } from '../hooks/useLiveLines.js';
import { useCareer } from '../services/statQueries.js';
import { CareerSections } from './CareerSections.jsx';
import { GameChart } from './GameChart.jsx';

function NoCareer({ text }) {
  const { t } = useTranslation('stats');
  return (
    <Section title={t('empty.profileTitle')}>
      <Card>
        <Text tone="muted">{text}</Text>
      </Card>
    </Section>
  );
}

/** The statistics of a roster spot, as sections of its profile. */
export function PlayerStats({ team, spot }) {
  const { t } = useTranslation('stats');
  const query = useCareer(spot.id);
  const liveLines = linesWithSpots(useTeamLiveLines([team.id]), [spot.id]);
  if (isDenied(query.error)) return <NoCareer text={t('empty.private')} />;

  function renderCareer(career) {
    const years = careerYears([career], liveLines);
    if (years.length === 0) return spot.plays && <NoCareer text={t('empty.profileText')} />;
    const [latest] = years;
    const [board] = boardsOfCareer(latest);
    return (
      <CareerSections years={years} liveLines={liveLines}>
        <GameChart board={board} team={team} spot={spot} seasonKey={latest.key} liveLines={liveLines} />
      </CareerSections>
    );
  }

  return <QueryView query={query}>{renderCareer}</QueryView>;
}
