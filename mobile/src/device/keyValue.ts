import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValue = Pick<
  typeof AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

/** Small private records: AsyncStorage on a tablet, localStorage in a browser. */
export const keyValue: KeyValue = AsyncStorage;
