import { fairnessOf } from '@rinkday/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TableHeading, TableRow } from '@features/leagues/components/TeamTable.jsx';
import { Card } from '@shared/components';
import { space } from '@shared/theme';

export function FairnessTable({ league, season: { lateFrom }, draft }) {
  const { t } = useTranslation('leagues');
  const rows = useMemo(() => fairnessOf(draft.seeds, draft.fixtures, lateFrom), [draft, lateFrom]);
  const columns = ['home', 'away', 'late', 'byes'].map((name) => ({
    short: t(`draft.${name}`),
    long: t(`draft.${name}`),
    width: 42,
    valueOf: (row) => row[name],
  }));
  return (
    <Card flush style={styles.card}>
      <TableHeading columns={columns} />
      {rows.map((row) => (
        <TableRow key={row.teamId} columns={columns} row={row} team={league.teams[row.teamId]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
});
