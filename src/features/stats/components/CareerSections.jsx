import { boardsOfCareer, DEFAULT_STAT_COLUMN, hockeyYearName, sumYears } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';
import { Card, Section } from '@shared/components';
import { mainColumns, useColumnPage } from '../hooks/useColumnPage.js';
import { LiveNotice } from './BoardHeader.jsx';
import { FigureLine } from './FigureLine.jsx';
import { StatHeadings, StatRow } from './StatTable.jsx';

function YearRow({ year, showsTeam, ...props }) {
  const team = useTeam(showsTeam ? year.teamId : null).data;
  return <StatRow title={hockeyYearName(year.key)} detail={team?.name} {...props} />;
}

function CareerTable({ board, years, total, showsTeams }) {
  const { t } = useTranslation('stats');
  const page = useColumnPage(board);
  const shared = { columns: page.columns, stressed: DEFAULT_STAT_COLUMN[board] };
  return (
    <Section title={t(`career.${board}`)}>
      <Card flush>
        <StatHeadings page={page} />
        {years
          .filter((year) => year[board])
          .map((year) => (
            <YearRow
              key={year.key + year.teamId}
              year={year}
              line={year[board]}
              showsTeam={showsTeams}
              {...shared}
            />
          ))}
        <StatRow line={total} className="bg-wash" title={t('season.career')} {...shared} />
      </Card>
    </Section>
  );
}

/** The latest season at a glance, then `children`, then every season's line and the career's. */
export function CareerSections({ years, liveLines, showsTeams = false, children }) {
  const { t } = useTranslation('stats');
  const total = sumYears(years);
  const latestKey = years[0].key;
  const latest = sumYears(years.filter(({ key }) => key === latestKey));
  const [latestBoard] = boardsOfCareer(latest);
  return (
    <>
      <Section title={t('season.named', { name: hockeyYearName(latestKey) })}>
        <Card>
          <FigureLine variant="figure" columns={mainColumns(latestBoard)} line={latest[latestBoard]} />
        </Card>
        <LiveNotice lines={liveLines} />
      </Section>
      {children}
      {boardsOfCareer(total).map((board) => (
        <CareerTable key={board} board={board} years={years} total={total[board]} showsTeams={showsTeams} />
      ))}
    </>
  );
}
