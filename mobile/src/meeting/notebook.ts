import type { Stroke } from '@paperless/shared';
import {
  noteChanged,
  notesLockedChanged,
  notesUnsavedChanged,
  pageKey,
  type Note,
  type PageRef,
} from '../store/notesSlice';
import { NoteFiles } from './noteFiles';
import type { PaperContext } from './papers/context';
import type { Ports } from './ports';

/** Private notes: changed in the store, and written to the meeting's folder as they are made. */
export class Notebook {
  private readonly ports: Ports;
  private readonly files: NoteFiles;
  private readonly unwritten = new Set<string>();
  private readonly erasures: { key: string; before: Stroke[]; countLeft: number }[] = [];
  private writing: Promise<void> = Promise.resolve();
  private closed = false;

  constructor(private readonly context: PaperContext) {
    this.ports = context.ports;
    this.files = new NoteFiles(context);
  }

  /** Resolves without waiting for the key. Readable notes are sealed as soon as it comes. */
  async load(): Promise<void> {
    const show = (notes: Note[], locked: boolean): void => {
      if (this.closed) return;
      for (const note of notes) this.ports.store.dispatch(noteChanged(note));
      this.ports.store.dispatch(notesLockedChanged(locked));
    };
    const { plain, sealedCount, opened } = await this.files.read();
    show(plain, sealedCount > 0);
    void Promise.all([opened, this.context.key]).then(([notes]) => {
      show(notes, false);
      for (const note of plain) this.unwritten.add(pageKey(note));
      this.write();
    });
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

  eraseStrokes(at: PageRef, ids: string[]): void {
    this.change(at, ({ strokes }) => {
      const left = strokes.filter(({ id }) => !ids.includes(id));
      this.erasures.push({ key: pageKey(at), before: strokes, countLeft: left.length });
      return { strokes: left };
    });
  }

  hasErased(at: PageRef): boolean {
    return this.erasures.some(({ key }) => key === pageKey(at));
  }

  /** Takes back the page's last stroke, or its last erasing if nothing was drawn since. */
  undo(at: PageRef): void {
    this.change(at, ({ strokes }) => {
      const last = this.erasures.filter(({ key }) => key === pageKey(at)).at(-1);
      if (last?.countLeft !== strokes.length) return { strokes: strokes.slice(0, -1) };
      this.erasures.splice(this.erasures.indexOf(last), 1);
      return { strokes: last.before };
    });
  }

  /** Blank text counts as none, so a field must keep what is being typed itself. */
  setText(at: PageRef, text: string): void {
    this.change(at, () => ({ text: text.trim() === '' ? null : text }));
  }

  /** Writes again what failed to be written, or what the system has purged. */
  async repair(): Promise<void> {
    const keys = Object.keys(this.notes());
    const purged = keys.length > 0 && !(await this.context.folder.hasNotes().catch(() => false));
    if (purged) keys.forEach((key) => this.unwritten.add(key));
    this.write();
  }

  /** Resolves once no write is under way or can start. */
  close(): Promise<void> {
    this.closed = true;
    this.erasures.length = 0;
    return this.writing;
  }

  private notes(): Record<string, Note> {
    return this.ports.store.getState().notes.byPage;
  }

  private change({ materialId, page }: PageRef, edit: (note: Note) => Partial<Note>): void {
    if (this.closed) return;
    const key = pageKey({ materialId, page });
    const updatedAt = this.ports.now();
    const { meeting } = this.ports.store.getState().room;
    const paper = meeting?.materials.find(({ id }) => id === materialId);
    const note = this.notes()[key] ?? {
      id: this.ports.newId(),
      meetingId: this.context.seat.meetingId,
      version: paper?.version ?? 1,
      paperName: paper?.name,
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
        for (const key of keys) await this.files.write(key, notes[key]);
        if (!this.closed) this.ports.store.dispatch(notesUnsavedChanged(false));
      } catch {
        keys.forEach((key) => this.unwritten.add(key));
        if (!this.closed) this.ports.store.dispatch(notesUnsavedChanged(true));
      }
    });
  }
}
