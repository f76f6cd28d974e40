import { request as httpRequest, type IncomingMessage } from 'node:http';
import NodeWebSocket from 'ws';
import type { AppProcess } from './appProcess';
import { createFetch } from './fetch';
import { createXmlHttpRequest } from './xmlHttpRequest';

export interface Exchange {
  url: string;
  method?: string;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  onSent?: () => void;
  onResponse?: (response: IncomingMessage) => void;
  onData?: (chunk: Buffer) => void;
}

/** Real connections, which end with their process or when the tablet goes offline. */
export function createNetwork(app: AppProcess) {
  const hangUps = new Set<() => void>();
  const isReachable = (url: string) =>
    app.alive &&
    !app.asleep &&
    app.device.online &&
    ['127.0.0.1', 'localhost'].includes(new URL(url).hostname);

  function exchange({ url, method, headers, body, onSent, onResponse, onData }: Exchange) {
    let cancel = () => {};
    const done = new Promise<{ response: IncomingMessage; body: Buffer }>((resolve, reject) => {
      if (!isReachable(url)) throw new Error('The network is unreachable.');
      const request = httpRequest(url, { method, headers, agent: false }, async (response) => {
        try {
          onResponse?.(response);
          const chunks = [];
          for await (const chunk of response) {
            chunks.push(chunk);
            onData?.(chunk);
          }
          resolve({ response, body: Buffer.concat(chunks) });
        } catch (error) {
          reject(error);
          cancel();
        }
      });
      cancel = () => request.destroy(new Error('The connection was lost.'));
      hangUps.add(cancel);
      request.on('error', reject).on('close', () => hangUps.delete(cancel));
      request.end(body, () => app.alive && onSent?.());
    });
    done.catch(() => {});
    return { cancel, done: app.later(() => done) };
  }

  /** As in React Native: any failure is an error and code 1006, and there is no ping or pong. */
  class WebSocket extends EventTarget {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSING = 2;
    static CLOSED = 3;
    readyState = 0;
    private socket?: NodeWebSocket;

    constructor(readonly url: string) {
      super();
      if (!isReachable(url)) {
        setImmediate(() => this.closed(1006, ''));
        return;
      }
      const socket = (this.socket = new NodeWebSocket(url));
      const hangUp = () => socket.terminate();
      hangUps.add(hangUp);
      socket.on('error', () => {});
      socket.on('open', () => {
        this.readyState = 1;
        this.emit('open');
      });
      socket.on('message', (data) => this.emit('message', { data: String(data) }));
      socket.on('close', (code, reason) => {
        hangUps.delete(hangUp);
        this.closed(code, String(reason));
      });
    }

    send(data: string) {
      if (this.readyState === 0) throw new Error('INVALID_STATE_ERR');
      if (app.alive) this.socket?.send(data, () => {});
    }

    close(code = 1000, reason = '') {
      if (this.readyState >= 2) return;
      const ignored = this.readyState === 0 && process.env.EXPO_OS === 'android';
      this.readyState = 2;
      if (!ignored) this.socket?.close(code, reason);
    }

    private closed(code: number, reason: string) {
      this.readyState = 3;
      if (code === 1006) this.emit('error');
      this.emit('close', { code, reason });
    }

    private emit(type: string, fields = {}) {
      if (app.asleep) return void app.asleep.then(() => this.emit(type, fields));
      if (!app.alive) return;
      const event = Object.assign(new Event(type), fields);
      this[`on${type}`]?.(event);
      this.dispatchEvent(event);
    }
  }

  return {
    exchange,
    globals: { WebSocket, fetch: createFetch(app), XMLHttpRequest: createXmlHttpRequest(app) },
    disconnect: () => hangUps.forEach((hangUp) => hangUp()),
  };
}
