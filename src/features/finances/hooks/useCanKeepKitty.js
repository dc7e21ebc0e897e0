import { can } from '@rinkday/domain';
import { useSession } from '@shared/session';

export const useCanKeepKitty = (teamId) => can(useSession().access, teamId, 'manageFinances');
