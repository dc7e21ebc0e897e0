import { useNavigation } from '@react-navigation/native';
import { dayOf, daysOf, isCancelled } from '@rinkday/domain';
import { groupBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, MonthGrid, QueryView, RowGroup, ScrollBody, Section, Text } from '@shared/components';
import { useLiveQuery } from '@shared/data';
import { useNow } from '@shared/hooks';
import { formatNearDay } from '@shared/libs/formatTime.js';
import { useAgenda, useAudience, useManagedTeamIds } from '../hooks/useAgenda.js';
import { eventQueries } from '../services/eventQueries.js';
import { EventRow, rowsOf } from './EventRow.jsx';

const teamColorsOf = (entries) =>
  entries.filter(({ event }) => !isCancelled(event)).map(({ team }) => team.colorPrimary);

export function MonthEvents({ teamIds, Mark }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const now = useNow();
  const [day, setDay] = useState(() => dayOf(now));
  const [teamId] = useManagedTeamIds(teamIds);
  const agenda = useAgenda(
    teamIds,
    useLiveQuery(eventQueries.month(day.slice(0, 7), ...useAudience(teamIds))),
  );
  const entries = agenda.data?.filter(({ event }) => !event.hidden) ?? [];
  const byDay = groupBy(
    entries.flatMap((entry) => daysOf(entry.event).map((shownOn) => ({ ...entry, shownOn }))),
    ({ shownOn }) => shownOn,
  );
  const create = { label: t('month.add'), onPress: () => navigation.navigate('NewEvent', { teamId, day }) };

  return (
    <ScrollBody>
      <MonthGrid day={day} today={dayOf(now)} colorsByDay={mapValues(byDay, teamColorsOf)} onPick={setDay} />
      <Section title={formatNearDay(day, now)} action={teamId && create}>
        <QueryView
          query={{ ...agenda, data: agenda.data && rowsOf(byDay[day] ?? []) }}
          empty={<Text tone="muted">{t('month.free')}</Text>}
        >
          {(rows) => (
            <RowGroup>
              {rows.map((row) => (
                <EventRow key={row.id} row={row} now={now} Mark={Mark} />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      <RowGroup>
        <ListRow
          icon="calendar-sync-outline"
          title={t('feed.title')}
          subtitle={t('feed.offTitle')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </RowGroup>
    </ScrollBody>
  );
}
