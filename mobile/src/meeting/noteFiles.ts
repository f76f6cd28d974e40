import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { partition } from 'es-toolkit/array/partition';
import type { Note } from '../store/notesSlice';
import type { PaperContext } from './papers/context';
import { decode, encode } from './storedFormat';

interface SealedNote {
  sealed: string;
}

/** As release 0.2.0 stored it: readable, and made on the only version that there was. */
type PlainNote = Omit<Note, 'version'> & Partial<Note>;

/** One sealed file for each page that has a note. */
export class NoteFiles {
  private key: Uint8Array | undefined;
  private readonly place: Uint8Array;

  constructor(private readonly context: PaperContext) {
    this.place = utf8ToBytes(`note ${context.seat.meetingId}`);
    void context.key.then((key) => (this.key = key));
  }

  /** The sealed ones follow once the key is there. One that is damaged is left where it is. */
  async read(): Promise<{ plain: Note[]; sealedCount: number; opened: Promise<Note[]> }> {
    const stored = (await this.context.folder.readNotes())
      .map((text) => decode<SealedNote | PlainNote>(text))
      .filter((note) => note !== null);
    const [sealed, plain] = partition(stored, (note) => 'sealed' in note);
    return {
      plain: plain.map((note) => ({ version: 1, ...note })),
      sealedCount: sealed.length,
      opened: Promise.all(sealed.map((note) => this.open(note).catch(() => []))).then((notes) =>
        notes.flat(),
      ),
    };
  }

  async write(name: string, note: Note | undefined): Promise<void> {
    await this.context.folder.writeNote(
      `${name}.json`,
      note ? encode(await this.seal(note)) : null,
    );
  }

  private async open({ sealed }: SealedNote): Promise<Note[]> {
    const { ports, key } = this.context;
    const plain = await ports.cipher.open(await key, hexToBytes(sealed), this.place);
    return [JSON.parse(new TextDecoder().decode(plain)) as Note];
  }

  private async seal(note: Note): Promise<SealedNote | Note> {
    // Only a tablet that was upgraded in a meeting, and has been offline since, has no key.
    if (!this.key) return note;
    const plain = utf8ToBytes(JSON.stringify(note));
    return {
      sealed: bytesToHex(await this.context.ports.cipher.seal(this.key, plain, this.place)),
    };
  }
}
