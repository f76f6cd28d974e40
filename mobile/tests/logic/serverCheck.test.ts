import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { PRODUCT_ID, PROTOCOL_VERSION } from '@paperless/shared';
import { expect, onTestFinished, test } from 'vitest';
import { checkServer } from '../../src/api/serverCheck';

test.each([
  [{ product: PRODUCT_ID, protocol: PROTOCOL_VERSION + 1 }, 'serverNewer'],
  [{ product: PRODUCT_ID, protocol: PROTOCOL_VERSION - 1 }, 'serverOlder'],
  [{ status: 'ok' }, 'notOurs'],
])('a server whose health is %j is named as %s', async (health, problem) => {
  const server = createServer((_request, response) => response.end(JSON.stringify(health)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as AddressInfo;
  expect(await checkServer(`http://127.0.0.1:${port}`)).toEqual({ problem });
});
