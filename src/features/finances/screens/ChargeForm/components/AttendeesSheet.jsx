import { attendeeIds, isCancelled } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventQueries, useEventName } from '@features/events';
import { Button, ListRow, QueryView, RowGroup, Segments, Sheet, Text } from '@shared/components';
import { useLivePages } from '@shared/data';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';

const EVENTS_SHOWN = 8;
// Leaves room for the day in a charge's title.
const NAME_LENGTH = 48;

/** The team's latest or next events. `onPick(spotIds, title)` gets those who were in, and a title for their charge. */
export function AttendeesSheet({ team, onPick, onClose }) {
  const { t } = useTranslation('finances');
  const nameOf = useEventName();
  const [list, setList] = useState('past');
  const pages = useLivePages({ ...eventQueries[list]([team.id]), pageSize: EVENTS_SHOWN });
  const attended = pages.data?.filter((event) => !isCancelled(event) && attendeeIds(event).length > 0);

  function renderRow(event) {
    const spotIds = attendeeIds(event);
    const day = formatDay(event.start, event.timeZone);
    return (
      <ListRow
        key={event.id}
        title={nameOf(event)}
        subtitle={joinFacts(day, t(`bill.attended.${list}`, { count: spotIds.length }))}
        onPress={() =>
          onPick(spotIds, t('bill.eventTitle', { event: nameOf(event).slice(0, NAME_LENGTH).trim(), day }))
        }
      />
    );
  }

  return (
    <Sheet title={t('bill.whichEvent')} onClose={onClose}>
      <Segments
        label={t('events:view.label')}
        options={['past', 'upcoming'].map((value) => ({ value, label: t(`events:view.${value}`) }))}
        value={list}
        onChange={setList}
      />
      <QueryView query={{ ...pages, data: attended }} empty={<Text tone="muted">{t('bill.noEvents')}</Text>}>
        {(events) => <RowGroup>{events.map(renderRow)}</RowGroup>}
      </QueryView>
      {pages.hasMore && <Button kind="quiet" label={t('action.showMore')} onPress={pages.loadMore} />}
    </Sheet>
  );
}
