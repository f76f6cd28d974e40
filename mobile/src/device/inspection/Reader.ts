import { createPacer } from '../pacing';
import { PIECE_BYTES, type ByteSource } from '../files/byteSource';
import { demand } from './inspection';

const BASE_ALLOWANCE_MS = 10_000;
const ALLOWANCE_PER_PIECE_MS = 250;
/** A longer slice means that the app was asleep. */
const LONGEST_SLICE_MS = 2_000;
const TEXT_STEP = 8_192;

/** One character for each byte. */
export function textOf(content: Uint8Array): string {
  const parts: string[] = [];
  for (let start = 0; start < content.length; start += TEXT_STEP) {
    const codes = content.subarray(start, start + TEXT_STEP) as unknown as number[];
    parts.push(String.fromCharCode.apply(null, codes));
  }
  return parts.join('');
}

/** The file could not be read, which says nothing of its content. */
export class ReadFailure extends Error {}

/** One check's way into its file. It holds one piece at a time, and keeps the check's clock. */
export class Reader implements ByteSource {
  readonly bytes: number;
  private readonly pace = createPacer();
  private msLeft: number;
  private held: { start: number; piece: Uint8Array } = { start: 0, piece: new Uint8Array() };

  constructor(private readonly source: ByteSource) {
    this.bytes = source.bytes;
    this.msLeft = BASE_ALLOWANCE_MS + (ALLOWANCE_PER_PIECE_MS * source.bytes) / PIECE_BYTES;
  }

  /** For every loop whose length the file decides. Throws once the check's time is up. */
  async tick(): Promise<void> {
    this.msLeft -= Math.min(await this.pace(), LONGEST_SLICE_MS);
    demand(this.msLeft > 0, 'unfinished');
  }

  /** A view, not a copy. */
  async read(offset: number, length: number): Promise<Uint8Array> {
    await this.tick();
    const end = Math.min(offset + length, this.bytes);
    if (end <= offset) return new Uint8Array();
    if (offset < this.held.start || end > this.held.start + this.held.piece.length) {
      const wanted = Math.min(Math.max(length, PIECE_BYTES), this.bytes - offset);
      const piece = await this.source.read(offset, wanted).catch((cause: unknown) => {
        throw new ReadFailure('The file could not be read.', { cause });
      });
      this.held = { start: offset, piece };
    }
    return this.held.piece.subarray(offset - this.held.start, end - this.held.start);
  }

  async text(offset: number, length: number): Promise<string> {
    return textOf(await this.read(offset, length));
  }
}
