import { pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';
import {
  formatPasswordHash,
  openingView,
  WHITEBOARD_ID,
  type ClientMessage,
  type ServerMessage,
  type Snapshot,
} from '@paperless/shared';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startFaultProxy } from '../../../testkit/faultProxy';
import { filesHolding } from '../../../testkit/markers';
import { stroke } from '../../../testkit/scriptedCommands';
import { ScriptedDevice } from '../../../testkit/scriptedDevice';
import { startTestServer, type TestServer } from '../../../testkit/server';
import { chunksApi } from '../../src/api/chunks';
import type { MeetingChannel } from '../../src/api/MeetingChannel';
import { meetingsApi } from '../../src/api/meetings';
import { withSealing } from '../../src/api/sealing';
import { loadWrapping } from '../../src/api/sealing/wrapping';
import { openSocketChannel } from '../../src/api/socketChannel';

const HOSTING_KEY = 'key of the clerk';
const PASSWORD = 'sesame';

let server: TestServer;
beforeAll(async () => {
  vi.stubGlobal('WebSocket', WebSocket);
  server = await startTestServer({ env: { HOSTING_KEY } });
});
afterAll(() => server.stop());

/** The app's edge on the real server, with a record of what it stores and puts on the wire. */
class Edge {
  readonly deviceId = randomUUID();
  readonly stored = new Map<string, string>();
  readonly wire: unknown[] = [];
  readonly heard: ServerMessage[] = [];
  readonly seat;
  /** Changes what this device sends, as a faulty one would. */
  alter = (message: ClientMessage) => message;
  channel!: MeetingChannel;
  edge = this.launch();

  constructor(meetingId: string = randomUUID()) {
    this.seat = { serverUrl: server.url, meetingId, seatKey: randomBytes(32).toString('hex') };
  }

  /** As a browser, which keeps no meeting key. */
  launch() {
    const record = <Value>(value: Value) => (this.wire.push(value), value);
    return withSealing(
      {
        api: {
          ...meetingsApi,
          create: (seat, draft) => meetingsApi.create(seat, record(draft)),
          join: (seat, request) => meetingsApi.join(seat, record(request)),
        },
        openChannel: (seat, listener) => {
          const socket = openSocketChannel(seat, {
            ...listener,
            onMessage: (message) => listener.onMessage(record(message)),
          });
          return { ...socket, send: (message) => socket.send(record(this.alter(message))) };
        },
      },
      {
        secrets: {
          getItem: async (name) => this.stored.get(name) ?? null,
          setItem: async (name, value) => void this.stored.set(name, value),
          removeItem: async (name) => void this.stored.delete(name),
        },
        keychain: null,
        loadWrapping,
        damagedText: () => 'damaged',
      },
    );
  }

  async host(hostingKey = HOSTING_KEY) {
    const keyHex = pbkdf2Sync(PASSWORD, Buffer.from('ab', 'hex'), 1, 32, 'sha256').toString('hex');
    const material = {
      id: randomUUID(),
      version: 1,
      name: 'Secret.pdf',
      kind: 'pdf',
      bytes: 1,
      sha256: null,
      pageCount: 1,
      order: 0,
    } as const;
    const details = {
      title: 'Board',
      agenda: ['Secret item'],
      hostName: 'Chair',
      materials: [material],
    };
    const passwordHash = formatPasswordHash({ rounds: 1, saltHex: 'ab', keyHex });
    const draft = {
      ...details,
      id: this.seat.meetingId,
      hostDeviceId: this.deviceId,
      passwordHash,
    };
    await this.edge.api.create(this.seat, { ...draft, accessMode: 'password' }, hostingKey);
    const transfer = { signal: new AbortController().signal, onProgress: () => undefined };
    await chunksApi.upload(
      this.seat,
      material,
      { index: 0, content: new Uint8Array(29) },
      transfer,
    );
    await this.edge.api.open(this.seat);
    return this.connect();
  }

