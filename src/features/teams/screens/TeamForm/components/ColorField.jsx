import { TEAM_COLORS } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TeamGradient, Touchable, withSteadyPress } from '@shared/components';
import { FieldShell, useField } from '@shared/forms';
import { radius, size, space } from '@shared/theme';

const Swatch = withSteadyPress(function Swatch({ color, label, selected, onPress }) {
  return (
    <Touchable role="radio" aria-label={label} aria-checked={selected} onPress={onPress} style={styles.cell}>
      <View className={selected ? 'border-ink' : 'border-line'} style={styles.ring}>
        <TeamGradient color={color} style={styles.swatch}>
          {selected && <Icon name="check" size={20} />}
        </TeamGradient>
      </View>
    </Touchable>
  );
});

/** An optional colour is cleared by tapping it again. */
export function ColorField({ form, name, label, optional }) {
  const { t } = useTranslation('teams');
  const { value, onChange, error } = useField(form, name);
  return (
    <FieldShell label={label} optional={optional} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(TEAM_COLORS).map(([colorName, color]) => (
          <Swatch
            key={color}
            color={color}
            label={t(`color.${colorName}`)}
            selected={color === value}
            onPress={() => onChange(optional && color === value ? null : color)}
          />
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
