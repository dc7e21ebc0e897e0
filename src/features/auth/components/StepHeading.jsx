import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@shared/components';
import { radius, space } from '@shared/theme';

const STEPS = ['account', 'about'];

export function StepHeading({ step }) {
  const { t } = useTranslation('auth');
  const current = STEPS.indexOf(step);
  return (
    <View style={styles.heading}>
      <View
        accessible
        role="img"
        aria-label={t('step', { step: current + 1, steps: STEPS.length })}
        style={styles.track}
      >
        {STEPS.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <View className="bg-line" style={styles.connector} />}
            <View className={index === current ? 'bg-selected' : 'bg-wash'} style={styles.circle}>
              {index < current ? (
                <Icon name="check" size={18} />
              ) : (
                <Text
                  variant="label"
                  tone={index === current ? 'onSelected' : 'muted'}
                  allowFontScaling={false}
                >
                  {index + 1}
                </Text>
              )}
            </View>
          </Fragment>
        ))}
      </View>
      <Text variant="display" role="heading">
        {t(`steps.${step}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.gutter },
  track: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  connector: { width: 24, height: 2 },
  circle: {
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
