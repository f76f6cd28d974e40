import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
} from '@reduxjs/toolkit';
import type { Storage } from 'redux-persist';
import type { Listing } from '../library/listing';
import { connectionSlice, type ConnectionState } from './connectionSlice';
import { deviceSlice, type DeviceState } from './deviceSlice';
import { findSlice, type FindState } from './findSlice';
import { handedOutSlice, type HandedOutState } from './handedOutSlice';
import { invitationSlice, type Invitation } from './invitationSlice';
import { libraryReducer } from './librarySlice';
import { notesSlice, type NotesState } from './notesSlice';
import { persisted } from './persistence';
import { readingSlice, type ReadingState } from './readingSlice';
import { roomSlice } from './roomSlice';
import type { RoomState } from './roomState';
import { seatReducer, type SeatState } from './seatSlice';
import { seenPapersSlice, type SeenPapersState } from './seenPapersSlice';
import { summariesSlice, type Summary } from './summariesSlice';
import { transfersSlice, type TransfersState } from './transfersSlice';

export interface AppState {
  device: DeviceState;
  reading: ReadingState;
  library: Listing;
  handedOut: HandedOutState;
  invitation: Invitation;
  seat: SeatState;
  connection: ConnectionState;
  transfers: TransfersState;
  room: RoomState;
  find: FindState;
  seenPapers: SeenPapersState;
  notes: NotesState;
  summaries: Record<string, Summary>;
}

export type AppStore = EnhancedStore<AppState>;

/** Nothing of a meeting's content may go into a persisted slice. */
export function createAppStore(storage: Storage): AppStore {
  const listeners = createListenerMiddleware({
    // By default a fault in an effect is only logged.
    onError: (error) => {
      throw error;
    },
  });
  return configureStore({
    reducer: combineReducers({
      device: persisted('device', deviceSlice.reducer, storage),
      reading: persisted('reading', readingSlice.reducer, storage),
      library: libraryReducer,
      handedOut: persisted('handedOut', handedOutSlice.reducer, storage),
      invitation: invitationSlice.reducer,
      seat: seatReducer,
      connection: connectionSlice.reducer,
      transfers: transfersSlice.reducer,
      room: roomSlice.reducer,
      find: findSlice.reducer,
      seenPapers: seenPapersSlice.reducer,
      notes: notesSlice.reducer,
      summaries: summariesSlice.reducer,
    }),
    // The checks walk every stroke on every action, and the tools would keep erased content.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware),
    devTools: false,
  });
}
