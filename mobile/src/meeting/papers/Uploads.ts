import type { IncomingMaterial, Material, RoomCommand } from '@paperless/shared';
import { Failure } from '../../api/failure';
import { selectOnline } from '../../store/selectors';
import { paperName, uploadChanged } from '../../store/transfersSlice';
import { layoutOf, type PaperContext } from './context';
import {
  COPYING_SHARE,
  copyIntoFolder,
  share,
  type OutgoingPaper,
  type PlannedFile,
  type UploadWatcher,
} from './outgoing';
import { PaperUpload } from './PaperUpload';

export interface HandOutOptions {
  /** The id of the paper of which this is a new version. */
  replaces?: string;
  withheldFrom?: string[];
}

interface Job extends Pick<Material, 'id' | 'version' | 'kind' | 'name'> {
  abort: AbortController;
  /** The server has been seen to expect it. */
  expected?: boolean;
}

/** Papers that this device hands out, or offers as a guest, while the meeting runs. */
export class Uploads {
  /** By material id. */
  private readonly jobs = new Map<string, Job>();
  private stopped = false;

  constructor(
    private readonly context: PaperContext,
    private readonly sendCommand: (command: RoomCommand) => Promise<void>,
  ) {}

  /** Resolves with the material's id once the server has all of it. Progress is in the store. */
  async send(file: PlannedFile, { replaces, withheldFrom }: HandOutOptions = {}): Promise<string> {
    const { context } = this;
    const { meeting } = context.ports.store.getState().room;
    if (!meeting || this.stopped) throw new Failure('cancelled');
    if (!selectOnline(context.ports.store.getState())) throw new Failure('offline');
    const id = replaces ?? context.ports.newId();
    const version = Math.max(meeting.lastVersions[id] ?? 0, this.jobs.get(id)?.version ?? 0) + 1;
    const place = { id, version, order: meeting.materials.length };
    await this.track({ ...place, name: file.name, kind: file.kind }, async (watcher) => {
      const copying = share(watcher, 0, COPYING_SHARE);
      const paper = await copyIntoFolder(context, file, place, meeting.keyCheck !== null, copying);
      if (watcher.signal.aborted) throw new Failure('cancelled');
      await this.sendCommand({ type: 'materialDeclare', material: paper.material, withheldFrom });
      await new PaperUpload(context, paper, share(watcher, COPYING_SHARE, 1)).run();
    });
    return id;
  }

  cancel(materialId: string): void {
    this.jobs.get(materialId)?.abort.abort();
  }

  /** Whether a file in the folder is a copy of what is being sent, or waits to be accepted. */
  holds(name: string): boolean {
    const offered = this.expected().map(({ material }) => material);
    return [...this.jobs.values(), ...offered].some((paper) => paperName(paper) === name);
  }

  /** After each manifest: ends what was declined, and resumes or takes back what a restart left. */
  reconcile(): void {
    const expected = this.expected();
    for (const job of this.jobs.values()) {
      if (expected.some(({ material }) => isSame(material, job))) job.expected = true;
      else if (job.expected) job.abort.abort();
    }
    for (const { material, uploaded } of expected) {
      if (!uploaded && !this.jobs.has(material.id) && !this.stopped) this.pickUp(material);
    }
  }

  stop(): void {
    this.stopped = true;
    this.jobs.forEach(({ abort }) => abort.abort());
  }

  private expected(): IncomingMaterial[] {
    const { meeting, deviceId } = this.context.ports.store.getState().room;
    return meeting?.incoming.filter(({ fromDeviceId }) => fromDeviceId === deviceId) ?? [];
  }

  private pickUp(material: Material): void {
    const { context } = this;
    if (!context.folder.paperUri(paperName(material))) return this.takeBack(material.id);
    this.track(material, (watcher) => {
      const layout = layoutOf(context, material, false);
      const paper: OutgoingPaper = { material, file: context.folder.paper(layout, watcher.signal) };
      return new PaperUpload(context, paper, watcher).run(true);
    }).catch(() => undefined);
  }

  /** Without a connection it is taken back on return, since its copy is gone by then. */
  private takeBack(materialId: string): void {
    this.sendCommand({ type: 'materialCancel', materialId }).catch(() => undefined);
  }

  private hasArrived(job: Job): boolean {
    const { meeting } = this.context.ports.store.getState().room;
    const whole = this.expected().flatMap(({ material, uploaded }) => (uploaded ? [material] : []));
    return [...whole, ...(meeting?.materials ?? [])].some((material) => isSame(material, job));
  }

  private async track(
    paper: Omit<Job, 'abort'>,
    work: (watcher: UploadWatcher) => Promise<void>,
  ): Promise<void> {
    const { folder, ports } = this.context;
    const { id, name } = paper;
    const job = { ...paper, abort: new AbortController() };
    const { signal } = job.abort;
    const onProgress = (fraction: number, stalled: boolean): void => {
      if (!signal.aborted) ports.store.dispatch(uploadChanged([id, { name, fraction, stalled }]));
    };
    this.cancel(id);
    this.jobs.set(id, job);
    onProgress(0, false);
    try {
      await work({ signal, onProgress });
    } catch (error) {
      // The answer to the last chunk can be lost, or be overtaken by the manifest.
      if (this.hasArrived(job)) return;
      if (!this.stopped) await folder.removePaper(paperName(job)).catch(() => undefined);
      if (this.jobs.get(id) === job && this.holdsPlaceFor(job)) this.takeBack(id);
      throw error;
    } finally {
      job.abort.abort();
      if (this.jobs.get(id) === job && !this.stopped) {
        this.jobs.delete(id);
        ports.store.dispatch(uploadChanged([id, null]));
      }
    }
  }

  private holdsPlaceFor({ id }: Job): boolean {
    return this.expected().some(({ material }) => material.id === id);
  }
}

function isSame(one: Pick<Material, 'id' | 'version'>, other: typeof one): boolean {
  return one.id === other.id && one.version === other.version;
}
