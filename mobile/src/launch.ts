import { readInvitation } from './api/invitation';
import { Documents } from './documents/Documents';
import { loadLanguage } from './i18n';
import { Library } from './library/Library';
import { devicePorts } from './meeting/devicePorts';
import { Meetings } from './meeting/Meetings';
import { startCrashReports } from './platform/system/crashReports';
import { loadFonts } from './platform/access/fonts';
import { newId } from './device/ids';
import { libraryStorage } from './platform/files/libraryStorage';
import { onLink } from './platform/network/links';
import { createPdfEngine } from './platform/pdf/pdfEngine';
import { sharedFolder } from './platform/files/sharedFolder';
import { onWakeup } from './platform/network/wakeups';
import type { AppStore } from './store';
import { invitationChanged } from './store/invitationSlice';
import { listingChanged } from './store/librarySlice';
import { openStore } from './store/openStore';

export interface Launched {
  store: AppStore;
  library: Library;
  meetings: Meetings;
  documents: Documents;
}

/** All that has to happen before anything is shown. */
export async function launch(): Promise<Launched> {
  // First, since a new device is named in its language.
  await loadLanguage();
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
