import { chunkCount } from '../limits';
import type { Material } from '../model';

/** What a chunk is sealed to, so that one which is moved, repeated or cut off does not open. */
export function chunkContext(
  meetingId: string,
  { id, version, bytes }: Pick<Material, 'id' | 'version' | 'bytes'>,
  index: number,
): string {
  return ['chunk', meetingId, id, version, index, chunkCount(bytes)].join(' ');
}
