import type { Stroke } from '@paperless/shared';
import type { MeetingFolder } from '../platform/storage/meetingFolders.types';
import {
  noteChanged,
  notesUnsavedChanged,
  pageKey,
  type Note,
  type PageRef,
} from '../store/notesSlice';
import type { Ports } from './ports';
import { decode, encode } from './storedFormat';

/** Private notes: changed in the store, and written to the meeting's folder as they are made. */
export class Notebook {
  private readonly unwritten = new Set<string>();
  private writing: Promise<void> = Promise.resolve();
  private closed = false;

  constructor(
    private readonly ports: Ports,
    private readonly meetingId: string,
    private readonly folder: MeetingFolder,
  ) {}

  async load(): Promise<void> {
    for (const text of await this.folder.readNotes()) {
      const note = decode<Note>(text);
      if (note && !this.closed) this.ports.store.dispatch(noteChanged(note));
    }
  }

  addStroke(at: PageRef, stroke: Pick<Stroke, 'color' | 'width' | 'points'>): void {
    const { color, width, points } = stroke;
    const added = {
      id: this.ports.newId(),
      authorDeviceId: this.ports.store.getState().device.id,
      color,
      width,
      points,
    };
    this.change(at, ({ strokes }) => ({ strokes: [...strokes, added] }));
  }

  undoStroke(at: PageRef): void {
    this.change(at, ({ strokes }) => ({ strokes: strokes.slice(0, -1) }));
  }

  /** Blank text counts as none, so a field must keep what is being typed itself. */
  setText(at: PageRef, text: string): void {
    this.change(at, () => ({ text: text.trim() === '' ? null : text }));
  }

  /** Writes again what failed to be written, or what the system has purged. */
  async repair(): Promise<void> {
    const keys = Object.keys(this.notes());
    const purged = keys.length > 0 && !(await this.folder.hasNotes().catch(() => false));
    if (purged) keys.forEach((key) => this.unwritten.add(key));
    this.write();
  }

  /** Resolves once no write is under way or can start. */
  close(): Promise<void> {
    this.closed = true;
    return this.writing;
  }

  private notes(): Record<string, Note> {
    return this.ports.store.getState().notes.byPage;
  }

  private change({ materialId, page }: PageRef, edit: (note: Note) => Partial<Note>): void {
    if (this.closed) return;
    const key = pageKey({ materialId, page });
    const updatedAt = this.ports.now();
    const note = this.notes()[key] ?? {
      id: this.ports.newId(),
      meetingId: this.meetingId,
      materialId,
      page,
      strokes: [],
      text: null,
      updatedAt,
    };
    this.ports.store.dispatch(noteChanged({ ...note, ...edit(note), updatedAt }));
    this.unwritten.add(key);
    // Asked before the write, which would hide a purge.
    void this.repair();
    this.write();
  }

  private write(): void {
    if (this.closed || this.unwritten.size === 0) return;
    // Taken now, because the store is emptied when the attendance stops.
    const notes = this.notes();
    const keys = [...this.unwritten];
    this.unwritten.clear();
    this.writing = this.writing.then(async () => {
      try {
        for (const key of keys) {
          const note = notes[key];
          await this.folder.writeNote(`${key}.json`, note ? encode(note) : null);
        }
        if (!this.closed) this.ports.store.dispatch(notesUnsavedChanged(false));
      } catch {
        keys.forEach((key) => this.unwritten.add(key));
        if (!this.closed) this.ports.store.dispatch(notesUnsavedChanged(true));
      }
    });
  }
}
