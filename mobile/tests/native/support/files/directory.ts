import * as fs from 'node:fs';
import { join } from 'node:path';
import type { AppProcess } from '../appProcess';
import { isAndroid } from './disk';
import { uriBelow } from './uris';

export function createDirectoryClass(app: AppProcess, Entry) {
  const { disk } = app.device;

  return class FileSystemDirectory extends Entry {
    get uri() {
      return this.location.replace(/\/?$/, '/');
    }

    get exists() {
      return this.stats?.isDirectory() ?? false;
    }

    create({ intermediates = false, idempotent = false, overwrite = false } = {}) {
      this.refuseContentUri('Directory.create');
      if (this.exists && idempotent) return;
      this.change('create', this.realPath, () => {
        if (!this.exists) fs.mkdirSync(this.realPath, { recursive: intermediates });
        else if (!overwrite) throw new Error('Unable to create: it already exists');
      });
    }

    listAsRecords() {
      // A missing folder or a lost grant is an error on iOS, and an empty list on Android.
      if (isAndroid && !this.exists) return [];
      const path = this.realPath;
      return disk
        .perform('list', path, () => fs.readdirSync(path, { withFileTypes: true }))
        .map((entry) => {
          this.askProvider();
          const uri = uriBelow(disk, this.location, join(path, entry.name));
          return { isDirectory: entry.isDirectory(), uri: entry.isDirectory() ? `${uri}/` : uri };
        });
    }
  };
}
