import { headcountOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@shared/components';
import { radius, space } from '@shared/theme';
import { useWithSentAnswers } from '../store/sentAnswers.js';

/** "9 F · 4 D · no goalie". The warning has a ground of its own, so it is readable on any team's colour. */
export function Headcount({ event, now }) {
  const { t } = useTranslation('events');
  const { F, D, G } = headcountOf(useWithSentAnswers(event));
  if (F + D + G === 0) {
    return <Text variant="caption">{t(now < event.end ? 'headcount.nobody' : 'headcount.nobodyCame')}</Text>;
  }
  return (
    <View style={styles.line}>
      <Text variant="caption">{t('headcount.players', { F, D, count: G })}</Text>
      {G === 0 && (
        <View className="bg-ground" style={styles.warning}>
          <Text variant="label" tone="warning">
            {t('headcount.noGoalie')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, flexWrap: 'wrap', alignItems: 'center' },
  warning: { marginVertical: -2, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
});
