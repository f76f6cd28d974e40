import { vi } from 'vitest';
import { WebSocket } from 'ws';
import { startTestServer } from '../../../../testkit/server';
import { chunksApi } from '../../../src/api/chunks';
import type { OpenChannel } from '../../../src/api/MeetingChannel';
import { meetingsApi } from '../../../src/api/meetings';
import { openSocketChannel } from '../../../src/api/socketChannel';
import { Hub } from '../hub/Hub';
import { hubApi, type HubApi } from '../hub/hubApi';
import { hubChannel } from '../hub/hubChannel';

export interface Backend {
  serverUrl: string;
  api: HubApi;
  openChannel: OpenChannel;
  server: {
    advanceClock(ms: number, jump?: { silent: string[] }): Promise<void> | void;
    restart(options: { downForMs: number }): Promise<void> | void;
    stop(): Promise<void> | void;
  };
}

export function backendOn(hub: Hub): Backend {
  return {
    serverUrl: 'http://hub.invalid',
    api: hubApi(hub),
    openChannel: hubChannel(hub),
    server: hub,
  };
}

export const BACKENDS: Record<string, () => Promise<Backend>> = {
  'the hub': async () => backendOn(new Hub()),
  async 'the real server'() {
    vi.stubGlobal('WebSocket', WebSocket);
    const server = await startTestServer();
    const api = { ...meetingsApi, ...chunksApi };
    return { serverUrl: server.url, api, openChannel: openSocketChannel, server };
  },
};
