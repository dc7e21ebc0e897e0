import { countedEvents, lastUndoable, undoing } from '@rinkday/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClockFace } from '@features/games/hooks/useClockFace.js';
import { describeEntry } from '@features/games/utils/wording.js';
import { Button, Text, Touchable } from '@shared/components';
import { radius, size, space } from '@shared/theme';

/** The newest entry, to take back or to tap and complete, such as with a shot's shooter. */
export const LastEntry = memo(function LastEntry({ match, record, onOpen }) {
  const { t } = useTranslation('games');
  const { log, summary } = match;
  const { face } = useClockFace(summary.rules);
  const events = countedEvents(log);
  const last = lastUndoable(events);
  const isLast = ({ clientId }) => clientId === last.clientId;
  const play = summary.plays.findLast(isLast) ?? summary.shootout?.attempts.find(isLast);
  const Main = play ? Touchable : View;
  const lacksShooter = play && !play.playerId && ['shot', 'shootoutAttempt'].includes(play.kind);

  return (
    <View className="border-line bg-card" style={styles.bar}>
      <Main style={styles.main} {...(play && { onPress: () => onOpen(play) })}>
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {play?.clock && <Text variant="caption" tone="muted">{`${face(play)} `}</Text>}
          {describeEntry(last, match)}
        </Text>
        {lacksShooter && (
          <Text variant="small" tone="accent" maxFontSizeMultiplier={1.3}>
            {t('scoring.nameShooter')}
          </Text>
        )}
      </Main>
      <Button
        compact
        kind="quiet"
        icon="undo"
        label={t(last.replaces ? 'scoring.undoChange' : 'scoring.undo')}
        onPress={() => record(undoing(events, last))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  main: { flex: 1, minHeight: size.target, justifyContent: 'center' },
});
