import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Tag, Text } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatNearDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { usePersonName } from '../hooks/useTeammates.js';
import { Bubble } from './Bubble.jsx';
import { SendStatus } from './SendStatus.jsx';

const AVATAR = 32;

function DayMark({ instant }) {
  return (
    <View role="heading" style={styles.mark}>
      <Tag label={formatNearDay(instant, useNow())} />
    </View>
  );
}

function Signed({ authorId, teammates, startsRun, endsRun, children }) {
  const { t } = useTranslation('chat');
  const name = usePersonName(authorId, teammates);
  const names = Object.values(teammates)
    .filter((spot) => spot.guardianIds.includes(authorId))
    .map((spot) => spot.name)
    .join(', ');
  return (
    <View style={styles.signed}>
      <View aria-hidden style={styles.avatar}>
        {endsRun && <Avatar name={name} jersey={teammates[authorId]?.jersey} size={AVATAR} />}
      </View>
      <View style={styles.theirs}>
        {startsRun && (
          <Text variant="overline" tone="muted" style={styles.name}>
            {joinFacts(name, names && t('thread.guardianOf', { names }))}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

/** One row of a timeline. Everyone's messages are signed but the user's and `partnerId`'s, who is in the title. */
function TimelineRow({ startsDay, startsUnread, teammates, partnerId, ...bubble }) {
  const { t } = useTranslation('chat');
  const { message, startsRun, endsRun } = bubble;
  const { authorId } = message;
  const isOwn = authorId === useSession().uid;
  const content = <Bubble {...bubble} isOwn={isOwn} />;

  return (
    <View style={startsRun ? styles.newRun : styles.sameRun}>
      {startsDay && <DayMark instant={message.sentAt} />}
      {startsUnread && (
        <View style={styles.mark}>
          <Tag tone="accent" label={t('thread.unread')} />
        </View>
      )}
      {isOwn || authorId === partnerId ? (
        <View style={isOwn ? styles.own : styles.theirs}>{content}</View>
      ) : (
        <Signed authorId={authorId} teammates={teammates} startsRun={startsRun} endsRun={endsRun}>
          {content}
        </Signed>
      )}
      {message.status && <SendStatus entry={message} />}
    </View>
  );
}

// Compared by value, since a new message shifts the others in the cache and so copies them all.
export const MessageRow = memo(TimelineRow, isEqual);

const styles = StyleSheet.create({
  newRun: { paddingTop: 10 },
  sameRun: { paddingTop: 3 },
  mark: { alignItems: 'center', paddingTop: space.xs, paddingBottom: space.md },
  own: { alignItems: 'flex-end', paddingLeft: 56 },
  theirs: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', paddingRight: 40 },
  signed: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  avatar: { width: AVATAR },
  name: { minHeight: 16, marginLeft: space.md, marginBottom: 3 },
});
