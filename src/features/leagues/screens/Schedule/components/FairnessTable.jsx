import { fairnessOf } from '@rinkday/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TeamTable } from '@features/leagues/components/TeamTable.jsx';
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
      <TeamTable league={league} columns={columns} rows={rows} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
});
