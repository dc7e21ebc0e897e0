import { TEAM_COLORS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TeamGradient, Touchable } from '@shared/components';
import { FieldShell, useField } from '@shared/forms';
import { radius, size, space } from '@shared/theme';

/** An optional colour is cleared by tapping it again. */
export function ColorField({ form, name, label, optional }) {
  const { t } = useTranslation('teams');
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldShell label={label} optional={optional} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(TEAM_COLORS).map(([colorName, color]) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`color.${colorName}`)}
            aria-checked={color === value}
            onPress={() => onChange(optional && color === value ? null : color)}
            style={styles.cell}
          >
            <View className={color === value ? 'border-ink' : 'border-line'} style={styles.ring}>
              <TeamGradient color={color} style={styles.swatch}>
                {color === value && <Icon name="check" size={20} />}
              </TeamGradient>
            </View>
          </Touchable>
        ))}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: { width: '16.6%', alignItems: 'center' },
  ring: { width: size.target, height: size.target, padding: 2, borderWidth: 2, borderRadius: radius.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
