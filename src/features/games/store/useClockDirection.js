import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceKey } from '@shared/libs/deviceStorage.js';

/** Which way the scorer's clock runs, to match the one on the rink's wall. */
export const useClockDirection = create(
  persist(() => ({ countsDown: true }), {
    name: deviceKey('clockDirection'),
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const flipClock = () => useClockDirection.setState(({ countsDown }) => ({ countsDown: !countsDown }));
