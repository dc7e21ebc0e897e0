import { useNavigation } from '@react-navigation/native';
import { stageToPlan } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChampionCard } from '@features/leagues/components/ChampionCard.jsx';
import { partsOfStandings, StageStandings } from '@features/leagues/components/StageStandings.jsx';
import { useOrganizes } from '@features/leagues/services/leagueQueries.js';
import { LongList, Notice } from '@shared/components';
import { space } from '@shared/theme';

/** The Notice's props for what the season is waiting for its organizers to do, if anything. */
function useOrganizerPrompt(season, standings) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  if (!useOrganizes(season.leagueId)) return null;

  const prompt = (name, screen, params) => ({
    text: t(`prompt.${name}Text`),
    action: {
      label: t(`prompt.${name}`),
      onPress: () =>
        navigation.navigate(screen, { leagueId: season.leagueId, seasonId: season.id, ...params }),
    },
  });
  const disputed = standings.stages.at(-1)?.bracket?.find(({ ruling }) => ruling === 'pending');
  if (disputed) return { ...prompt('ruling', 'Series', { seriesId: disputed.id }), tone: 'warning' };
  return stageToPlan(season, standings) && prompt('plan', 'Schedule');
}

export function StandingsTab({ league, season, standings }) {
  const prompt = useOrganizerPrompt(season, standings);
  const header = (prompt || season.championId) && (
    <View style={styles.header}>
      {prompt && <Notice {...prompt} />}
      <ChampionCard league={league} season={season} />
    </View>
  );
  return (
    <LongList
      data={partsOfStandings(standings)}
      header={header}
      renderItem={({ item }) => (
        <View style={styles.part}>
          <StageStandings league={league} season={season} part={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  part: { gap: space.md, paddingBottom: space.gutter },
});