  async join(password = PASSWORD) {
    await this.edge.api.join(this.seat, {
      deviceId: this.deviceId,
      displayName: 'Member',
      password,
    });
    return this.connect();
  }

  async connect() {
    const { deviceId, seat } = this;
    this.heard.length = 0;
    this.channel = this.edge.openChannel(seat, {
      onOpen: () =>
        this.channel.send({ type: 'hello', protocol: 1, deviceId, seatKey: seat.seatKey }),
      onMessage: (message) => this.heard.push(message),
      onClose: () => undefined,
    });
    await this.hears({ type: 'snapshot' });
    return this;
  }

  hears(part: object) {
    return expect.poll(() => this.heard).toContainEqual(expect.objectContaining(part));
  }

  reads() {
    return this.hears({ meeting: expect.objectContaining({ agenda: ['Secret item'] }) });
  }
}

const guestOf = (host: Edge) => new Edge(host.seat.meetingId);

test('a guest gets the key from another attendee while the organiser is offline, and waits while everyone is', async () => {
  const host = await new Edge().host();
  const ann = await guestOf(host).join();
  await ann.reads();
  host.channel.close();
  const bob = await guestOf(host).join();
  await bob.reads();

  for (const { channel } of [ann, bob]) channel.close();
  const cat = await guestOf(host).join();
  expect(cat.heard[0]).toMatchObject({ wrappedKey: null, meeting: { agenda: [''] } });
  cat.channel.send({ type: 'question', questionId: randomUUID(), text: 'Secret question' });
  ann.edge = ann.launch();
  await ann.connect();
  await cat.hears({ question: expect.objectContaining({ text: 'Secret question' }) });
  expect(await cat.edge.keys.meetingKey(cat.seat)).toEqual(
    await host.edge.keys.meetingKey(host.seat),
  );
  expect(JSON.stringify([host, ann, bob, cat].map(({ wire }) => wire))).not.toMatch(
    /Secret|sesame|pbkdf2|clerk/,
  );
});

test('a wrong key is refused, and another holder is asked', async () => {
  const host = await new Edge().host();
  await (await guestOf(host).join()).reads();
  const wrapping = await loadWrapping();
  const bob = guestOf(host);
  await bob.edge.api
    .join(bob.seat, { deviceId: bob.deviceId, displayName: 'Bob', password: 'no' })
    .catch(() => undefined);
  const { publicKey } = bob.wire[0] as { publicKey: string };
  const wrappedKey = await wrapping.wrap(
    publicKey,
    `meeting key ${host.seat.meetingId}`,
    randomBytes(32),
  );
  host.alter = (message) => (message.type === 'keyWrap' ? { ...message, wrappedKey } : message);
  await (await bob.join()).reads();
  expect(bob.wire).toContainEqual({ type: 'keyReject', wrappedKey });
});

test('the key that was wrapped for a removed seat leaves the server’s disk with it', async () => {
  const host = await new Edge().host();
  const ann = await guestOf(host).join();
  await ann.reads();
  ann.channel.close();
  const { wrappedKey } = ann.heard.findLast((heard) => 'wrappedKey' in heard) as Snapshot;
  expect(filesHolding(server.dataDir, wrappedKey!)).not.toEqual([]);
  host.channel.send({ type: 'remove', deviceId: ann.deviceId, commandId: 'remove' });
  await host.hears({ type: 'ack', commandId: 'remove' });
  expect(filesHolding(server.dataDir, wrappedKey!)).toEqual([]);
});

test('a recorded join or hosting key is good for no other seat or public key', async () => {
  await expect(new Edge().host('another key')).rejects.toThrow('hostingKeyNeeded');
  const host = await new Edge().host();
  const ann = await guestOf(host).join();
  const recorded = ann.wire[0] as Parameters<typeof meetingsApi.join>[1];
  const { publicKey } = await (await loadWrapping()).newKeyPair();
  const other = guestOf(host).seat;
  const refusal = (attempt: Promise<unknown>) => attempt.then(String, ({ code }) => code);
  expect(
    await Promise.all([
      refusal(meetingsApi.join(ann.seat, { ...recorded, publicKey })),
      refusal(meetingsApi.join(other, recorded)),
      refusal(meetingsApi.join(ann.seat, { ...recorded, deviceId: randomUUID() })),
      refusal(meetingsApi.create(other, { ...(host.wire[0] as never), id: randomUUID() })),
      refusal(meetingsApi.join(ann.seat, { ...recorded, publicKey, credentials: undefined })),
    ]),
  ).toEqual([...Array(4).fill('foreignCredentials'), 'idTaken']);
});

