import { StyleSheet } from 'react-native';
import { TeamGradient, Text } from '@shared/components';
import { radius, space } from '@shared/theme';
import { showAmount } from '../utils/showAmount.js';

// What a small phone holds on one line in the larger type.
const LARGE_CHARACTERS = 12;

/** The amount that a screen is about, on the team's colour. */
export function AmountHero({ team, label, amountMinor, caption }) {
  const amount = showAmount(amountMinor, team.currency);
  return (
    <TeamGradient color={team.colorPrimary} style={styles.hero}>
      <Text variant="overline" className="uppercase">
        {label}
      </Text>
      <Text
        variant={amount.length > LARGE_CHARACTERS ? 'figure' : 'clock'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </Text>
      <Text variant="caption">{caption}</Text>
    </TeamGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, padding: space.gutter, borderRadius: radius.card },
});
