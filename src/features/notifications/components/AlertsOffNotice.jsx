import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { useServices } from '@shared/libs/services.js';
import { useAlertPermission } from '../services/notificationQueries.js';

export function AlertsOffNotice({ style }) {
  const { t } = useTranslation('notifications');
  const { openSettings } = useServices();
  const { data: isAllowed } = useAlertPermission();
  if (isAllowed !== false) return null;
  return (
    <Notice
      icon="bell-off-outline"
      text={t('alertsOff')}
      action={{ label: t('action.openSettings'), onPress: openSettings }}
      style={style}
    />
  );
}
