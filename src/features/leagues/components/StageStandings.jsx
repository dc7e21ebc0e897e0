import { groupLetter } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { PlayoffRound } from './PlayoffRound.jsx';
import { SeedingNotice } from './SeedingNotice.jsx';
import { StandingsCard } from './StandingsCard.jsx';

/** The tables and playoff rounds of a season, the latest stage first. */
export const partsOfStandings = ({ id, stages }) =>
  stages
    .map((stage, index) =>
      (stage.tables ?? [{}]).map(({ rows }, group) => ({
        id: `${id}/${index}/${group}`,
        stage,
        group,
        rows,
      })),
    )
    .reverse()
    .flat();

/** One of `partsOfStandings`. */
export function StageStandings({ league, season, part: { stage, group, rows } }) {
  const { t } = useTranslation('leagues');
  const title =
    stage.tables?.length > 1 ? t('standings.group', { letter: groupLetter(group) }) : t('stage.regular');
  return (
    <>
      {group === 0 && <SeedingNotice season={season} stage={stage} />}
      {rows ? (
        <StandingsCard league={league} season={season} title={title} rows={rows} />
      ) : (
        <PlayoffRound league={league} season={season} stage={stage} />
      )}
    </>
  );
}
