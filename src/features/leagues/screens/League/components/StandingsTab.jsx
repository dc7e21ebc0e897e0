import { StyleSheet, View } from 'react-native';
import { ChampionCard } from '@features/leagues/components/ChampionCard.jsx';
import { OrganizerPrompt, useOrganizerTask } from '@features/leagues/components/OrganizerPrompt.jsx';
import { partsOfStandings, StageStandings } from '@features/leagues/components/StageStandings.jsx';
import { LongList } from '@shared/components';
import { space } from '@shared/theme';

export function StandingsTab({ league, season, standings }) {
  const task = useOrganizerTask(league, season, standings);
  const header = (task || season.championId) && (
    <View style={styles.header}>
      {task && <OrganizerPrompt task={task} />}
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
