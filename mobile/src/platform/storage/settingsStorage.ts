import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

export const settingsStorage: Storage = AsyncStorage;

/** A tablet runs the app once, so nothing else changes its settings. */
export function onSettingsChangedElsewhere(_listener: () => void): void {}
