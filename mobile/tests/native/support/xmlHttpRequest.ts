import type { AppProcess } from './appProcess';

function progressEvent(loaded: number, total: number) {
  return Object.assign(new Event('progress'), { loaded, total, lengthComputable: total > 0 });
}

function toBytes(body) {
  if (body == null || typeof body === 'string') return Buffer.from(body ?? '');
  if (ArrayBuffer.isView(body)) return Buffer.from(body.buffer, body.byteOffset, body.byteLength);
  return Buffer.from(body);
}

/** As much of XMLHttpRequest as axios and Bugsnag use, over real HTTP. */
export function createXmlHttpRequest(app: AppProcess) {
  return class XMLHttpRequest extends EventTarget {
    static DONE = 4;
    readonly upload = new EventTarget();
    readyState = 0;
    status = 0;
    timeout = 0;
    responseType = '';
    responseText = '';
    response: unknown = null;
    onloadend = null;
    private request = { url: '', method: 'GET', headers: {} };
    private responseHeaders = {};
    private stop = () => {};

    open(method: string, url: string) {
      this.request = { url, method, headers: {} };
      this.readyState = 1;
    }

    setRequestHeader(name: string, value: string) {
      this.request.headers[name] = value;
    }

    getAllResponseHeaders() {
      return Object.entries(this.responseHeaders)
        .map((header) => header.join(': '))
        .join('\r\n');
    }

    send(content) {
      const body = toBytes(content);
      let received = 0;
      const { done, cancel } = app.network.exchange({
        ...this.request,
        body,
        onSent: () => this.upload.dispatchEvent(progressEvent(body.length, body.length)),
        onResponse: (response) => (this.responseHeaders = response.headers),
        onData: (chunk) => {
          const total = Number(this.responseHeaders['content-length'] ?? 0);
          if (app.alive) this.dispatchEvent(progressEvent((received += chunk.length), total));
        },
      });
      const { setTimeout, clearTimeout } = app.clock.globals;
      const timer = this.timeout > 0 ? setTimeout(() => this.finish('timeout'), this.timeout) : 0;
      this.stop = () => {
        clearTimeout(timer);
        cancel();
      };
      done.then(
        ({ response, body: answer }) => {
          this.status = response.statusCode;
          this.responseText = answer.toString();
          const binary = this.responseType === 'arraybuffer';
          this.response = binary ? new Uint8Array(answer).buffer : this.responseText;
          this.finish('load');
        },
        () => this.finish('error'),
      );
    }

    abort() {
      this.finish('abort');
    }

    private finish(outcome: string) {
      if (this.readyState === 4) return;
      this.readyState = 4;
      this.stop();
      for (const type of ['readystatechange', outcome, 'loadend']) {
        this[`on${type}`]?.(new Event(type));
        this.dispatchEvent(new Event(type));
      }
    }
  };
}
