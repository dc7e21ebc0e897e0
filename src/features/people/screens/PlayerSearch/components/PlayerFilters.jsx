import { ADULT_AGE, POSITIONS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldPair, SegmentField, TextField } from '@shared/forms';
import { space } from '@shared/theme';

export function PlayerFilters({ form }) {
  const { t } = useTranslation('people');
  const positions = [
    { value: null, label: t('search.any') },
    ...POSITIONS.map((value) => ({ value, label: t(`position.${value}`) })),
  ];
  return (
    <View style={styles.filters}>
      <SegmentField form={form} name="position" label={t('search.position')} options={positions} />
      <TextField
        form={form}
        name="city"
        label={t('search.city')}
        placeholder={t('search.anywhere')}
        autoCapitalize="words"
      />
      <FieldPair>
        <TextField
          form={form}
          name="ageFrom"
          label={t('search.ageFrom')}
          placeholder={String(ADULT_AGE)}
          inputMode="numeric"
        />
        <TextField
          form={form}
          name="ageTo"
          label={t('search.ageTo')}
          placeholder={t('search.any')}
          inputMode="numeric"
        />
      </FieldPair>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.md },
});
