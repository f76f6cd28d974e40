import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { ViewState } from '@paperless/shared';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { AppState } from '../store';
import { waitsForConnection } from '../store/connectionSlice';
import type { QueuedCommand } from '../store/roomState';
import { paused } from '../store/roomView';
import { selectPresents } from '../store/selectors';
import type { PaperContext } from './papers/context';
import { decode, encode } from './storedFormat';

export interface Place {
  /** A Free reader's view. A Force sync since then overrules it. */
  free: { view: ViewState; forceSyncCount: number } | null;
  unsent: QueuedCommand[];
}

function placeIn(state: AppState): Place {
  const { own, forceSyncCount, outbox } = state.room;
  const free = own && !selectPresents(state) ? { view: paused(own.view), forceSyncCount } : null;
  return { free, unsent: outbox.filter(waitsForConnection) };
}

/** What is worth a write. A pinch or a scroll would make sixty a second. */
function landmarksOf({ free, unsent }: Place): unknown[] {
  const { materialId, page, split, rightMaterialId, rightPage } = free?.view ?? {};
  return [
    materialId,
    page,
    split,
    rightMaterialId,
    rightPage,
    unsent.map(({ commandId }) => commandId),
  ];
}

/** Keeps, sealed, what only this device knows of the room, so that a reload or a restart finds it. */
export class Bookmark {
  private readonly label: Uint8Array;
  private written = landmarksOf({ free: null, unsent: [] });
  private writing: Promise<void> = Promise.resolve();

  constructor(
    private readonly context: PaperContext,
    private readonly signal: AbortSignal,
  ) {
    this.label = utf8ToBytes(`bookmark ${context.seat.meetingId}`);
  }

  /** Resolves once what was stored is restored. From then on, every change is stored. */
  async keep(restore: (place: Place) => void): Promise<void> {
    const { ports, key } = this.context;
    const place = await this.read().catch(() => null);
    if (this.signal.aborted) return;
    if (place) {
      this.written = landmarksOf(place);
      restore(place);
    }
    void key.then(() => {
      if (this.signal.aborted) return;
      // A write takes the state as it is then, so those that have piled up find nothing to do.
      const save = (): void => void (this.writing = this.writing.then(() => this.write()));
      const unsubscribe = ports.store.subscribe(save);
      this.signal.addEventListener('abort', unsubscribe);
      save();
    });
  }

  /** After the signal has aborted: resolves once nothing more will be written. */
  closed(): Promise<void> {
    return this.writing;
  }

  private async read(): Promise<Place | null> {
    const { ports, folder, key } = this.context;
    const stored = decode<{ sealed: string }>(await folder.readBookmark());
    if (!stored) return null;
    const plain = await ports.cipher.open(await key, hexToBytes(stored.sealed), this.label);
    return JSON.parse(new TextDecoder().decode(plain)) as Place;
  }

  private async write(): Promise<void> {
    const { ports, folder, key } = this.context;
    const place = placeIn(ports.store.getState());
    const landmarks = landmarksOf(place);
    if (this.signal.aborted || isEqual(landmarks, this.written)) return;
    this.written = landmarks;
    try {
      const plain = utf8ToBytes(JSON.stringify(place));
      const sealed = bytesToHex(await ports.cipher.seal(await key, plain, this.label));
      await folder.writeBookmark(encode({ sealed }));
    } catch {
      // On a full disk the meeting goes on; only a restart needs this.
    }
  }
}
