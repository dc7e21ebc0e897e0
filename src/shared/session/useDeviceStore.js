import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceKey } from '../libs/deviceStorage.js';

/** What the app must know before the network answers. `heldPath` is a link that is waiting for sign-in. */
export const useDeviceStore = create(
  persist(() => ({ uid: null, actingId: null, theme: 'system', heldPath: null }), {
    name: deviceKey('device'),
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
