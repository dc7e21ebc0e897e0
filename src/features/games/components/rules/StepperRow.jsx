import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListRow, Text } from '@shared/components';

/** A number between `limits` that is changed a `step` at a time. */
export function StepperRow({ title, value, limits: [lowest, highest], step = 1, format = String, onChange }) {
  const { t } = useTranslation('games');
  const actions = (
    <>
      <IconButton
        icon="minus-circle-outline"
        label={t('rules.less', { title })}
        disabled={value <= lowest}
        onPress={() => onChange(Math.max(value - step, lowest))}
      />
      <Text variant="number" centered aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="plus-circle-outline"
        label={t('rules.more', { title })}
        disabled={value >= highest}
        onPress={() => onChange(Math.min(value + step, highest))}
      />
    </>
  );
  return <ListRow title={title} actions={actions} />;
}

const styles = StyleSheet.create({
  value: { minWidth: 46 },
});
