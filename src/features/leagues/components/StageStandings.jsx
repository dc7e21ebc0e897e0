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
        stageIndex: index,
        group,
        rows,
      })),
    )
    .reverse()
    .flat();

/** "top 4 go on" */
function describeQualifying(next, tables, t) {
  if (!next?.teamCount) return null;
  const count = next.teamCount / tables.length;
  return Number.isInteger(count)
    ? t('standings.topGoOn', { count })
    : t('standings.inAllGoOn', { teams: next.teamCount });
}

/** One of `partsOfStandings`. */
export function StageStandings({ league, season, part: { stage, stageIndex, group, rows } }) {
  const { t } = useTranslation('leagues');
  const title =
    stage.tables?.length > 1 ? t('standings.group', { letter: groupLetter(group) }) : t('stage.regular');
  const qualifying = describeQualifying(season.stages[stageIndex + 1], stage.tables, t);
  return (
    <>
      {group === 0 && <SeedingNotice season={season} stage={stage} />}
      {rows ? (
        <StandingsCard league={league} season={season} title={title} rows={rows} qualifying={qualifying} />
      ) : (
        <PlayoffRound league={league} season={season} stage={stage} />
      )}
    </>
  );
}
