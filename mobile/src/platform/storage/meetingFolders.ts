import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../../device/ids';
import type { MeetingFolder, MeetingFolders, Scope } from './meetingFolders.types';
import { removeIfThere } from '../../device/files/removeIfThere';

const ROOM_FILE = 'room.json';
const PART = '.part';

/** The cache is outside backups, and outside the folder that a computer sees. */
function root(): Directory {
  return new Directory(Paths.cache, 'meetings');
}

function entriesOf(directory: Directory): (File | Directory)[] {
  return directory.exists ? directory.list() : [];
}

/** A part file that a kill left behind would bring back an old state of a note. */
function wholeFilesOf(directory: Directory): File[] {
  return entriesOf(directory)
    .filter((entry) => entry instanceof File)
    .filter(({ name }) => !name.endsWith(PART));
}

/** The system may have purged the folder at any time. */
function newPartFile(directory: Directory): File {
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, newId() + PART);
}

function moveInto(directory: Directory, name: string, part: File): string {
  const target = new File(directory, name);
  part.moveSync(target, { overwrite: true });
  return target.uri;
}

function writeWhole(directory: Directory, name: string, content: string | Uint8Array): string {
  const part = newPartFile(directory);
  try {
    part.write(content);
  } catch (error) {
    removeIfThere(part);
    throw error;
  }
  return moveInto(directory, name, part);
}

function open(id: string): MeetingFolder {
  const everything = new Directory(root(), id);
  const handouts = new Directory(everything, 'handouts');
  const notes = new Directory(everything, 'notes');
  const scopes: Record<Scope, Directory> = { everything, handouts };
  return {
    async download({ url, headers, signal, onProgress }) {
      const part = newPartFile(handouts);
      const discard = (): void => removeIfThere(part);
      const task = File.createDownloadTask(url, part, {
        headers,
        signal,
        // A background session would wait for a network for ever.
        sessionType: 'foreground',
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      try {
        await task.downloadAsync();
        return {
          content: await part.bytes(),
          keepAs: (name) => moveInto(handouts, name, part),
          discard,
        };
      } catch (error) {
        discard();
        throw error;
      }
    },
    putHandout: (name, content) => writeWhole(handouts, name, content),
    handoutUri(name) {
      const file = new File(handouts, name);
      return file.exists ? file.uri : null;
    },
    cacheRoom: (serialise) => void writeWhole(handouts, ROOM_FILE, serialise()),
    cachedRoom() {
      const file = new File(handouts, ROOM_FILE);
      return file.exists ? file.textSync() : null;
    },
    async writeNote(name, text) {
      if (text === null) removeIfThere(new File(notes, name));
      else writeWhole(notes, name, text);
    },
    readNotes: () => Promise.all(wholeFilesOf(notes).map((file) => file.text())),
    hasNotes: async () => wholeFilesOf(notes).length > 0,
    remove: async (scope) => removeIfThere(scopes[scope]),
    holds: async (scope) => scopes[scope].exists,
  };
}

export const meetingFolders: MeetingFolders = {
  open,
  ids: async () => entriesOf(root()).map(({ name }) => name),
  freeBytes: () => Paths.availableDiskSpace,
};
