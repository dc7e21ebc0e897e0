import { formatCode } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { showError } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useInviteToLeague } from '../services/leagueMutations.js';

/** `share(purpose, team)` makes an invite for one person and opens the share sheet with it. */
export function useShareLeagueInvite(league) {
  const { t } = useTranslation('leagues');
  const { sharing, newId } = useServices();
  const { attempt, isPending } = useInviteToLeague();
  const share = (purpose, team) =>
    attempt({ inviteId: newId(), leagueId: league.id, purpose, teamId: team?.id ?? null }, ({ url, code }) =>
      sharing
        .shareText(
          t(`inviteMessage.${purpose}`, {
            league: league.name,
            team: team?.name,
            url,
            code: formatCode(code),
          }),
        )
        .catch(showError),
    );
  return { share, isPending };
}
