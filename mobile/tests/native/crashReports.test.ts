import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { hostMarkedMeeting, MARKER, NOTE, seatWithContent } from './erasureSupport';
import { runApp, serverPerTest, Tablet, until } from './support';

const room = serverPerTest();

test('Bugsnag is not loaded without a key', async () => {
  const start = jest.fn();
  const tablet = new Tablet({ standIns: { '@bugsnag/expo': { start } } });
  await runApp(tablet);
  tablet.require('src/platform/system/crashReports').reportCrash(new Error('Broken'));
  expect(start).not.toHaveBeenCalled();
});

test('a crash report holds no title, name, path or note', async () => {
  const reports: string[] = [];
  const mock = createServer(async (request, response) => {
    reports.push(await text(request));
    response.end();
  });
  await new Promise<void>((listening) => mock.listen(0, '127.0.0.1', listening));
  const url = `http://127.0.0.1:${(mock.address() as AddressInfo).port}`;
  const tablet = new Tablet({
    serverUrl: room.server.url,
    bugsnag: { apiKey: 'a'.repeat(32), endpoints: { notify: url, sessions: url } },
    standIns: { 'expo-device': {}, 'expo-application': {} },
  });
  const { reportCrash } = tablet.require('src/platform/system/crashReports');
  Object.assign(tablet.process!.standIns.get('expo-crypto')!, {
    CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
    digestStringAsync: async (kind, body) => createHash(kind).update(body).digest('hex'),
  });
  const ownHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(() => {});
  try {
    const host = await hostMarkedMeeting(room.server);
    const { store } = await seatWithContent(host, tablet);
    const [uri] = Object.values(store.getState().transfers.uris);
    const telling = `${MARKER} title, ${store.getState().device.name}, ${uri}, ${NOTE}`;

    reportCrash(new TypeError(telling, { cause: { telling } }));
    reportCrash({ telling });
    ErrorUtils.getGlobalHandler()(new RangeError(telling), false);
    ErrorUtils.getGlobalHandler()({ telling }, false);
    await until(() => expect(reports).toHaveLength(4));

    const sent = reports.join();
    expect(sent).toMatch(/"errorClass":"TypeError"/);
    expect(sent).toContain('"file":"crashReports.test.ts"');
    const secrets = [MARKER, store.getState().device.name, tablet.disk.root, __dirname];
    for (const secret of [...secrets, host.meetingId, room.server.url]) {
      expect(sent).not.toContain(secret);
    }
  } finally {
    ErrorUtils.setGlobalHandler(ownHandler);
    mock.close();
    mock.closeAllConnections();
  }
});
