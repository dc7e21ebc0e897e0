import { can, inviteAddressOf } from '@rinkday/domain';
import { keyBy } from 'es-toolkit/array';
import { useRoster } from '@features/teams';
import { combineQueries } from '@shared/data';
import { useNow } from '@shared/hooks';
import { useSession } from '@shared/session';
import { useImportedDetails } from '../services/transferQueries.js';

function findInvitable([roster, allDetails], now) {
  const detailsById = keyBy(allDetails, ({ id }) => id);
  return roster.active.flatMap((spot) => {
    const details = detailsById[spot.id];
    const address = details && inviteAddressOf(details, now);
    return address ? { ...spot, address, wasInvited: details.invitedAddress === address } : [];
  });
}

/** For an admin, a query of the imported players who have an `address` and have not joined yet. */
export function useInvitablePlayers(teamId, isWanted = true) {
  const now = useNow();
  const enabled = can(useSession().access, teamId, 'manageTeam') && isWanted;
  const query = combineQueries([useRoster(teamId), useImportedDetails(teamId, enabled)]);
  return { ...query, data: enabled ? query.data && findInvitable(query.data, now) : undefined };
}
