import { createStore, del, get, set } from 'idb-keyval';
import { sourceOfBlob } from '../../device/files/byteSource';
import type { FileEntry, FolderEntry, SharedFolder } from '../../device/files/libraryPorts';

// The parts of the File System Access API that only Chromium has, and only on a secure origin.
declare global {
  interface Window {
    showDirectoryPicker?(options: { id: string }): Promise<FileSystemDirectoryHandle>;
  }
  interface FileSystemHandle {
    queryPermission(): Promise<PermissionState>;
    requestPermission(options: { mode: 'readwrite' }): Promise<PermissionState>;
  }
}

const GRANT_KEY = 'handle';
const grants = createStore('library-folder', 'grants');

function nullIfGone(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

function fileEntry(handle: FileSystemFileHandle, parent: FileSystemDirectoryHandle): FileEntry {
  return {
    name: handle.name,
    stamp: async () => {
      const file = await handle.getFile().catch(nullIfGone);
      return file && { bytes: file.size, modifiedAt: file.lastModified };
    },
    read: async (offset, length) => sourceOfBlob(await handle.getFile()).read(offset, length),
    remove: async () => {
      await parent.requestPermission({ mode: 'readwrite' });
      await parent.removeEntry(handle.name);
    },
  };
}

function folderEntry(handle: FileSystemDirectoryHandle): FolderEntry {
  return {
    name: handle.name,
    // A browser answers from another process, so asking for several files at once saves time.
    stampsAtOnce: 16,
    list: async () => {
      const entries = [];
      for await (const child of handle.values()) {
        entries.push(child.kind === 'file' ? fileEntry(child, handle) : folderEntry(child));
      }
      return entries;
    },
  };
}

export const sharedFolder: SharedFolder = {
  offer: window.showDirectoryPicker ? 'choosable' : 'none',
  open: async () => {
    const handle = await get<FileSystemDirectoryHandle>(GRANT_KEY, grants);
    if (!handle) return 'unchosen';
    return (await handle.queryPermission()) === 'granted' ? folderEntry(handle) : 'lost';
  },
  choose: async () => {
    // Cancelling or denying throws.
    const handle = await window.showDirectoryPicker?.({ id: 'library' }).catch(() => null);
    if (!handle) return 'cancelled';
    await set(GRANT_KEY, handle, grants);
    return 'chosen';
  },
  forget: () => del(GRANT_KEY, grants),
};
