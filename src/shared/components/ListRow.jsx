import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, space } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

// With larger text than this, buttons beside the words would leave them too little room.
const STACKS_ABOVE_FONT_SCALE = 1.3;

/**
 * `trailing` is part of the row's own tap. `actions` are buttons beside it, with taps of their own.
 * A title that `isSentence` is not bold.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  tone = 'ink',
  isSentence = false,
  ...props
}) {
  const Main = props.onPress ? Touchable : View;
  const leadsOn = props.onPress && trailing === undefined && !actions;
  const stacks = useWindowDimensions().fontScale > STACKS_ABOVE_FONT_SCALE && actions;
  return (
    <View style={[styles.row, stacks && styles.stacked]}>
      <Main style={[styles.main, stacks && styles.wholeLine]} {...props}>
        {icon ? <Icon name={icon} tone={tone} /> : leading}
        <View style={styles.words}>
          <Text variant={isSentence ? 'body' : 'strong'} tone={tone}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {leadsOn ? <Icon name="chevron-right" tone="muted" /> : trailing}
      </Main>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...props }) {
  const knob = (
    <View className={value ? 'bg-good' : 'bg-outline'} style={[styles.track, value && styles.trackOn]}>
      <View className="bg-raised" style={styles.knob} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={knob} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0, paddingBottom: space.sm },
  wholeLine: { minWidth: '100%' },
  words: { flex: 1, gap: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: radius.pill },
});
