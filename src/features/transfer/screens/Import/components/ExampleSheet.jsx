import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ListRow, Text } from '@shared/components';
import { space } from '@shared/theme';

/** A small picture of a spreadsheet that would do. */
export function ExampleSheet({ kind }) {
  const { t } = useTranslation('transfer');
  const rows = t(`${kind}.example`, { returnObjects: true });
  return (
    <>
      <Card flush>
        <ListRow icon="file-table-outline" title={t('source.example')} subtitle={t(`${kind}.formats`)} />
        {rows.map((cells, index) => (
          <View
            key={cells[0]}
            className={index === 0 ? 'border-line bg-wash' : 'border-line'}
            style={styles.row}
          >
            {cells.map((cell) => (
              <Text
                key={cell}
                variant={index === 0 ? 'label' : 'caption'}
                maxFontSizeMultiplier={1.2}
                style={styles.cell}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </Card>
      <Text variant="caption" tone="muted">
        {t(`${kind}.exampleNote`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
  },
  cell: { flex: 1 },
});
