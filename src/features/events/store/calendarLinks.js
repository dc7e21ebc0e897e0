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

export const linkToEntry = ({ id, revision, end }, entryId) =>
  useCalendarLinks.setState(({ links }) => ({ links: { ...links, [id]: { entryId, revision, end } } }));

export const unlinkEvent = (eventId) =>
  useCalendarLinks.setState(({ links }) => ({ links: omit(links, [eventId]) }));
