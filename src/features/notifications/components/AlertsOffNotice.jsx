import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Notice } from '@shared/components';
import { useServices } from '@shared/libs/services.js';
import { useAlertPermission } from '../services/notificationQueries.js';

export function AlertsOffNotice({ style }) {
  const { t } = useTranslation('notifications');
  const { openSettings } = useServices();
  const { data: isAllowed, refetch } = useAlertPermission();
  const [isInSettings, setInSettings] = useState(false);

  // Not at every return to the app: on Android, checking may ask the user again.
  useEffect(() => {
    if (!isInSettings) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      setInSettings(false);
      refetch();
    });
    return () => subscription.remove();
  }, [isInSettings, refetch]);

  function visitSettings() {
    setInSettings(true);
    openSettings();
  }

  if (isAllowed !== false) return null;
  return (
    <Notice
      icon="bell-off-outline"
      text={t('alertsOff')}
      action={{ label: t('action.openSettings'), onPress: visitSettings }}
      style={style}
    />
  );
}
