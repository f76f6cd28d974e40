import { CHUNK_BYTES, chunkCount, type Material, type PageSize } from '@paperless/shared';
import { Failure } from '../../api/failure';
import type { ByteSource } from '../../device/files/byteSource';
import type { Bytes } from '../../device/cipher';
import type { PaperFile } from '../../device/storage/meetingFolder';
import { layoutOf, type PaperContext } from './context';

/** How much of a progress bar the copying takes, before anything is sent. */
export const COPYING_SHARE = 0.1;

export interface PlannedFile extends Pick<Material, 'name' | 'kind' | 'pageCount' | 'pageSizes'> {
  source: ByteSource;
}

export interface UploadWatcher {
  signal: AbortSignal;
  onProgress: (fraction: number, stalled: boolean) => void;
}

/** The watcher of a step that takes the whole bar from `from` to `to`. */
export function share(whole: UploadWatcher, from: number, to: number): UploadWatcher {
  return {
    signal: whole.signal,
    onProgress: (fraction, stalled) => whole.onProgress(from + fraction * (to - from), stalled),
  };
}

export interface OutgoingPaper {
  material: Material;
  file: PaperFile;
}

/**
 * Copies a file into the meeting's folder. What goes out is read from there, so the sender sees
 * what everyone else does, whatever happens to the Library meanwhile.
 */
export async function copyIntoFolder(
  context: PaperContext,
  { source, name, kind, pageCount, pageSizes: exactSizes }: PlannedFile,
  place: Pick<Material, 'id' | 'version' | 'order'>,
  isSealed: boolean,
  { signal, onProgress }: UploadWatcher,
): Promise<OutgoingPaper> {
  // Rounded, so that the sizes of the longest file fit in the frame that declares it.
  const pageSizes = exactSizes?.map((size) => size.map((side) => +side.toPrecision(6)) as PageSize);
  const material = { ...place, name, kind, pageCount, pageSizes, bytes: source.bytes };
  const layout = layoutOf(context, material, !isSealed);
  const file = context.folder.paper(layout, signal);
  const explain = (): never => {
    throw new Failure(signal.aborted ? 'cancelled' : 'deviceFull');
  };
  const count = chunkCount(source.bytes);
  for (let index = 0; index < count; index++) {
    const plain = (await source.read(index * CHUNK_BYTES, CHUNK_BYTES)) as Bytes;
    await file.append(index, layout.fromPlain(index, plain)).catch(explain);
    if (signal.aborted) explain();
    onProgress((index + 1) / count, false);
  }
  const sha256 = layout.hashed ? await file.sha256().catch(explain) : null;
  await file.finish().catch(explain);
  return { material: { ...material, sha256 }, file };
}
