import { useNavigation } from '@react-navigation/native';
import { otherSide, SIDES } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Crest, Tag, Text, Touchable } from '@shared/components';
import { formatDay, formatTime } from '@shared/libs/formatTime.js';
import { space } from '@shared/theme';
import { useGameTeam } from '../hooks/useGameTeam.js';
import { describeState, periodName } from '../utils/wording.js';

// Any larger, and a long word of a name would not fit beside the time.
const TEXT_GROWTH = 1.3;

const Aside = (props) => <Text centered maxFontSizeMultiplier={TEXT_GROWTH} {...props} />;

function TeamLine({ game, side }) {
  const team = useGameTeam(game, side);
  const { score, state } = game;
  const hasLost = state === 'final' && score[side] < score[otherSide(side)];
  const tone = hasLost || state === 'cancelled' ? 'muted' : 'ink';
  return (
    <View style={styles.team}>
      <Crest team={team} size={26} />
      <Text variant="strong" tone={tone} maxFontSizeMultiplier={TEXT_GROWTH} style={styles.fill}>
        {team.name}
      </Text>
      {score && (
        <Text variant="number" tone={tone}>
          {score[side]}
        </Text>
      )}
    </View>
  );
}

function Standing({ game }) {
  const { t } = useTranslation('games');
  const { state, start, timeZone } = game;
  if (state === 'live') {
    return (
      <>
        <Tag tone="danger" label={t('state.live')} />
        <Aside variant="small" tone="muted">
          {periodName(game.rules, game.period)}
        </Aside>
      </>
    );
  }
  const describe = {
    scheduled: () => (game.timeTbd ? t('state.timeTbd') : formatTime(start, timeZone)),
    cancelled: () => t('state.cancelled'),
    final: () => describeState(game),
  };
  return (
    <>
      <Aside variant="label">{describe[state]()}</Aside>
      <Aside variant="small" tone="muted">
        {formatDay(start, timeZone)}
      </Aside>
    </>
  );
}

/** A game as a row for a RowGroup or a LongList. Unless `onPress` says otherwise, it opens the Match Page. */
export function GameRow({ game, actions, onPress }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.main}
        onPress={onPress ?? (() => navigation.navigate('Match', { gameId: game.id }))}
      >
        <View style={styles.teams}>
          {SIDES.map((side) => (
            <TeamLine key={side} game={game} side={side} />
          ))}
        </View>
        <View className="border-line" style={styles.standing}>
          <Standing game={game} />
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.sm },
  main: { flex: 1, flexDirection: 'row', gap: space.md, paddingVertical: 10 },
  teams: { flex: 1, gap: 6 },
  team: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  standing: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingLeft: space.sm,
    borderLeftWidth: 1,
  },
});
