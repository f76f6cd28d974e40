import { randomUUID } from 'node:crypto';
import { extname, join } from 'node:path';
import type { AppProcess } from '../appProcess';
import type { PickedFile } from '../device';
import { isAndroid } from '../files/disk';
import { fileUri, pickedUri } from '../files/uris';

export function createDocumentPicker(app: AppProcess) {
  const { disk, pickerAnswers } = app.device;
  let isOpen = false;

  function uriOf({ name, bytes }: PickedFile, copyToCache: boolean) {
    const place = (...segments: string[]) => disk.put(join(...segments), bytes);
    if (copyToCache)
      return fileUri(place(disk.cache, 'DocumentPicker', randomUUID() + extname(name)));
    if (isAndroid) return pickedUri(disk, place(disk.external, 'Download', randomUUID(), name));
    // iOS always hands over a copy, in the app's own temporary folder.
    return fileUri(place(disk.container, 'tmp', `${randomUUID()}-Inbox`, name));
  }

  return {
    async getDocumentAsync({ copyToCacheDirectory = true, multiple = false } = {}) {
      if (isOpen) throw new Error('Different document picking in progress.');
      isOpen = true;
      const answer = await app.later(() => pickerAnswers.shift());
      isOpen = false;
      if (answer instanceof Error) throw answer;
      if (!answer) return { canceled: true, assets: null };
      const assets = answer.slice(0, multiple ? undefined : 1).map((file) => ({
        name: file.name,
        size: Buffer.byteLength(file.bytes),
        uri: uriOf(file, copyToCacheDirectory),
        lastModified: Date.now(),
      }));
      return { canceled: false, assets };
    },
  };
}
