import { StyleSheet } from 'react-native';
import { TeamGradient, Text } from '@shared/components';
import { radius, space } from '@shared/theme';
import { Amount } from './Amount.jsx';

/** The amount that a screen is about, on the team's colour. */
export function AmountHero({ team, label, amountMinor, caption }) {
  return (
    <TeamGradient color={team.colorPrimary} style={styles.hero}>
      <Text variant="overline" className="uppercase">
        {label}
      </Text>
      <Amount variant="clock" amountMinor={amountMinor} currency={team.currency} />
      <Text variant="caption">{caption}</Text>
    </TeamGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, padding: space.gutter, borderRadius: radius.card },
});
