import { useNavigation } from '@react-navigation/native';
import { can, isMember } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '@shared/session';

/** The team menu's options for moving data in and out. */
export function useTransferOptions(teamId) {
  const { t } = useTranslation('transfer');
  const { access } = useSession();
  const navigation = useNavigation();
  const option = (label, icon, screen) => ({
    label: t(label),
    icon,
    onPress: () => navigation.navigate(screen, { teamId }),
  });
  const mayImport = can(access, teamId, 'importData');
  return [
    mayImport && option('roster.title', 'account-multiple-plus-outline', 'ImportRoster'),
    mayImport && option('schedule.title', 'calendar-import-outline', 'ImportSchedule'),
    isMember(access, teamId) && option('export.title', 'export-variant', 'Export'),
  ];
}
