import { formatSeconds, SIDES, situationAt } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { playerOf, shortPlayerLabel, surnameOf } from '../utils/players.js';

/** The skaters on the ice, home first, and who is in the box for how long. */
export function PenaltyClocks({ match: { summary, benches }, moment, style }) {
  const { t } = useTranslation('games');
  const { skaters, serving, nextChange } = situationAt(summary, moment);
  const teamOn = (side) => benches[side].team.abbr ?? benches[side].team.name;

  const lines = [
    ...serving.map(({ penalty: { side, playerId }, left, status }) =>
      t(`box.${status}`, {
        team: teamOn(side),
        player: playerId
          ? surnameOf(shortPlayerLabel(playerOf(benches[side], playerId)))
          : t('penalty.bench'),
        time: formatSeconds(left),
      }),
    ),
    ...SIDES.filter((side) => summary.inNet[side] === null).map((side) =>
      t('box.emptyNet', { team: teamOn(side) }),
    ),
  ];

  return (
    <View style={[styles.clocks, style]}>
      {nextChange !== null && (
        <Tag tone="warning" label={joinFacts(t('box.skaters', skaters), formatSeconds(nextChange))} />
      )}
      {lines.map((line, index) => (
        <Text key={index} variant="small" tone="muted" maxFontSizeMultiplier={1.2} style={styles.line}>
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  clocks: { gap: 2 },
  line: { maxWidth: '100%', textAlign: 'right' },
});
