import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { startFaultProxy } from '../testkit/faultProxy';

const BODY = 'x'.repeat(200_000);

async function proxiedEcho() {
  const seen: string[] = [];
  const server = createServer((request, response) => {
    seen.push(request.url!);
    response.end(BODY);
  });
  const sockets = new WebSocketServer({ server }).on('connection', (socket) =>
    socket.on('message', (data) => socket.send(String(data))),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = await startFaultProxy(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  onTestFinished(async () => {
    await proxy.close();
    server.close();
  });
  const get = async (path: string) => (await fetch(proxy.url + path)).text();
  const dial = async () => {
    const socket = new WebSocket(`${proxy.url}/socket`);
    await once(socket, 'open');
    return socket;
  };
  return { proxy, seen, sockets, get, dial };
}

test('the fault proxy harms only matching requests, as often as asked', async () => {
  const { proxy, seen, get } = await proxiedEcho();
  proxy.slow({ bitsPerSecond: 100e6, latencyMs: 4 });
  proxy.inject({ kind: 'cut' }, { path: '/cut', times: 1 });
  proxy.inject({ kind: 'cut', afterBytes: 10 }, { path: '/half' });
  proxy.inject({ kind: 'loseAnswer' }, { path: '/lost' });
  proxy.inject({ kind: 'corrupt' }, { path: '/bad' });
  proxy.inject({ kind: 'portal', status: 410 }, { path: /portal$/ });

  for (const path of ['/cut', '/half', '/lost']) await expect(get(path)).rejects.toThrow();
  expect(await get('/cut')).toBe(BODY);
  expect((await get('/bad')).replaceAll('x', '')).toHaveLength(1);
  expect((await fetch(`${proxy.url}/portal`)).status).toBe(410);
  expect(seen).toEqual(['/half', '/lost', '/cut', '/bad']);
  expect(proxy.count({ path: '/cut' })).toBe(2);
});

test('the fault proxy lets a stalled answer go on when healed', async () => {
  const { proxy } = await proxiedEcho();
  proxy.inject({ kind: 'stall', afterBytes: 10 });
  const reader = (await fetch(proxy.url)).body!.getReader();
  expect((await reader.read()).value).toHaveLength(10);
  proxy.heal();
  expect((await reader.read()).value!.length).toBeGreaterThan(0);
});

test('the fault proxy cuts open sockets, or lets them hang unnoticed', async () => {
  const { proxy, sockets, dial } = await proxiedEcho();
  const cut = await dial();
  proxy.inject({ kind: 'cut' })();
  await once(cut, 'close');
  await expect.poll(() => sockets.clients.size).toBe(0);

  const hanging = await dial();
  proxy.inject({ kind: 'blackHole' })();
  hanging.terminate();
  const fresh = await dial();
  fresh.send('hello');
  expect(String(await once(fresh, 'message').then(([data]) => data))).toBe('hello');
  expect(sockets.clients.size).toBe(2);

  proxy.inject({ kind: 'portal' });
  await expect(dial()).rejects.toThrow('200');
});
