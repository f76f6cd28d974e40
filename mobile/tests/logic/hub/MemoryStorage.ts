import type {
  Commit,
  FileAddress,
  Head,
  Lock,
  Storage,
  Versioned,
} from '../../../../server/src/meetings/ports';

interface Stored {
  head: Head;
  checkpoint?: Versioned;
  journal: Versioned[];
  listing?: string | null;
  pulse?: { body: string; at: number };
  /** By material and version, then by index. */
  files: Map<string, Map<number, Buffer>>;
}

const keyOf = ({ materialId, version }: Omit<FileAddress, 'meetingId'>) =>
  `${materialId}/${version}`;
const isLive = ({ state }: Head) => state !== 'ended' && state !== 'erasing';

/** The server's storage ports on maps. It outlives a run of the server, as a database does. */
export class MemoryStorage {
  readonly meetings = new Map<string, Stored>();

  constructor(private readonly serverId: string) {}

  /** Each call takes a moment, and once `run` has died, none is carried out or answered. */
  portsFor(run: { alive: boolean }): Storage {
    const io =
      <Args extends unknown[], Result>(work: (...args: Args) => Result) =>
      async (...args: Args): Promise<Awaited<Result>> => {
        await this.delay();
        if (!run.alive) return new Promise(() => undefined);
        const result = await work(...args);
        await this.delay();
        return run.alive ? result : new Promise(() => undefined);
      };
    const of = (id: string) => this.meetings.get(id);
    const idsWhere = (matches: (head: Head, stored: Stored) => boolean) =>
      [...this.meetings].filter(([, stored]) => matches(stored.head, stored)).map(([id]) => id);
    const chunksOf = (file: FileAddress) => of(file.meetingId)?.files.get(keyOf(file));
    const lockOf = (id: string): Lock => ({
      readHead: io(() => of(id)?.head),
      readCheckpoint: io(() => of(id)?.checkpoint),
      readJournal: io((after) => of(id).journal.filter(({ version }) => version > after)),
      readPulses: io(() => (of(id).pulse ? [of(id).pulse.body] : [])),
      readUsage: io(() => ({ bytes: 0, draftIds: idsWhere(({ state }) => state === 'draft') })),
      save: io((commit) => this.save(commit)),
    });
    return {
      peers: null,
      store: {
        withLock: (id, work) => work(lockOf(id)),
        hasRoomFor: () => true,
        readServerId: io(() => this.serverId),
        readLiveIds: io(() => idsWhere(isLive)),
        readDueIds: async (now, quietSince) =>
          idsWhere(
            ({ dueAt }, { pulse }) => (dueAt ?? Infinity) <= now && (pulse?.at ?? 0) <= quietSince,
          ),
        readErasedIds: async () => idsWhere(({ state }) => state === 'erasing'),
        readListings: io(() => [...this.meetings.values()].flatMap(({ listing }) => listing ?? [])),
        savePulses: io((_nodeId, at, pulses) => {
          for (const { meetingId, body } of pulses) {
            if (isLive(of(meetingId).head)) of(meetingId).pulse = { body, at };
          }
        }),
        deleteStrayPulses: async () => undefined,
      },
      chunks: {
        write: io((file, index, content) => void chunksOf(file)?.set(index, content)),
        read: io((file, index) => chunksOf(file)?.get(index)),
        readIndexes: io((file) => [...(chunksOf(file)?.keys() ?? [])].sort((a, b) => a - b)),
        discard: io((file) => chunksOf(file)?.clear()),
        eraseStep: async () => false,
      },
    };
  }

  /** Above 0, commands queue up behind a commit, and a kill can fall within one. */
  latencyMs = 0;

  private delay(): Promise<void> | undefined {
    if (this.latencyMs === 0) return undefined;
    return new Promise((resolve) => setTimeout(resolve, this.latencyMs));
  }

  private save({ head, entry, checkpoint, listing, addedFiles, droppedFiles }: Commit): void {
    const { id, version } = head;
    const stored: Stored = { journal: [], files: new Map(), ...this.meetings.get(id), head };
    this.meetings.set(id, stored);
    if (checkpoint)
      Object.assign(stored, { checkpoint: { version, body: checkpoint }, journal: [] });
    if (entry) stored.journal.push({ version, body: entry });
    if (listing !== undefined) stored.listing = listing;
    for (const file of addedFiles ?? []) stored.files.set(keyOf(file), new Map());
    for (const file of droppedFiles ?? []) stored.files.delete(keyOf(file));
    if (!isLive(head)) stored.pulse = undefined;
  }
}
