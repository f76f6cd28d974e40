import { configureStore, type EnhancedStore } from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';
import type { Listing } from '../library/listing';
import { deviceSlice, type DeviceState } from './deviceSlice';
import { libraryReducer } from './librarySlice';
import { persisted } from './persistence';

export interface AppState {
  device: DeviceState;
  library: Listing;
}

export type AppStore = EnhancedStore<AppState>;

/** Nothing of a meeting's content may go into a persisted slice. */
export function createAppStore(storage: Storage): AppStore {
  return configureStore<AppState>({
    reducer: {
      device: persisted('device', deviceSlice.reducer, storage),
      library: libraryReducer,
    },
    // The checks walk every stroke on every action, and the tools would keep erased content.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
