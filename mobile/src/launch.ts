import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistStore } from 'redux-persist';
import { readInvitation } from './api/invitation';
import { isSafeToUse, originsOf } from './api/serverAddress';
import { Documents } from './documents/Documents';
import { defaultDeviceName } from './i18n/defaultDeviceName';
import { Library } from './library/Library';
import { devicePorts } from './meeting/devicePorts';
import { Meetings } from './meeting/Meetings';
import { startCrashReports } from './platform/system/crashReports';
import { defaultServerUrl, SERVER_IS_FIXED } from './platform/network/defaultServer';
import { loadFonts } from './platform/access/fonts';
import { newId } from './device/ids';
import { libraryStorage } from './platform/files/libraryStorage';
import { onLink } from './platform/network/links';
import { createPdfEngine } from './platform/pdf/pdfEngine';
import { sharedFolder } from './platform/files/sharedFolder';
import { onWakeup } from './platform/network/wakeups';
import { createAppStore, type AppStore } from './store';
import { deviceDefaulted } from './store/deviceSlice';
import { invitationChanged } from './store/invitationSlice';
import { listingChanged } from './store/librarySlice';

export interface Launched {
  store: AppStore;
  library: Library;
  meetings: Meetings;
  documents: Documents;
}

/** A browser trusts its own origin. A tablet's configured address is held to the rules of a typed one. */
function firstServerUrl(): string | null {
  const given = defaultServerUrl();
  return SERVER_IS_FIXED ? given : (originsOf(given ?? '').find(isSafeToUse) ?? null);
}

async function openStore(): Promise<AppStore> {
  const store = createAppStore(AsyncStorage);
  await new Promise<void>((restored) => persistStore(store, null, restored));
  const id = newId();
  store.dispatch(deviceDefaulted({ id, name: defaultDeviceName(id), serverUrl: firstServerUrl() }));
  return store;
}

/** All that has to happen before anything is shown. */
export async function launch(): Promise<Launched> {
  const [store] = await Promise.all([openStore(), loadFonts(), startCrashReports()]);
  const library = new Library({
    folder: sharedFolder,
    storage: libraryStorage,
    newId,
    publish: (change) => store.dispatch(listingChanged(change)),
  });
  const documents = new Documents(createPdfEngine());
  const meetings = new Meetings({ ...devicePorts, store, viewers: documents });
  await meetings.resume();
  onWakeup((wakeup) => meetings.wake(wakeup === 'network'));
  onLink((link) => store.dispatch(invitationChanged(readInvitation(link))));
  return { store, library, meetings, documents };
}
