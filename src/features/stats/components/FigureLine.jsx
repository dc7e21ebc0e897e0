import { formatStat } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@shared/components';
import { space } from '@shared/theme';
import { useSpokenFigures } from '../hooks/useSpokenFigures.js';

/** A few figures side by side, each above its heading. */
export function FigureLine({ columns, line, variant }) {
  const { t } = useTranslation('stats');
  return (
    <View accessible role="group" aria-label={useSpokenFigures()(columns, line)} style={styles.line}>
      {columns.map((column) => (
        <View key={column} style={styles.figure}>
          <Text variant={variant}>{formatStat(column, line)}</Text>
          <Text variant="small">{t(`column.${column}.short`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-around', gap: space.md },
  figure: { minWidth: 24, alignItems: 'center' },
});
