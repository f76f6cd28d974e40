import type { DropListener } from '../../device/files/libraryPorts';

/** Tablets take files through the picker and the shared folder only. */
export function listenForDrops(_listener: DropListener): () => void {
  return () => undefined;
}
