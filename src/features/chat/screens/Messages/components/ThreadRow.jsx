import { useNavigation } from '@react-navigation/native';
import { partiesOf, readThreadId } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePersonName } from '@features/chat/hooks/useTeammates.js';
import { useTeam } from '@features/teams';
import { Avatar, CountBadge, Crest, Icon, Text, Touchable } from '@shared/components';
import { formatAgo } from '@shared/libs/formatTime.js';
import { useFamily, useSession } from '@shared/session';
import { space } from '@shared/theme';
import { ThreadPreview } from './ThreadPreview.jsx';

const PICTURE = 44;

export function ThreadRow({ thread, teammates, blockedIds, now }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { uid, access } = useSession();
  const { id: threadId, lastSentAt, unread, isMuted } = thread;
  const { teamId } = readThreadId(threadId);
  const { ownId, otherId } = partiesOf(uid, access, threadId);
  const { data: team } = useTeam(teamId);
  const name = usePersonName(otherId, teammates);
  const child = useFamily().dependents.find(({ id }) => id === ownId)?.displayName;

  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId })} style={styles.row}>
      {teamId ? <Crest team={team} size={PICTURE} /> : <Avatar name={name} size={PICTURE} />}
      <View style={styles.words}>
        <Text variant="strong">{team?.name ?? (child ? t('list.via', { name, child }) : name)}</Text>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ThreadPreview
              thread={thread}
              partnerId={otherId}
              teammates={teammates}
              blockedIds={blockedIds}
            />
          </View>
          {lastSentAt && (
            <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2}>
              {formatAgo(lastSentAt, now)}
            </Text>
          )}
          {isMuted && (
            <View role="img" aria-label={t('list.muted')}>
              <Icon name="bell-off-outline" size={18} tone="muted" />
            </View>
          )}
          {unread > 0 && (
            <View role="img" aria-label={t('list.unread', { count: unread })}>
              <CountBadge count={unread} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
