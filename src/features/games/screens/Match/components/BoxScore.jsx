import { useNavigation } from '@react-navigation/native';
import { isSpotId, SIDES } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { FigureTable } from '@features/games/components/FigureTable.jsx';
import { goalieTable, skaterTable, teamTable } from '@features/games/utils/tables.js';
import { Card, Section, Text } from '@shared/components';

function TeamLines({ summary, bench }) {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const [skaters, goalies] = [skaterTable(summary, bench), goalieTable(summary, bench)];
  const common = (table) => ({
    table,
    label: `${bench.team.name}: ${table.title}`,
    strongColumn: 2,
    linkOf: ({ id }) =>
      isSpotId(id) ? () => navigation.navigate('Player', { teamId: bench.teamId, spotId: id }) : null,
  });
  return (
    <Section title={bench.team.name}>
      <Card>
        {skaters.rows.length > 0 && <FigureTable {...common(skaters)} />}
        {goalies.rows.length > 0 && <FigureTable {...common(goalies)} cellWidth={48} />}
        {skaters.rows.length + goalies.rows.length === 0 && (
          <Text variant="caption" tone="muted">
            {t('match.nobodyNamed')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function BoxScore({ match }) {
  const { t } = useTranslation('games');
  return (
    <>
      <Card>
        <FigureTable label={t('match.teamTotals')} table={teamTable(match)} cellWidth={52} />
      </Card>
      {SIDES.map((side) => (
        <TeamLines key={side} summary={match.summary} bench={match.benches[side]} />
      ))}
    </>
  );
}
