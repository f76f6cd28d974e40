import AsyncStorage from '@react-native-async-storage/async-storage';
import { KEY_PREFIX, type Storage } from 'redux-persist';

let heard: string | null = null;

export const settingsStorage: Storage = {
  ...AsyncStorage,
  // What another tab wrote is not written back, since that tab may have typed on meanwhile.
  setItem: async (key: string, value: string) => {
    const isEcho = value === heard;
    heard = null;
    if (!isEcho) await AsyncStorage.setItem(key, value);
  },
};

export function onSettingsChangedElsewhere(listener: () => void): void {
  addEventListener('storage', ({ key }) => {
    if (!key?.startsWith(KEY_PREFIX)) return;
    heard = localStorage.getItem(key);
    listener();
  });
}
