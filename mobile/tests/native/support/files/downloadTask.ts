import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { AppProcess } from '../appProcess';
import { SharedObject } from '../emitter';
import { isAndroid } from './disk';

export function createDownloadTaskClass(app: AppProcess) {
  /** Android writes into the destination as bytes arrive; iOS moves a finished file there. */
  return class FileSystemDownloadTask extends SharedObject {
    private cancelled = false;
    private hangUp = () => {};

    async start(url: string, destination, { headers } = {}) {
      const begin = (bytes: Uint8Array) => {
        if (app.alive) mkdirSync(dirname(destination.realPath), { recursive: true });
        destination.write(bytes);
      };
      const progress = { bytesWritten: 0, totalBytes: -1 };
      const { done, cancel } = app.network.exchange({
        url,
        headers,
        onResponse: ({ statusCode, headers: answered }) => {
          if (statusCode >= 300) {
            throw new Error(
              isAndroid ? `HTTP ${statusCode}` : `server returned HTTP ${statusCode}`,
            );
          }
          progress.totalBytes = Number(answered['content-length'] ?? -1);
          if (isAndroid) begin(new Uint8Array());
        },
        onData: (chunk) => {
          if (isAndroid) destination.write(chunk, { append: true });
          progress.bytesWritten += chunk.length;
          if (app.alive) this.emit('progress', { ...progress });
        },
      });
      this.hangUp = cancel;
      try {
        const { body } = await done;
        if (!isAndroid) await app.later(() => begin(body));
        return destination.uri;
      } catch (error) {
        if (!this.cancelled)
          throw new Error(`Unable to download a file: ${error.message}`, { cause: error });
        // Android's copy loop returns on a cancel without settling the promise.
        if (isAndroid && progress.bytesWritten > 0) return new Promise(() => {});
        throw new Error('Download was cancelled', { cause: error });
      }
    }

    cancel() {
      this.cancelled = true;
      this.hangUp();
    }
  };
}
