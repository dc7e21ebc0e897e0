import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@shared/components';
import { UNREAD_SHOWN } from '../services/notificationApi.js';
import { useUnreadNotifications } from '../services/notificationQueries.js';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotifications().data?.length ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={count < UNREAD_SHOWN ? t('bell', { count }) : t('bellFull', { shown: UNREAD_SHOWN - 1 })}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
