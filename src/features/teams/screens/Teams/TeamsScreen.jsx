import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Crest, ListRow, QueryView, RowGroup, ScreenFrame, ScrollBody, Tag } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { AwaitedTeams } from '../../components/AwaitedTeams.jsx';
import { NoTeams } from '../../components/NoTeams.jsx';
import { useForChildren } from '../../hooks/useForChildren.js';
import { useMyTeams } from '../../services/teamQueries.js';

function MyTeams({ navigation }) {
  const { t } = useTranslation('teams');
  const { uid, access } = useSession();
  const forChildren = useForChildren();
  const opening = (route, params) => () => navigation.navigate(route, params);

  function standingIn(team) {
    const { roles, spots } = access.teams[team.id];
    const ownRoles = spots[uid] && roles.length === 0 ? ['player'] : roles;
    return joinFacts(...ownRoles.map((role) => t(`role.${role}`)), forChildren(Object.keys(spots)));
  }

  function renderTeams(teams) {
    const hasTeams = teams.length > 0;
    return (
      <ScrollBody>
        {hasTeams && (
          <RowGroup>
            {sortBy(teams, ['archived', 'name']).map((team) => (
              <ListRow
                key={team.id}
                leading={<Crest team={team} size={52} />}
                title={team.name}
                subtitle={standingIn(team)}
                trailing={team.archived ? <Tag label={t('archived')} /> : undefined}
                onPress={opening('Team', { teamId: team.id })}
              />
            ))}
          </RowGroup>
        )}
        <AwaitedTeams />
        {!hasTeams && <NoTeams />}
        <RowGroup>
          {hasTeams && <ListRow icon="plus" title={t('create')} onPress={opening('NewTeam')} />}
          {hasTeams && (
            <ListRow icon="ticket-outline" title={t('joinWithCode')} onPress={opening('EnterCode')} />
          )}
          <ListRow
            icon="account-search-outline"
            title={t('people:search.title')}
            subtitle={t('people:search.hint')}
            onPress={opening('PlayerSearch')}
          />
        </RowGroup>
      </ScrollBody>
    );
  }

  return <QueryView query={useMyTeams()}>{renderTeams}</QueryView>;
}

export const TeamsScreen = (props) => (
  <ScreenFrame>
    <MyTeams {...props} />
  </ScreenFrame>
);
