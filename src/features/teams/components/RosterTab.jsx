import { useNavigation } from '@react-navigation/native';
import { can, isExternal, isGoalie } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Button, ButtonRow, Notice, QueryView, SectionedList } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { useRoster } from '../services/teamQueries.js';
import { JoinRequests } from './JoinRequests.jsx';
import { SpotRow } from './SpotRow.jsx';

const GROUPS = ['G', 'D', 'F', 'staff', 'external'];

function groupOf(spot) {
  if (isExternal(spot)) return 'external';
  if (!spot.plays) return 'staff';
  return isGoalie(spot) ? 'G' : spot.position;
}

/** `SpotAction` is drawn beside each player, with their `userId` and `name`. */
export function RosterTab({ team, SpotAction }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const teamId = team.id;
  const isAdmin = can(useSession().access, teamId, 'manageTeam');
  const roster = useRoster(teamId);
  const factsOf = (spot) =>
    joinFacts(
      ...spot.roles.map((role) => t(`role.${role}`)),
      isAdmin && !spot.userId && t('roster.noAccount'),
    );

  const empty = <BlankSlate icon="account-group-outline" title={t('roster.emptyTitle')} />;
  const adminTools = (
    <View style={styles.tools}>
      <ButtonRow>
        <Button
          compact
          icon="email-outline"
          label={t('roster.invite')}
          onPress={() => navigation.navigate('NewInvite', { teamId })}
        />
        <Button
          compact
          kind="secondary"
          icon="plus"
          label={t('roster.add')}
          onPress={() => navigation.navigate('AddSpot', { teamId })}
        />
      </ButtonRow>
      {roster.data?.active.length === 1 && (
        <Notice
          icon="file-table-outline"
          text={t('roster.importHint')}
          action={{
            label: t('roster.import'),
            onPress: () => navigation.navigate('ImportRoster', { teamId }),
          }}
        />
      )}
      <JoinRequests teamId={teamId} />
    </View>
  );

  function renderRoster({ active }) {
    if (active.length === 0) return empty;
    const sections = GROUPS.map((group) => {
      const rows = active.filter((spot) => groupOf(spot) === group);
      return { title: joinFacts(t(`roster.${group}`), rows.length), rows };
    });
    return (
      <SectionedList
        sections={sections}
        header={isAdmin ? adminTools : null}
        renderRow={(spot) => (
          <SpotRow
            spot={spot}
            subtitle={factsOf(spot)}
            actions={<SpotAction userId={spot.userId} name={spot.name} />}
          />
        )}
      />
    );
  }

  return (
    <QueryView query={roster} empty={empty}>
      {renderRoster}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.gutter },
});
