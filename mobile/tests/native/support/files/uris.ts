import { join, relative } from 'node:path';
import { isAndroid, type Disk } from './disk';

const TREES = 'content://com.android.externalstorage.documents/tree/';
const DOWNLOADS = 'content://com.android.providers.downloads.documents/document/msf%3A';
const NOT_IN_A_JAVA_URI = /[ "<>[\\\]^`{|}]|%(?![0-9a-f]{2})/i;

export const isContentUri = (uri: string) => uri.startsWith('content://');

export function fileUri(path: string) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

const documentId = (disk: Disk, path: string) =>
  encodeURIComponent(`primary:${relative(disk.external, path)}`);

const documentPath = (disk: Disk, id: string) =>
  join(disk.external, decodeURIComponent(id).replace('primary:', ''));

export const treeUri = (disk: Disk, folder: string) => TREES + documentId(disk, folder);

/** A picked file's URI says nothing of its name. */
export const pickedUri = (disk: Disk, path: string) =>
  DOWNLOADS + (disk.pickedDocuments.push(path) - 1);

/** The URI of a real path, as it is reached from `parentUri`. */
export function uriBelow(disk: Disk, parentUri: string, path: string) {
  if (!isContentUri(parentUri)) return fileUri(path);
  const [tree] = parentUri.slice(TREES.length).split('/');
  return `${TREES}${tree}/document/${documentId(disk, path)}`;
}

/** The real path behind a URI, or null where the app has no access. */
export function realPath(disk: Disk, uri: string): string | null {
  const bare = uri.replace(/\/$/, '');
  if (bare.startsWith(DOWNLOADS)) return disk.pickedDocuments[bare.slice(DOWNLOADS.length)] ?? null;
  if (bare.startsWith(TREES)) {
    const [tree, ...rest] = bare.slice(TREES.length).split('/');
    if (!disk.grants.has(documentPath(disk, tree))) return null;
    // Android ignores a name appended to a tree's URI, and answers for the tree itself.
    return documentPath(disk, rest.length === 2 && rest[0] === 'document' ? rest[1] : tree);
  }
  if (isAndroid && NOT_IN_A_JAVA_URI.test(uri)) {
    throw new Error(`java.lang.IllegalArgumentException: Illegal character in path: ${uri}`);
  }
  const path = decodeURIComponent(new URL(bare).pathname);
  return path.startsWith(disk.container) ? path : null;
}
