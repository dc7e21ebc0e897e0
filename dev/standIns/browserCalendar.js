import { controls, isPermitted } from './controls.js';

const STORAGE_KEY = 'standIns/calendarEntries';

controls.calendarEntries = JSON.parse(globalThis.localStorage?.getItem(STORAGE_KEY) ?? '{}');

const save = () => localStorage.setItem(STORAGE_KEY, JSON.stringify(controls.calendarEntries));

function keep(entryId, entry) {
  controls.calendarEntries[entryId] = entry;
  save();
  return entryId;
}

const hasAccess = async () => isPermitted('calendar');

/** The phone's calendar, as `standIns.calendarEntries` by id. Like a real one, it outlasts a restart. */
export const browserCalendar = {
  requestAccess: hasAccess,
  hasAccess,
  add: async (entry) => keep(crypto.randomUUID(), entry),
  update: async (entryId, entry) => entryId in controls.calendarEntries && Boolean(keep(entryId, entry)),
  async remove(entryId) {
    delete controls.calendarEntries[entryId];
    save();
  },
};
