import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { BlankSlate, QueryView, ScrollBody } from '@shared/components';
import { useOutbox, useOutgoing } from '../hooks/useOutbox.js';
import { useReading } from '../hooks/useReading.js';
import { useMessages } from '../services/chatQueries.js';
import { timelineOf } from '../utils/timeline.js';
import { MessageList } from './MessageList.jsx';
import { MessageOptions } from './MessageOptions.jsx';

const NONE = [];

const Timeline = memo(function Timeline({ threadId, outgoing, emptyTitle, emptyText, ...look }) {
  const outbox = useOutbox();
  const pages = useMessages(threadId);
  const stored = pages.data ?? NONE;
  const firstUnreadId = useReading(threadId, stored);
  const [chosen, setChosen] = useState(null);

  const rows = useMemo(() => {
    const waiting = outgoing.filter((entry) => !stored.some(({ id }) => id === entry.id));
    return timelineOf([...waiting.reverse(), ...stored], { firstUnreadId });
  }, [outgoing, stored, firstUnreadId]);

  // A send that timed out may have arrived all the same.
  useEffect(() => {
    for (const entry of outgoing) if (stored.some(({ id }) => id === entry.id)) outbox.forget(entry.id);
  }, [outgoing, stored, outbox]);

  if (pages.error || rows.length === 0) {
    const empty = <BlankSlate icon="message-outline" title={emptyTitle} text={emptyText} />;
    return (
      <ScrollBody>
        <QueryView query={pages} empty={empty} />
      </ScrollBody>
    );
  }
  return (
    <>
      <MessageList
        rows={rows}
        pages={pages}
        lastSentId={outgoing.at(-1)?.id}
        onOptions={setChosen}
        {...look}
      />
      {chosen && (
        <MessageOptions
          threadId={threadId}
          message={chosen}
          teammates={look.teammates}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
});

/** A thread's messages, followed by those still on their way. `color` is for the user's own. */
export function Conversation(props) {
  // A tap on Send empties the box first, and the bubble follows.
  return <Timeline {...props} outgoing={useDeferredValue(useOutgoing(props.threadId))} />;
}
