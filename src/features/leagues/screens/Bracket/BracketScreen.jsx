import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BlankSlate, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { space } from '@shared/theme';
import { ChampionCard } from '../../components/ChampionCard.jsx';
import { SeasonGate } from '../../components/LeagueGate.jsx';
import { SeedingNotice } from '../../components/SeedingNotice.jsx';
import { SeriesCard, useSeriesCardWidth } from '../../components/SeriesCard.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { roundName } from '../../utils/leagueLabels.js';

const LINK_WIDTH = 11;
const LINE = 1.5;

/** A series with the two that feed it, and theirs in turn. */
function Branch({ bracket, series, renderSeries }) {
  const feeders = bracket.filter(
    ({ round, slot }) => round === series.round - 1 && Math.floor(slot / 2) === series.slot,
  );
  return (
    <View style={styles.branch}>
      <View>
        {feeders.map((feeder, index) => (
          <View key={feeder.id} style={styles.feeder}>
            <Branch bracket={bracket} series={feeder} renderSeries={renderSeries} />
            <View
              className="border-outline"
              style={[styles.elbow, index === 0 ? styles.fromAbove : styles.fromBelow]}
            />
          </View>
        ))}
      </View>
      {feeders.length > 0 && <View className="bg-outline" style={styles.link} />}
      {renderSeries(series)}
    </View>
  );
}

function Bracket({ league, season, stage, onOpen }) {
  const { bracket, seeds } = stage;
  const width = useSeriesCardWidth(league, seeds);
  const renderSeries = (series) => (
    <View style={[styles.card, { width }]}>
      <SeriesCard
        league={league}
        season={season}
        series={series}
        onPress={series.isBye ? undefined : () => onOpen(series.id)}
      />
    </View>
  );
  return (
    <ScrollBody>
      <ChampionCard league={league} season={season} />
      <SeedingNotice season={season} stage={stage} />
      <ScrollView horizontal style={styles.bleed} contentContainerStyle={styles.sheet}>
        <View>
          <View style={styles.rounds}>
            {range(1, bracket.at(-1).round + 1).map((round) => (
              <Text key={round} variant="heading" role="heading" style={{ width }}>
                {roundName(round, seeds)}
              </Text>
            ))}
          </View>
          <Branch bracket={bracket} series={bracket.at(-1)} renderSeries={renderSeries} />
        </View>
      </ScrollView>
    </ScrollBody>
  );
}

export function BracketScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');
  const open = (seriesId) => navigation.navigate('Series', { ...params, seriesId });
  return (
    <SeasonGate {...params} title={t('bracket.title')}>
      {({ league, season, standings: { stages } }) => (
        <ScreenFrame title={t('bracket.title')} glow={LEAGUE_GLOW}>
          {stages.at(-1)?.bracket ? (
            <Bracket league={league} season={season} stage={stages.at(-1)} onOpen={open} />
          ) : (
            <BlankSlate icon="tournament" title={t('bracket.emptyTitle')} text={t('bracket.emptyText')} />
          )}
        </ScreenFrame>
      )}
    </SeasonGate>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
  sheet: { paddingHorizontal: space.gutter },
  rounds: { flexDirection: 'row', gap: 2 * LINK_WIDTH, paddingBottom: space.xs },
  branch: { flexDirection: 'row', alignItems: 'center' },
  feeder: { paddingRight: LINK_WIDTH },
  elbow: { position: 'absolute', right: 0, width: LINK_WIDTH, borderRightWidth: LINE },
  fromAbove: { top: '50%', bottom: 0, borderTopWidth: LINE },
  fromBelow: { top: 0, bottom: '50%', borderBottomWidth: LINE },
  link: { width: LINK_WIDTH, height: LINE },
  card: { paddingVertical: 6 },
});
