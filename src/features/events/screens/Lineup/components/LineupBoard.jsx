import { answerOf, LINEUP_SLOTS, POSITIONS } from '@rinkday/domain';
import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section, Text, Touchable, withSteadyPress } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { radius, size, space } from '@shared/theme';

const LOOKS = {
  selected: { surface: 'bg-selected border-selected', tone: 'onSelected', detail: 'onSelected' },
  dropped: { surface: 'bg-warningWash border-warning', tone: 'warning', detail: 'warning' },
  own: { surface: 'bg-accentWash border-accent', tone: 'ink', detail: 'accent' },
  filled: { surface: 'bg-card border-line', tone: 'ink', detail: 'muted' },
  empty: { surface: 'bg-clear border-outline', tone: 'muted', detail: 'muted' },
};

// A third of a small screen holds about this much at the usual size.
const LONG_WORD = /[^\s-]{11}/;

const SlotTile = withSteadyPress(function SlotTile({ slot, spot, look, isEditable, onPress }) {
  const { t } = useTranslation('events');
  const { surface, tone, detail } = LOOKS[look];
  const dropped = look === 'dropped' && t('lineup.dropped');
  const label = joinFacts(
    `${t(`lineup.slot.${slot.place}`, slot)}: ${spot?.name ?? t('lineup.empty')}`,
    dropped,
  );
  const Tile = isEditable ? Touchable : View;
  const behaviour = isEditable
    ? { onPress, role: 'checkbox', 'aria-checked': look === 'selected' }
    : { role: 'img' };

  return (
    <Tile
      accessible
      aria-label={label}
      {...behaviour}
      className={surface}
      style={[styles.tile, !spot && styles.open]}
    >
      <View style={styles.top}>
        {spot && spot.jersey !== null && (
          <Text variant="number" tone={tone}>
            {spot.jersey}
          </Text>
        )}
        <Text variant="overline" tone={detail} maxFontSizeMultiplier={1.3}>
          {t(dropped ? 'answer.out' : `lineup.place.${slot.place}`)}
        </Text>
      </View>
      {spot && (
        <Text
          variant={LONG_WORD.test(spot.name) ? 'overline' : 'label'}
          tone={tone}
          centered
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {spot.name}
        </Text>
      )}
    </Tile>
  );
});

/** The lines, pairs and goalies. With `onPressSlot` it is for editing, and offers one empty line of each kind. */
export function LineupBoard({ event, roster, lineup, selectedId, onPressSlot }) {
  const { t } = useTranslation('events');
  const { access } = useSession();

  function lookOf(slotId) {
    const spotId = lineup[slotId];
    if (slotId === selectedId) return 'selected';
    if (!spotId) return 'empty';
    if (answerOf(event, spotId) !== 'in') return 'dropped';
    return access.spotIds.includes(spotId) ? 'own' : 'filled';
  }

  function linesOf(position) {
    const slots = Object.values(LINEUP_SLOTS).filter((slot) => slot.position === position);
    const used = Math.max(0, ...slots.filter(({ id }) => lineup[id]).map(({ number }) => number));
    return Object.values(groupBy(slots, ({ number }) => number)).slice(0, onPressSlot ? used + 1 : used);
  }

  return POSITIONS.filter((position) => linesOf(position).length > 0).map((position) => (
    <Section key={position} title={t(`lineup.group.${position}`)}>
      {linesOf(position).map((slots) => (
        <View key={slots[0].id} style={styles.line}>
          {slots.map((slot) => (
            <SlotTile
              key={slot.id}
              slot={slot}
              spot={roster.byId[lineup[slot.id]]}
              look={lookOf(slot.id)}
              isEditable={Boolean(onPressSlot)}
              onPress={() => onPressSlot(slot.id)}
            />
          ))}
        </View>
      ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  name: { alignSelf: 'stretch' },
  open: { borderStyle: 'dashed' },
  top: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
