import { debounce } from 'es-toolkit';
import type { Tables } from './database';

export type ChunkKey = Omit<Tables['chunks'], 'content'>;

const CHUNKS_KEPT = 16;
const KEPT_MS = 1_000;

/** A room fetches a paper all at once, so most chunks need to be read only once for everyone. */
export class RecentChunks {
  /** The least recently used first. */
  private readonly byKey = new Map<string, Buffer>();
  private readonly clearWhenIdle = debounce(() => this.byKey.clear(), KEPT_MS);

  async get(key: ChunkKey, read: () => Promise<Buffer | undefined>): Promise<Buffer | undefined> {
    const name = `${key.file_id}/${key.position}`;
    const content = this.byKey.get(name) ?? (await read());
    this.byKey.delete(name);
    if (content) this.byKey.set(name, content);
    for (const oldest of [...this.byKey.keys()].slice(0, -CHUNKS_KEPT)) this.byKey.delete(oldest);
    this.clearWhenIdle();
    return content;
  }
}
