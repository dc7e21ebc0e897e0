import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TeamGradient, Text } from '@shared/components';
import { radius, space } from '@shared/theme';

export function ChampionCard({ league, season }) {
  const { t } = useTranslation('leagues');
  const team = league.teams[season.championId];
  if (!team) return null;
  return (
    <TeamGradient color={team.colorPrimary} style={styles.card}>
      <Icon name="trophy-outline" size={44} />
      <View style={styles.words}>
        <Text variant="label">{t('standings.champions', { season: season.name })}</Text>
        <Text variant="display" maxFontSizeMultiplier={1.15}>
          {team.name}
        </Text>
      </View>
    </TeamGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.gutter,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
