import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, IconButton, ListRow, LongList, QueryView, ScreenFrame } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatAgo } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useFamily } from '@shared/session';
import { radius, space } from '@shared/theme';
import { AlertsOffNotice } from '../../components/AlertsOffNotice.jsx';
import { useMarkAllRead, useMarkRead } from '../../services/notificationMutations.js';
import { useNotifications } from '../../services/notificationQueries.js';

const TOPIC_ICONS = {
  schedule: 'calendar-outline',
  lineups: 'clipboard-list-outline',
  games: 'hockey-puck',
  chat: 'message-outline',
  money: 'wallet-outline',
  league: 'trophy-outline',
  team: 'account-group-outline',
};

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const pages = useNotifications();
  const { dependents } = useFamily();
  const markRead = useMarkRead();
  const markAllRead = useMarkAllRead();
  const linkTo = useLinkTo();
  const now = useNow();
  const hasUnread = pages.data?.some(({ readAt }) => !readAt);

  function open(notification) {
    if (!notification.readAt) markRead([notification]);
    linkTo(notification.link);
  }

  function renderRow(notification) {
    const { topic, text, aboutIds, createdAt, readAt } = notification;
    const names = dependents
      .filter(({ id }) => aboutIds.includes(id))
      .map((child) => child.displayName)
      .join(', ');
    return (
      <ListRow
        icon={TOPIC_ICONS[topic]}
        title={text}
        isSentence
        tone={readAt ? 'muted' : 'ink'}
        subtitle={joinFacts(names && t('about', { names }), formatAgo(createdAt, now))}
        trailing={
          readAt ? null : (
            <View role="img" aria-label={t('unread')} className="bg-accent" style={styles.dot} />
          )
        }
        onPress={() => open(notification)}
      />
    );
  }

  return (
    <ScreenFrame
      title={t('title')}
      actions={
        hasUnread && <IconButton icon="check-all" label={t('markAllRead')} onPress={() => markAllRead()} />
      }
    >
      <AlertsOffNotice style={styles.notice} />
      <QueryView
        query={pages}
        empty={<BlankSlate icon="bell-outline" title={t('emptyTitle')} text={t('emptyText')} />}
      >
        {(notifications) => <LongList data={notifications} pages={pages} renderRow={renderRow} />}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
