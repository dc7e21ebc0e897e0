import { SIDES } from '@rinkday/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Crest, Text } from '@shared/components';
import { space } from '@shared/theme';
import { fullName } from '../utils/wording.js';

const CREST_SIZE = 52;

const TeamCrest = memo(Crest);

// On a line of their own, where each has half the width.
const TeamNames = memo(function TeamNames({ benches, nameOf }) {
  return (
    <View style={styles.names}>
      {SIDES.map((side) => (
        <View key={side} style={styles.name}>
          <Text variant="label" maxFontSizeMultiplier={1.4} style={styles[side]}>
            {nameOf(benches[side].team)}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** Both teams, with the score between them, or else `children`. With a null `nameOf` the crests stand alone. */
export function Scoreboard({ benches, score, nameOf = fullName, children }) {
  return (
    <View style={styles.board}>
      <View style={styles.crests}>
        <TeamCrest team={benches.home.team} size={CREST_SIZE} />
        {score ? (
          <Text variant="score" maxFontSizeMultiplier={1} aria-live="polite">
            {`${score.home} – ${score.away}`}
          </Text>
        ) : (
          <View style={styles.middle}>{children}</View>
        )}
        <TeamCrest team={benches.away.team} size={CREST_SIZE} />
      </View>
      {nameOf && <TeamNames benches={benches} nameOf={nameOf} />}
    </View>
  );
}

export const glowOf = (benches) =>
  benches && [benches.home.team.colorPrimary, benches.away.team.colorPrimary];

const styles = StyleSheet.create({
  board: { paddingHorizontal: space.sm },
  crests: { minHeight: 64, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  middle: { alignItems: 'center' },
  names: { flexDirection: 'row', justifyContent: 'space-between' },
  name: { minWidth: CREST_SIZE, maxWidth: '48%', alignItems: 'center' },
  home: { textAlign: 'left' },
  away: { textAlign: 'right' },
});
