import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A store with a copy on the device, which `store.persist.rehydrate()` reads at start. */
export const savedStore = (name, initial) =>
  create(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
