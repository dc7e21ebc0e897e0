import { shiftInstant } from '@rinkday/domain';
import { useEffect } from 'react';
import { useTeam } from '@features/teams';
import { useLiveQuery } from '@shared/data';
import { useNow } from '@shared/hooks';
import { useServices } from '@shared/libs/services.js';
import { eventQueries } from '../services/eventQueries.js';
import { linkToEntry, unlinkEvent, useCalendarLinks } from '../store/calendarLinks.js';
import { calendarEntryOf } from '../utils/calendarEntry.js';

// An event may have been put off while the app was closed, so it is watched beyond its last known end.
const WATCHED_DAYS_AFTER_END = 7;

function EntryKeeper({ eventId, entryId, revision }) {
  const { calendar, crashReporter } = useServices();
  const { data: event } = useLiveQuery(eventQueries.event(eventId));
  const { data: team } = useTeam(event?.teamId);

  useEffect(() => {
    async function update() {
      if (!(await calendar.hasAccess())) return;
      if (await calendar.update(entryId, calendarEntryOf(event, team))) linkToEntry(event, entryId);
      else unlinkEvent(event.id);
    }
    if (team && event.revision > revision) update().catch((error) => crashReporter.report(error));
  }, [calendar, crashReporter, entryId, event, revision, team]);

  return null;
}

/** Brings the entries that were added to the phone's calendar up to date whenever their events change. */
export function PhoneCalendarKeeper() {
  const links = useCalendarLinks((state) => state.links);
  const horizon = shiftInstant(useNow(), { days: -WATCHED_DAYS_AFTER_END });
  return Object.entries(links)
    .filter(([, { end }]) => end > horizon)
    .map(([eventId, link]) => <EntryKeeper key={eventId} eventId={eventId} {...link} />);
}
