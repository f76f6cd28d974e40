import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type Storage } from 'redux-persist';

/** Raise it with a migration below whenever a persisted slice changes shape. */
const FORMAT_VERSION = 1;
const MIGRATIONS = {};

/** Each slice has its own key, so that one browser tab never writes over another slice. */
export function persisted<State>(
  key: string,
  reducer: Reducer<State>,
  storage: Storage,
): Reducer<State> {
  const config = {
    key,
    storage,
    version: FORMAT_VERSION,
    migrate: createMigrate(MIGRATIONS),
    // With a timeout, a slow read would be replaced by defaults and written back.
    timeout: 0,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
