import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Leaderboards } from '@features/stats';
import { Missing, Notice, QueryView, ScreenFrame, ViewSwitch } from '@shared/components';
import { isDenied } from '@shared/libs/errors.js';
import { space } from '@shared/theme';
import { LeagueGate } from '../../components/LeagueGate.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useCurrentSeasonId, useSeason, useSeasonStandings } from '../../services/leagueQueries.js';
import { GamesTab } from './components/GamesTab.jsx';
import { LeagueMenu } from './components/LeagueMenu.jsx';
import { NewsTab } from './components/NewsTab.jsx';
import { NoSeason } from './components/NoSeason.jsx';
import { StandingsTab } from './components/StandingsTab.jsx';

const SeasonLeaders = ({ league, season }) => <Leaderboards leagueId={league.id} seasonId={season.id} />;

const SEASON_TABS = { standings: StandingsTab, games: GamesTab, stats: SeasonLeaders };
const TABS = [...Object.keys(SEASON_TABS), 'news'];

function TabContent({ tab, league, seasonId, onShowCurrent }) {
  const { t } = useTranslation('leagues');
  const query = useSeasonStandings(seasonId);
  if (tab === 'news') return <NewsTab league={league} />;
  if (!seasonId) return <NoSeason league={league} />;

  function renderSeason([season, standings]) {
    if (season?.leagueId !== league.id) return <Missing />;
    const Content = SEASON_TABS[tab];
    const action = { label: t('seasons.current'), onPress: onShowCurrent };
    return (
      <>
        {onShowCurrent && (
          <Notice
            icon="history"
            text={t('seasons.showing', { season: season.name })}
            action={action}
            style={styles.notice}
          />
        )}
        <Content key={seasonId} league={league} season={season} standings={standings} />
      </>
    );
  }
  return <QueryView query={query}>{renderSeason}</QueryView>;
}

function League({ league, params, navigation }) {
  const { t } = useTranslation('leagues');
  const currentSeasonId = useCurrentSeasonId(league);
  const { data: asked, error } = useSeason(params.seasonId);
  // A link can outlive its season, whose games were taken back.
  const isGone = isDenied(error) || asked === null || asked?.state === 'draft';
  const seasonId = params.seasonId && !isGone ? params.seasonId : currentSeasonId;
  const tab = TABS.includes(params.tab) ? params.tab : TABS[0];
  const showCurrent = () => navigation.setParams({ seasonId: undefined });
  return (
    <ScreenFrame
      title={league.name}
      glow={LEAGUE_GLOW}
      actions={<LeagueMenu league={league} seasonId={seasonId} />}
    >
      <View style={styles.segments}>
        <ViewSwitch
          label={t('tabs')}
          options={TABS.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      <TabContent
        tab={tab}
        league={league}
        seasonId={seasonId}
        onShowCurrent={seasonId !== currentSeasonId && showCurrent}
      />
    </ScreenFrame>
  );
}

export function LeagueScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('leagues');
  return (
    <LeagueGate leagueId={params.leagueId} title={t('league')}>
      {(league) => <League league={league} params={params} navigation={navigation} />}
    </LeagueGate>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  notice: { marginHorizontal: space.gutter, marginVertical: space.xs, paddingVertical: space.xs },
});
