import { getStoredState, persistStore } from 'redux-persist';
import { isSafeToUse, originsOf } from '../api/serverAddress';
import { newId } from '../device/ids';
import { defaultDeviceName } from '../i18n/defaultDeviceName';
import { defaultServerUrl, SERVER_IS_FIXED } from '../platform/network/defaultServer';
import { onSettingsChangedElsewhere, settingsStorage } from '../platform/storage/settingsStorage';
import { recall, remember } from '../platform/storage/tabMemory';
import { deviceDefaulted, deviceRenamed, type DeviceState } from './deviceSlice';
import { createAppStore, type AppStore } from './index';
import { invitationChanged, type Invitation } from './invitationSlice';

/** A browser trusts its own origin. A tablet's configured address is held to the rules of a typed one. */
function firstServerUrl(): string | null {
  const given = defaultServerUrl();
  return SERVER_IS_FIXED ? given : (originsOf(given ?? '').find(isSafeToUse) ?? null);
}

async function takeStoredName(store: AppStore): Promise<void> {
  const stored = await getStoredState({ key: 'device', storage: settingsStorage });
  const name = (stored as DeviceState | undefined)?.name;
  if (name) store.dispatch(deviceRenamed(name));
}

function keepInvitationThroughReload(store: AppStore): void {
  let kept = recall<Invitation>('invitation') ?? null;
  store.dispatch(invitationChanged(kept));
  store.subscribe(() => {
    const { invitation } = store.getState();
    if (invitation !== kept) remember('invitation', invitation ?? undefined);
    kept = invitation;
  });
}

/** The store with the device's settings in it, which it keeps in step with other tabs. */
export async function openStore(): Promise<AppStore> {
  const store = createAppStore(settingsStorage);
  await new Promise<void>((restored) => persistStore(store, null, restored));
  const id = newId();
  store.dispatch(deviceDefaulted({ id, name: defaultDeviceName(id), serverUrl: firstServerUrl() }));
  onSettingsChangedElsewhere(() => void takeStoredName(store));
  keepInvitationThroughReload(store);
  return store;
}
