import AsyncStorage from '@react-native-async-storage/async-storage';
import { omit } from 'es-toolkit/object';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceKey } from '@shared/libs/deviceStorage.js';

/** Which entry of the phone's calendar stands for which event. Like the entries, it outlives a sign-out. */
export const useCalendarLinks = create(
  persist(() => ({ links: {} }), {
    name: deviceKey('calendarLinks'),
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** `uid` is the account that sees the event. */
export const linkToEntry = ({ id, teamId, revision, end }, entryId, uid) =>
  useCalendarLinks.setState(({ links }) => ({
    links: { ...links, [id]: { entryId, revision, end, teamId, uid } },
  }));

export const unlinkEvent = (eventId) =>
  useCalendarLinks.setState(({ links }) => ({ links: omit(links, [eventId]) }));
