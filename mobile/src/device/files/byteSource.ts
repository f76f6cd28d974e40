/** How much of a file is in memory at a time. */
export const PIECE_BYTES = 1_048_576;

/** A file of any size, read in pieces and in any order. */
export interface ByteSource {
  bytes: number;
  /** A fresh buffer, which is shorter than `length` only at the file's end. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function sourceOf(content: Uint8Array): ByteSource {
  return {
    bytes: content.length,
    read: async (offset, length) => new Uint8Array(content.subarray(offset, offset + length)),
  };
}

export function sourceOfBlob(blob: Blob): ByteSource {
  return {
    bytes: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

/** The bytes from `start` to `end`, in order. */
export async function* piecesOf(
  source: ByteSource,
  start = 0,
  end = source.bytes,
): AsyncGenerator<Uint8Array> {
  for (let offset = start; offset < end; offset += PIECE_BYTES) {
    yield await source.read(offset, Math.min(PIECE_BYTES, end - offset));
  }
}
