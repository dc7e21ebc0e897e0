import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, ListRow, QueryView, RowGroup, ScreenFrame, ScrollBody } from '@shared/components';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { ChampionCard } from '../../components/ChampionCard.jsx';
import { LeagueRow } from '../../components/LeagueRow.jsx';
import { OrganizerPrompt, useOrganizerTask } from '../../components/OrganizerPrompt.jsx';
import { partsOfStandings, StageStandings } from '../../components/StageStandings.jsx';
import { LEAGUE_GLOW } from '../../constants/leagueGlow.js';
import { useCurrentSeasonId, useMyLeagues, useSeasonStandings } from '../../services/leagueQueries.js';

/** A league with what its members look for first: their own table, or the playoff round. */
function LeagueOverview({ league }) {
  const { memberTeamIds } = useSession().access;
  const { data: [season, standings] = [] } = useSeasonStandings(useCurrentSeasonId(league));
  const parts = standings
    ? partsOfStandings(standings).filter(({ stage }) => stage === standings.stages.at(-1))
    : [];
  const part =
    parts.find(({ rows }) => rows?.some(({ teamId }) => memberTeamIds.includes(teamId))) ?? parts[0];
  const task = useOrganizerTask(league, season, standings);
  return (
    <View style={styles.league}>
      <RowGroup>
        <LeagueRow league={league} />
      </RowGroup>
      {task && <OrganizerPrompt task={task} />}
      {season && <ChampionCard league={league} season={season} />}
      {part && <StageStandings league={league} season={season} part={part} />}
    </View>
  );
}

function MyLeagues({ navigation }) {
  const { t } = useTranslation('leagues');
  const create = () => navigation.navigate('NewLeague');
  const join = () => navigation.navigate('LeagueCode');
  const empty = (
    <BlankSlate
      icon="trophy-outline"
      title={t('emptyTitle')}
      text={t('emptyText')}
      action={{ label: t('create'), onPress: create }}
      secondAction={{ label: t('join.withCode'), onPress: join }}
    />
  );
  return (
    <QueryView query={useMyLeagues()} empty={empty}>
      {(leagues) => (
        <ScrollBody>
          {sortBy(leagues, ['name']).map((league) => (
            <LeagueOverview key={league.id} league={league} />
          ))}
          <RowGroup>
            <ListRow icon="plus" title={t('create')} onPress={create} />
            <ListRow icon="ticket-outline" title={t('join.withCode')} onPress={join} />
          </RowGroup>
        </ScrollBody>
      )}
    </QueryView>
  );
}

export const LeaguesScreen = (props) => (
  <ScreenFrame glow={LEAGUE_GLOW}>
    <MyLeagues {...props} />
  </ScreenFrame>
);

const styles = StyleSheet.create({
  league: { gap: space.md },
});
