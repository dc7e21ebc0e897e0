import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Section } from '@shared/components';
import { space } from '@shared/theme';
import { roundName } from '../utils/leagueLabels.js';
import { SeriesCard, useSeriesCardWidth } from './SeriesCard.jsx';

/** The series of the round that is being played, or the final once all is over. */
export function PlayoffRound({ league, season, stage: { bracket, seeds } }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const flexBasis = useSeriesCardWidth(league, seeds);
  const params = { leagueId: league.id, seasonId: season.id };
  const { round } = bracket.find(({ winnerId }) => !winnerId) ?? bracket.at(-1);
  const action = { label: t('bracket.title'), onPress: () => navigation.navigate('Bracket', params) };
  return (
    <Section title={roundName(round, seeds)} action={action}>
      <View style={styles.grid}>
        {bracket
          .filter((series) => series.round === round && !series.isBye)
          .map((series) => (
            <View key={series.id} style={[styles.cell, { flexBasis }]}>
              <SeriesCard
                league={league}
                season={season}
                series={series}
                onPress={() => navigation.navigate('Series', { ...params, seriesId: series.id })}
              />
            </View>
          ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1 },
});
