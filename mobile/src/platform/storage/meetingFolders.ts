import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../../device/ids';
import type { MeetingFolder, MeetingFolders, Scope } from '../../device/storage/meetingFolder';
import { paperFile, PART } from '../../device/storage/tabletPaper';
import { removeIfThere } from '../../device/files/removeIfThere';

const ROOM_FILE = 'room.json';
const BOOKMARK_FILE = 'bookmark.json';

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

function writeWhole(directory: Directory, name: string, text: string): void {
  // The system may have purged the folder at any time.
  directory.create({ intermediates: true, idempotent: true });
  const part = new File(directory, newId() + PART);
  try {
    part.write(text);
  } catch (error) {
    removeIfThere(part);
    throw error;
  }
  part.moveSync(new File(directory, name), { overwrite: true });
}

function textOf(file: File): string | null {
  return file.exists ? file.textSync() : null;
}

function open(id: string): MeetingFolder {
  const everything = new Directory(root(), id);
  const handouts = new Directory(everything, 'handouts');
  const notes = new Directory(everything, 'notes');
  const scopes: Record<Scope, Directory> = { everything, handouts };
  return {
    paper: (layout, signal) => paperFile(handouts, layout, signal),
    paperUri(name) {
      const file = new File(handouts, name);
      return file.exists ? file.uri : null;
    },
    paperNames: async () =>
      entriesOf(handouts)
        .map(({ name }) => name.replace(PART, ''))
        .filter((name) => name !== ROOM_FILE),
    async removePaper(name) {
      removeIfThere(new File(handouts, name));
      removeIfThere(new File(handouts, name + PART));
    },
    cacheRoom: (serialise) => writeWhole(handouts, ROOM_FILE, serialise()),
    cachedRoom: () => textOf(new File(handouts, ROOM_FILE)),
    writeBookmark: async (text) => writeWhole(everything, BOOKMARK_FILE, text),
    readBookmark: async () => textOf(new File(everything, BOOKMARK_FILE)),
    async writeNote(name, text) {
      if (text === null) removeIfThere(new File(notes, name));
      else writeWhole(notes, name, text);
    },
    readNotes: () => Promise.all(wholeFilesOf(notes).map((file) => file.text())),
    hasNotes: async () => wholeFilesOf(notes).length > 0,
    release: () => undefined,
    remove: async (scope) => removeIfThere(scopes[scope]),
    holds: async (scope) => scopes[scope].exists,
  };
}

export const meetingFolders: MeetingFolders = {
  open,
  ids: async () => entriesOf(root()).map(({ name }) => name),
  freeBytes: () => Paths.availableDiskSpace,
};