test('no frame shows a ballot, and a seat key alone neither casts nor reads one', async () => {
  const host = await new Edge().host();
  const ann = await guestOf(host).join();
  const voteId = randomUUID();
  host.channel.send({ type: 'voteOpen', voteId, subject: 'Secret motion' });
  await ann.hears({ type: 'voteOpen' });
  host.wire.length = ann.wire.length = 0;
  ann.channel.send({ type: 'ballot', voteId, choice: 'against' });
  await ann.hears({ type: 'ballot', choice: 'against' });
  await host.hears({ type: 'tally', tally: { for: 0, against: 1, abstain: 0, notVoted: 1 } });
  expect(JSON.stringify([host.wire, ann.wire])).not.toContain('against');

  const keyless = Object.assign(new ScriptedDevice(server.url), ann.seat, {
    deviceId: ann.deviceId,
  });
  await (await keyless.sayHello()).next('sealed');
  expect(await keyless.command({ type: 'ballot', voteId, choice: 'for' })).toMatchObject({
    code: 'invalid',
  });
});

test('an organiser who missed a vote and the end reads its subject, with the meeting’s key gone', async () => {
  const host = await new Edge().host();
  const ann = await guestOf(host).join();
  await ann.reads();
  host.channel.send({ type: 'handOver', toDeviceId: ann.deviceId });
  await ann.hears({ type: 'handOver' });
  host.channel.close();
  const voteId = randomUUID();
  ann.channel.send({ type: 'handOverAnswer', accept: true });
  ann.channel.send({ type: 'voteOpen', voteId, subject: 'Secret motion' });
  ann.channel.send({ type: 'voteClose', voteId });
  ann.channel.send({ type: 'end' });
  await ann.hears({ type: 'ended' });

  await host.edge.keys.destroy(host.seat);
  expect([...host.stored.keys()]).toEqual([`recordKey.${host.seat.meetingId}`]);
  expect(JSON.stringify(await meetingsApi.missed(host.seat))).not.toContain('Secret');
  expect((await host.launch().api.missed(host.seat)).votes).toMatchObject([
    { subject: 'Secret motion' },
  ]);
});

test('a large whiteboard crosses a slow link once, after the key, and holds up no page turn', async () => {
  const host = await new Edge().host();
  const drawn = Array.from({ length: 10 }, () => ({ ...stroke(1_000), commandId: randomUUID() }));
  for (const command of drawn) host.channel.send(command);
  await host.hears({ type: 'ack', commandId: drawn[9].commandId });
  host.channel.close();
  const link = await startFaultProxy(server.url);
  onTestFinished(() => link.close());
  link.slow({ bitsPerSecond: 2_000_000 });
  const ann = guestOf(host);
  ann.seat.serverUrl = link.url;
  await ann.join();
  await host.connect();
  await ann.reads();
  host.channel.send({ type: 'viewstate', view: { ...openingView(WHITEBOARD_ID), zoom: 2 } });

  const batches = () => ann.heard.filter((heard) => heard.type === 'strokes');
  await expect
    .poll(() => batches().some(({ page }) => !page.moreAfter), { timeout: 20_000 })
    .toBe(true);
  const opened = batches().flatMap(({ page }) =>
    page.strokes.map((one) => 'points' in one && one.id),
  );
  expect(opened).toEqual(drawn.slice(1).map((one) => one.stroke.id));
  const types = ann.heard.map(({ type }) => type);
  expect(types.slice(0, types.lastIndexOf('strokes'))).toContain('viewstate');
});
