import { numberedPlayerId, wholeNumberField } from '@rinkday/domain';
import { selectionAsync } from 'expo-haptics';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Dialog, Icon, Text, Touchable, useIsPastFirstFrame } from '@shared/components';
import { SubmitButton, TextField, useSchemaForm } from '@shared/forms';
import { useSteadyCallback } from '@shared/hooks';
import { radius } from '@shared/theme';
import { playerLabel, playersOf, surnameOf } from '../../utils/players.js';

const MOST_IN_FOUR_COLUMNS = 12;
const ROW_HEIGHT = 68;
const numberSchema = z.object({ jersey: wholeNumberField(0, 99) });

function NumberDialog({ bench, onPick, onDismiss }) {
  const { t } = useTranslation('games');
  const form = useSchemaForm({
    schema: numberSchema,
    defaultValues: { jersey: '' },
    onSubmit: ({ jersey }) =>
      onPick(
        bench.roster?.active.find((spot) => spot.jersey === jersey)?.id ??
          numberedPlayerId(bench.side, jersey),
      ),
    onDone: onDismiss,
  });
  return (
    <Dialog title={t('jersey.addTitle')} onDismiss={onDismiss}>
      <TextField
        form={form}
        name="jersey"
        label={t('jersey.label')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('jersey.add')} />
    </Dialog>
  );
}

const Tile = memo(function Tile({ value, width, figure, icon, caption, mark, onPick, ...props }) {
  const tone = mark ? 'onSelected' : 'ink';
  const words = typeof mark === 'string' ? mark : caption;
  return (
    <Touchable
      className={mark ? 'border-selected bg-selected' : 'border-line bg-wash'}
      style={[styles.tile, { width }]}
      onPress={() => {
        selectionAsync();
        onPick(value);
      }}
      {...props}
    >
      {icon ? (
        <Icon name={icon} size={28} tone={tone} />
      ) : (
        <Text variant="figure" tone={tone}>
          {figure}
        </Text>
      )}
      {Boolean(words) && (
        <Text
          variant="small"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={1.1}
        >
          {words}
        </Text>
      )}
    </Touchable>
  );
});

/**
 * A team's jerseys to tap, and a tile for any other number. `markOf(playerId)` is falsy, true, or a word in
 * place of the name. With `nobody` (`{ label, icon }`) there is a tile that picks null.
 */
export function JerseyGrid({ bench, playerIds, markOf, nobody, onPick }) {
  const { t } = useTranslation('games');
  const [isAdding, setAdding] = useState(false);
  const pick = useSteadyCallback(onPick);
  const players = playersOf(bench, playerIds);
  const count = players.length + (nobody ? 2 : 1);
  const columns = count > MOST_IN_FOUR_COLUMNS ? 5 : 4;
  const width = `${100 / columns - 2}%`;
  // The tiles are most of a sheet, so they are drawn while it slides in.
  const isDrawn = useIsPastFirstFrame();
  if (!isDrawn) return <View style={[styles.grid, { height: Math.ceil(count / columns) * ROW_HEIGHT }]} />;

  const choice = (id, label) => ({
    width,
    role: 'checkbox',
    'aria-label': label,
    'aria-checked': Boolean(markOf(id)),
    mark: markOf(id),
    value: id,
    onPick: pick,
  });

  return (
    <View style={styles.grid}>
      {players.map((player) => (
        <Tile
          key={player.id}
          figure={player.jersey ?? [...player.name][0]}
          caption={surnameOf(player.name)}
          {...choice(player.id, playerLabel(player))}
        />
      ))}
      {nobody && <Tile icon={nobody.icon} caption={nobody.label} {...choice(null, nobody.label)} />}
      <Tile
        width={width}
        icon="plus"
        caption={t('jersey.other')}
        aria-label={t('jersey.addTitle')}
        onPick={() => setAdding(true)}
      />
      {isAdding && (
        <NumberDialog
          bench={bench}
          onPick={(id) => void (markOf(id) || onPick(id))}
          onDismiss={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  tile: {
    minHeight: ROW_HEIGHT - 6,
    marginVertical: 3,
    marginHorizontal: '0.98%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
