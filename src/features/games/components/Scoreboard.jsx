import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest, Text } from '@shared/components';
import { space } from '@shared/theme';

const TeamBadge = memo(function TeamBadge({ team, nameLines }) {
  return (
    <View style={styles.team}>
      <Crest team={team} size={52} />
      {nameLines > 0 && (
        <Text variant="label" centered numberOfLines={nameLines}>
          {team.name}
        </Text>
      )}
    </View>
  );
});

/** Both teams, with the score between them, or else `children`. */
export function Scoreboard({ benches, score, nameLines = 2, children }) {
  return (
    <View style={[styles.board, nameLines === 0 && styles.middle]}>
      <TeamBadge team={benches.home.team} nameLines={nameLines} />
      {score ? (
        <Text variant="score" aria-live="polite">{`${score.home} – ${score.away}`}</Text>
      ) : (
        <View style={styles.middle}>{children}</View>
      )}
      <TeamBadge team={benches.away.team} nameLines={nameLines} />
    </View>
  );
}

export const glowOf = (benches) =>
  benches && [benches.home.team.colorPrimary, benches.away.team.colorPrimary];

const styles = StyleSheet.create({
  board: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  team: { flex: 1, alignItems: 'center', gap: space.xs },
  middle: { alignItems: 'center' },
});
