import { isGranted } from '@rinkday/domain';
import { useSession } from '@shared/session';
import { KittyOverview } from './KittyOverview.jsx';
import { MemberFinances } from './MemberFinances.jsx';

export function FinancesTab({ team }) {
  const seesKitty = isGranted(useSession().access, team.id, 'manageFinances');
  return seesKitty ? <KittyOverview team={team} /> : <MemberFinances team={team} />;
}
