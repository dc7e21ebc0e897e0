import { formatSeconds, isSpotId } from '@rinkday/domain';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddClip } from '@features/clips';
import { ClockNote } from '@features/games/components/ClockNote.jsx';
import { useClockFace } from '@features/games/hooks/useClockFace.js';
import { playerLabel, playerOf } from '@features/games/utils/players.js';
import {
  describeAssists,
  describeSeverity,
  goalFacts,
  penaltyName,
  periodName,
} from '@features/games/utils/wording.js';
import { Crest, Icon, IconButton, ListRow, RowGroup, Section, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';

function PlayRow({ match: { summary, benches }, play, ...row }) {
  const bench = benches[play.side];
  const { face } = useClockFace(summary.rules);
  const time = play.clock && face(play);
  const leading = (
    <View accessible role="img" aria-label={joinFacts(bench.team.name, time)} style={styles.leading}>
      <Crest team={bench.team} size={28} />
      {time && (
        <Text variant="small" tone="muted">
          {time}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      leading={leading}
      title={play.playerId ? playerLabel(playerOf(bench, play.playerId)) : bench.team.name}
      {...row}
    />
  );
}

function GoalRow({ match, play }) {
  const { t } = useTranslation('games');
  const addClip = useAddClip(match.game);
  const { goals } = match.summary;
  const soFar = goals.slice(0, goals.findIndex(({ id }) => id === play.id) + 1);
  const goal = soFar.at(-1);
  const home = soFar.filter(({ side }) => side === 'home').length;
  const clip = {
    minute: formatSeconds(goal.time),
    playerIds: compact([goal.playerId, ...goal.assistIds]).filter(isSpotId),
  };
  return (
    <PlayRow
      match={match}
      play={goal}
      subtitle={joinFacts(...goalFacts(goal), describeAssists(goal, match.benches[goal.side]))}
      trailing={<Text variant="figure">{`${home}–${soFar.length - home}`}</Text>}
      actions={
        addClip && (
          <IconButton
            icon="video-plus-outline"
            tone="muted"
            label={t('match.addClip')}
            onPress={() => addClip(clip)}
            style={styles.clip}
          />
        )
      }
    />
  );
}

function PenaltyRow({ match, play }) {
  const subtitle = joinFacts(penaltyName(play), describeSeverity(play));
  return (
    <PlayRow
      match={match}
      play={play}
      subtitle={subtitle}
      trailing={<Icon name="whistle-outline" tone="warning" />}
    />
  );
}

function GoalieRow({ match, play }) {
  const { t } = useTranslation('games');
  const subtitle = t(play.playerId ? 'entry.goalieIn' : 'entry.goaliePulled');
  return (
    <PlayRow
      match={match}
      play={play}
      subtitle={subtitle}
      trailing={<Icon name="swap-horizontal" tone="muted" />}
    />
  );
}

function AttemptRow({ match, play }) {
  const { t } = useTranslation('games');
  const mark = play.scored ? (
    <Icon name="check-circle" tone="good" />
  ) : (
    <Icon name="close-circle-outline" tone="muted" />
  );
  return (
    <PlayRow
      match={match}
      play={play}
      subtitle={t(play.scored ? 'kind.goal' : 'shootout.miss')}
      trailing={mark}
    />
  );
}

const ROWS = { goal: GoalRow, penalty: PenaltyRow, goalieChange: GoalieRow, shootoutAttempt: AttemptRow };

// Shots and the starting goalies are in the box score.
const isTold = ({ kind, time }) => kind !== 'shot' && !(kind === 'goalieChange' && time === 0);

export function Timeline({ match }) {
  const { t } = useTranslation('games');
  const { rules, periods, plays, shootout } = match.summary;
  const parts = [
    ...periods.map((_, index) => ({
      title: periodName(rules, index + 1),
      told: plays.filter((play) => play.period === index + 1 && isTold(play)),
    })),
    ...(shootout?.attempts.length > 0 ? [{ title: t('period.shootout'), told: shootout.attempts }] : []),
  ];

  const sections = parts.map(({ title, told }) => (
    <Section key={title} title={title}>
      {told.length === 0 ? (
        <Text variant="caption" tone="muted">
          {t('match.quietPeriod')}
        </Text>
      ) : (
        <RowGroup>
          {told.map((play) => {
            const Row = ROWS[play.kind];
            return <Row key={play.id} match={match} play={play} />;
          })}
        </RowGroup>
      )}
    </Section>
  ));
  return (
    <>
      {sections}
      {plays.some(isTold) && <ClockNote />}
    </>
  );
}

const styles = StyleSheet.create({
  leading: { minWidth: 36, alignItems: 'center', gap: 2 },
  clip: { marginRight: -11 },
});
