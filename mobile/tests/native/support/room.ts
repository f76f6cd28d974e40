import { waitFor } from '@testing-library/react-native/pure';
import { startFaultProxy, type FaultProxy } from '../../../../testkit/faultProxy';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../../../testkit/server';
import type { Launched } from '../../../src/launch';
import type { Tablet } from './tablet';

/** A server, and a proxy in front of it through which tablets connect, for each test. */
export function serverPerTest(options?: TestServerOptions) {
  const room = {} as { server: TestServer; proxy: FaultProxy };
  beforeEach(async () => {
    room.server = await startTestServer(options);
    room.proxy = await startFaultProxy(room.server.url);
  });
  afterEach(async () => {
    await room.proxy.close();
    await room.server.stop();
  });
  return room;
}

export const until = (check: () => unknown) => waitFor(check, { interval: 5 });

/** Starts the app without its screens. */
export const runApp = (tablet: Tablet): Promise<Launched> => tablet.require('src/launch').launch();
