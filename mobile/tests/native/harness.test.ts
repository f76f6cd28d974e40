import { once } from 'node:events';
import { createServer } from 'node:http';
import { waitFor } from '@testing-library/react-native';
import { hostMeeting } from '../../../testkit/scriptedDevice';
import { startTestServer } from '../../../testkit/server';
import { Tablet, isAndroid, launchTablet } from './support';

const fileSystem = (tablet) => tablet.require('../node_modules/expo-file-system/src');

test('each tablet has an identity of its own, which outlives the app', async () => {
  const [first, second] = [await launchTablet(), await launchTablet({ locale: 'de-DE' })];
  const stored = (tablet) => [...tablet.asyncStorage.values()].join();
  await waitFor(() => [first, second].forEach((each) => expect(stored(each)).toMatch(/Tablet /)));
  const identity = stored(first);

  await first.relaunch();

  expect(await first.screen.findByText('Paperless Meeting')).toBeOnTheScreen();
  expect(stored(first)).toBe(identity);
  expect(stored(second)).not.toBe(identity);
});

test('the file system is a real folder that can fill up, and a killed app changes nothing', async () => {
  const tablet = new Tablet({});
  const { Directory, File, Paths } = fileSystem(tablet);
  tablet.disk.share('sub/[1] a#b%20c.pdf', 'minutes');
  const shared = isAndroid ? await Directory.pickDirectoryAsync() : Paths.document;
  const [file] = shared.list()[0].list();
  expect(await file.text()).toBe('minutes');

  tablet.disk.freeBytes = 3;
  expect(() => new File(Paths.cache, 'partial').write('minutes')).toThrow(/space/);
  tablet.disk.killAfter(1);
  new File(Paths.cache, 'before').create();
  new File(Paths.cache, 'after').create();
  expect(tablet.disk.filesIn(tablet.disk.cache)).toEqual(['before', 'partial']);
});

test('axios uses real HTTP', async () => {
  const server = createServer((request, response) => request.pipe(response).write('"echo"'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/`;
  const tablet = new Tablet({});
  const axios = tablet.require('../node_modules/axios/dist/browser/axios.cjs');
  try {
    expect((await axios.get(url)).data).toBe('echo');
    tablet.setOnline(false);
    await expect(axios.get(url)).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  } finally {
    server.close();
  }
});

test('a socket reaches the real server, and breaks when the tablet goes offline', async () => {
  const server = await startTestServer();
  try {
    const { meetingId, deviceId, seatKey } = await hostMeeting(server.url);
    const tablet = new Tablet({});
    fileSystem(tablet);
    const address = `${server.url.replace('http', 'ws')}/meetings/${meetingId}/socket`;
    const socket = new tablet.process.globals.WebSocket(address);
    const next = (type) => new Promise((resolve) => (socket[`on${type}`] = resolve));

    await next('open');
    socket.send(JSON.stringify({ type: 'hello', protocol: 1, deviceId, seatKey }));
    expect(JSON.parse((await next('message')).data).type).toBe('snapshot');
    tablet.setOnline(false);
    expect((await next('close')).code).toBe(1006);
  } finally {
    await server.stop();
  }
});
