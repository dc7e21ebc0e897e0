import { range } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BlankSlate, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { space } from '@shared/theme';
import { ChampionCard } from '../../components/ChampionCard.jsx';
import { SeasonGate } from '../../components/LeagueGate.jsx';
import { SeriesCard } from '../../components/SeriesCard.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { roundName } from '../../utils/leagueLabels.js';

const CARD_WIDTH = 164;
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
      <View style={styles.card}>{renderSeries(series)}</View>
    </View>
  );
}

export function BracketScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');

  function renderBracket({ league, season, standings }) {
    const { bracket, seeds } = standings.stages.at(-1) ?? {};
    if (!bracket)
      return <BlankSlate icon="tournament" title={t('bracket.emptyTitle')} text={t('bracket.emptyText')} />;
    const open = (series) => () => navigation.navigate('Series', { ...params, seriesId: series.id });
    const renderSeries = (series) => (
      <SeriesCard
        league={league}
        season={season}
        series={series}
        onPress={series.isBye ? undefined : open(series)}
      />
    );
    return (
      <ScrollBody>
        <ChampionCard league={league} season={season} />
        <ScrollView horizontal style={styles.bleed} contentContainerStyle={styles.sheet}>
          <View>
            <View style={styles.rounds}>
              {range(1, bracket.at(-1).round + 1).map((round) => (
                <Text key={round} variant="heading" role="heading" style={styles.round}>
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

  return (
    <SeasonGate {...params} title={t('bracket.title')}>
      {(loaded) => (
        <ScreenFrame title={t('bracket.title')} glow={LEAGUE_GLOW}>
          {renderBracket(loaded)}
        </ScreenFrame>
      )}
    </SeasonGate>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.gutter },
  sheet: { paddingHorizontal: space.gutter },
  rounds: { flexDirection: 'row', gap: 2 * LINK_WIDTH, paddingBottom: space.xs },
  round: { width: CARD_WIDTH },
  branch: { flexDirection: 'row', alignItems: 'center' },
  feeder: { paddingRight: LINK_WIDTH },
  elbow: { position: 'absolute', right: 0, width: LINK_WIDTH, borderRightWidth: LINE },
  fromAbove: { top: '50%', bottom: 0, borderTopWidth: LINE },
  fromBelow: { top: 0, bottom: '50%', borderBottomWidth: LINE },
  link: { width: LINK_WIDTH, height: LINE },
  card: { width: CARD_WIDTH, paddingVertical: 6 },
});
