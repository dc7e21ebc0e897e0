import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@shared/components';
import { radius, space } from '@shared/theme';

const STEPS = [1, 2];

export function StepHeading({ step, title }) {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.heading}>
      <View accessible role="img" aria-label={t('step', { step, steps: STEPS.length })} style={styles.track}>
        {STEPS.map((number) => (
          <Fragment key={number}>
            {number > 1 && <View className="bg-line" style={styles.connector} />}
            <View className={number === step ? 'bg-selected' : 'bg-wash'} style={styles.circle}>
              {number < step ? (
                <Icon name="check" size={18} />
              ) : (
                <Text
                  variant="label"
                  tone={number === step ? 'onSelected' : 'muted'}
                  allowFontScaling={false}
                >
                  {number}
                </Text>
              )}
            </View>
          </Fragment>
        ))}
      </View>
      <Text variant="display" role="heading">
        {title}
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
