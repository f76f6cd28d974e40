import type { Page } from '@playwright/test';

/** A browser cannot choose its server, so the tour lifts that rule to see a new tablet's dialogs. */
export function askForServer(page: Page) {
  return page.route(/\.js$/, async (route) => {
    const response = await route.fetch({ url: onLoopback(route.request().url()) });
    const body = (await response.text())
      .replaceAll(/\w+\.SERVER_IS_FIXED\b/g, 'false')
      .replaceAll(/\(0,\w+\.defaultServerUrl\)\(\)/g, 'null');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
}

const onLoopback = (url: string) => Object.assign(new URL(url), { hostname: '127.0.0.1' }).href;

/** Makes a method of the browser's throw, until the returned function mends it. */
export async function breakMethod(page: Page, owner: string, name: string) {
  const prototype = await page.evaluateHandle<object>(`${owner}.prototype`);
  const mend = await prototype.evaluateHandle((holder, key) => {
    const original = Object.getOwnPropertyDescriptor(holder, key)!;
    const value = () => {
      throw new Error('Broken for the tour');
    };
    Object.defineProperty(holder, key, { value });
    return () => void Object.defineProperty(holder, key, original);
  }, name);
  return () => mend.evaluate((restore) => restore());
}

/** Keeps the notes' storage busy, until the returned function lets go. */
export async function holdNotes(page: Page) {
  const hold = await page.evaluateHandle(async () => {
    const opening = indexedDB.open('meetings');
    await new Promise((opened) => (opening.onsuccess = opened));
    const notes = opening.result.transaction('notes', 'readwrite').objectStore('notes');
    const state = { held: true };
    const keepBusy = () => state.held && (notes.count().onsuccess = keepBusy);
    keepBusy();
    return state;
  });
  return () => hold.evaluate((state) => void (state.held = false));
}

/** The picker cannot be driven, so it hands over a real folder of the browser's own. */
export function offerFolder(page: Page, name: string, content: Buffer) {
  return page.evaluate(
    async ({ name, bytes }) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('Papers', { create: true });
      const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await file.write(new Uint8Array(bytes));
      await file.close();
      Object.assign(window, { showDirectoryPicker: async () => folder });
    },
    { name, bytes: [...content] },
  );
}
