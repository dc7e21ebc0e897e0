import { Refusal } from '@rinkday/domain';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// As iOS and Android name it.
const ENTRY_IS_GONE = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

async function usualCalendar() {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();
  const calendars = await Calendar.getCalendarsAsync();
  const usable = calendars.filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible);
  if (usable.length === 0) throw new Refusal('events:refusal.noPhoneCalendar');
  return usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
}

const findEntry = (entryId) =>
  Calendar.getEventAsync(entryId).catch((error) =>
    ENTRY_IS_GONE.includes(error.code) ? null : Promise.reject(error),
  );

/** An entry is `{ title, startDate, endDate, timeZone, location, notes }`. */
export const deviceCalendar = {
  requestAccess: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
  hasAccess: async () => (await Calendar.getCalendarPermissionsAsync()).granted,

  /** Resolves to the entry's id. */
  add: async (entry) => Calendar.createEventAsync((await usualCalendar()).id, entry),

  /** Resolves to false if the user has deleted the entry. */
  async update(entryId, entry) {
    const stored = await findEntry(entryId);
    // An update drops the alarms that the user set, unless they are sent again.
    if (stored) await Calendar.updateEventAsync(entryId, { ...entry, alarms: stored.alarms ?? [] });
    return Boolean(stored);
  },

  async remove(entryId) {
    if (await findEntry(entryId)) await Calendar.deleteEventAsync(entryId);
  },
};
