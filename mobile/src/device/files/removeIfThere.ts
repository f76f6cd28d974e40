import type { Directory, File } from 'expo-file-system';

/** `delete()` throws on a path that is missing. */
export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
