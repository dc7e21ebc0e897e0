import { sortBy, uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Crest, ListRow, QueryView, RowGroup, ScreenFrame, ScrollBody, Tag } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useFamily, useSession } from '@shared/session';
import { NoTeams } from '../../components/NoTeams.jsx';
import { useJoinRequests, useMyTeams, useTeams } from '../../services/teamQueries.js';
import { AwaitedTeamRow } from './components/AwaitedTeamRow.jsx';

export function TeamsScreen({ navigation }) {
  const { t } = useTranslation('teams');
  const { uid, access } = useSession();
  const { dependents } = useFamily();
  const { data: requests = [] } = useJoinRequests('askedBy', uid);
  const { data: awaited = [] } = useTeams(uniq(requests.map((request) => request.teamId)));

  function standingIn(team) {
    const { roles, spots } = access.teams[team.id];
    const ownRoles = spots[uid] && roles.length === 0 ? ['player'] : roles;
    const names = dependents
      .filter(({ id }) => spots[id])
      .map((child) => child.displayName)
      .join(', ');
    return joinFacts(...ownRoles.map((role) => t(`role.${role}`)), names && t('guardianOf', { names }));
  }

  const renderTeams = (teams) => (
    <ScrollBody>
      {teams.length + awaited.length === 0 && <NoTeams />}
      <RowGroup>
        {sortBy(teams, ['archived', 'name']).map((team) => (
          <ListRow
            key={team.id}
            leading={<Crest team={team} size={52} />}
            title={team.name}
            subtitle={standingIn(team)}
            trailing={team.archived ? <Tag label={t('archived')} /> : undefined}
            onPress={() => navigation.navigate('Team', { teamId: team.id })}
          />
        ))}
        {awaited.map((team) => (
          <AwaitedTeamRow key={team.id} team={team} />
        ))}
      </RowGroup>
      <RowGroup>
        {teams.length + awaited.length > 0 && [
          <ListRow
            key="create"
            icon="plus"
            title={t('create')}
            onPress={() => navigation.navigate('NewTeam')}
          />,
          <ListRow
            key="join"
            icon="ticket-outline"
            title={t('joinWithCode')}
            onPress={() => navigation.navigate('EnterCode')}
          />,
        ]}
        <ListRow
          icon="account-search-outline"
          title={t('people:search.title')}
          subtitle={t('people:search.hint')}
          onPress={() => navigation.navigate('PlayerSearch')}
        />
      </RowGroup>
    </ScrollBody>
  );

  return (
    <ScreenFrame title={t('title')}>
      <QueryView query={useMyTeams()}>{renderTeams}</QueryView>
    </ScreenFrame>
  );
}
