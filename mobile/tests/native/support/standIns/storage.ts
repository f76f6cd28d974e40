import type { AppProcess } from '../appProcess';

function keyValueStore(app: AppProcess, values: Map<string, string>) {
  const change = (key: string, work: () => unknown) => {
    if (app.alive) app.device.disk.perform('store', key, work);
  };
  return {
    get: (key: string) => values.get(key) ?? null,
    set: (key: string, value: string) => change(key, () => values.set(key, value)),
    remove: (key: string) => change(key, () => values.delete(key)),
  };
}

export function createAsyncStorage(app: AppProcess) {
  const { get, set, remove } = keyValueStore(app, app.device.asyncStorage);
  return {
    getItem: (key) => app.later(() => get(key)),
    setItem: (key, value) => app.later(() => set(key, value)),
    removeItem: (key) => app.later(() => remove(key)),
    getAllKeys: () => app.later(() => [...app.device.asyncStorage.keys()]),
    multiGet: (keys) => app.later(() => keys.map((key) => [key, get(key)])),
    multiSet: (pairs) => app.later(() => pairs.forEach(([key, value]) => set(key, value))),
    multiRemove: (keys) => app.later(() => keys.forEach(remove)),
  };
}

export function createSecureStore(app: AppProcess) {
  const { get, set, remove } = keyValueStore(app, app.device.secureStore);
  const valid = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    return key;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    // Bugsnag keeps its device id with these two.
    getItem: (key) => get(valid(key)),
    setItem: (key, value) => set(valid(key), value),
    getItemAsync: (key) => app.later(() => get(valid(key))),
    setItemAsync: (key, value) => app.later(() => set(valid(key), value)),
    deleteItemAsync: (key) => app.later(() => remove(valid(key))),
  };
}
