import { can, isExternal, playingPosition } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { BlankSlate, QueryView, SectionedList } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { useRoster } from '../services/teamQueries.js';
import { RosterTools } from './RosterTools.jsx';
import { SpotRow } from './SpotRow.jsx';

const GROUPS = ['G', 'D', 'F', 'staff', 'external'];

function groupOf(spot) {
  if (isExternal(spot)) return 'external';
  return spot.plays ? playingPosition(spot) : 'staff';
}

/** `SpotAction` is drawn beside each player, with their `userId` and `name`. */
export function RosterTab({ team, SpotAction }) {
  const { t } = useTranslation('teams');
  const teamId = team.id;
  const isAdmin = can(useSession().access, teamId, 'manageTeam');
  const roster = useRoster(teamId);
  const factsOf = (spot) =>
    joinFacts(
      ...(isExternal(spot)
        ? [t(`position.${playingPosition(spot)}`), t('role.external')]
        : spot.roles.map((role) => t(`role.${role}`))),
      isAdmin && !spot.userId && t('roster.noAccount'),
    );

  const empty = <BlankSlate icon="account-group-outline" title={t('roster.emptyTitle')} />;

  function renderRoster({ active }) {
    if (active.length === 0) return empty;
    const sections = GROUPS.map((group) => {
      const rows = active.filter((spot) => groupOf(spot) === group);
      return { title: joinFacts(t(`roster.${group}`), rows.length), rows };
    });
    return (
      <SectionedList
        sections={sections}
        header={isAdmin ? <RosterTools teamId={teamId} spots={active} /> : null}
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
