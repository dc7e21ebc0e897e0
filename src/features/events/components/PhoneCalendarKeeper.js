import { isMember, shiftInstant } from '@rinkday/domain';
import { useEffect } from 'react';
import { useTeam } from '@features/teams';
import { useLiveQuery } from '@shared/data';
import { useNow } from '@shared/hooks';
import { isDenied } from '@shared/libs/errors.js';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { eventQueries } from '../services/eventQueries.js';
import { linkToEntry, unlinkEvent, useCalendarLinks } from '../store/calendarLinks.js';
import { calendarEntryOf } from '../utils/calendarEntry.js';

// An event may have been put off while the app was closed, so it is watched beyond its last known end.
const WATCHED_DAYS_AFTER_END = 7;

function EntryKeeper({ eventId, entryId, revision, isAhead, ...link }) {
  const { calendar, crashReporter } = useServices();
  const { uid, access } = useSession();
  const { data: event, error: failure } = useLiveQuery(eventQueries.event(eventId));
  const { data: team } = useTeam(event?.teamId);

  useEffect(() => {
    async function update() {
      if (!(await calendar.hasAccess())) return;
      if (await calendar.update(entryId, calendarEntryOf(event, team))) linkToEntry(event, entryId, uid);
      else unlinkEvent(event.id);
    }
    if (team && event.revision > revision) update().catch((error) => crashReporter.report(error));
  }, [calendar, crashReporter, entryId, event, revision, team, uid]);

  // A spare who was called off, or a player who left. Another account on this phone never saw the event.
  const isWithdrawn = isAhead && isDenied(failure) && link.uid === uid && !isMember(access, link.teamId);
  useEffect(() => {
    async function remove() {
      if (!(await calendar.hasAccess())) return;
      await calendar.remove(entryId);
      unlinkEvent(eventId);
    }
    if (isWithdrawn) remove().catch((error) => crashReporter.report(error));
  }, [calendar, crashReporter, entryId, eventId, isWithdrawn]);

  return null;
}

/** Brings the entries that were added to the phone's calendar up to date whenever their events change. */
export function PhoneCalendarKeeper() {
  const links = useCalendarLinks((state) => state.links);
  const now = useNow();
  const horizon = shiftInstant(now, { days: -WATCHED_DAYS_AFTER_END });
  return Object.entries(links)
    .filter(([, { end }]) => end > horizon)
    .map(([eventId, link]) => (
      <EntryKeeper key={eventId} eventId={eventId} isAhead={link.end > now} {...link} />
    ));
}
