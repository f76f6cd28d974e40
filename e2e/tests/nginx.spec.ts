import { randomBytes, randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import { LIMITS } from '@paperless/shared';
import axios from 'axios';
import { leaveOut } from '../../testkit/leaveOut';
import { hasNginx, startNginx, type TestNginx } from '../../testkit/nginx';
import { samplePdf } from '../../testkit/samples';
import { hostMeeting, ScriptedDevice } from '../../testkit/scriptedDevice';
import { test as base, expect } from '../fixtures';
import { EndingPage } from '../pages/EndingPage';
import { hostThroughScreens } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';

const test = base.extend<{ nginx: TestNginx }>({
  serverOptions: { env: { TRUSTED_PROXIES: '127.0.0.1', PUBLIC_URL: 'https://meet.test' } },
  nginx: async ({ server }, use) => {
    const nginx = await startNginx(server.port);
    await use(nginx);
    await nginx.stop();
    expect(nginx.log()).not.toContain('temporary file');
    expect(server.logs()).not.toContain('TRUSTED_PROXIES');
  },
});

/** A guest at its own loopback address. */
function client(nginx: TestNginx, localAddress: string, seatKey = randomBytes(32).toString('hex')) {
  return axios.create({
    baseURL: nginx.url,
    httpsAgent: new Agent({ ca: nginx.certificate, localAddress }),
    headers: { authorization: `Bearer ${seatKey}` },
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
}

if (!hasNginx) leaveOut('the server behind nginx', 'nginx is not installed');
else {
  test('a meeting runs behind nginx with TLS, and no paper touches its disk', async ({
    nginx,
    openDevice,
  }) => {
    const [host, guest] = await Promise.all(
      ['Chair', 'Ben'].map((name) => openDevice({ name, via: nginx, ignoreHTTPSErrors: true })),
    );
    const content = await samplePdf({ bytes: 1_048_576 });
    await hostThroughScreens(host, { files: [{ name: 'Plan.pdf', content }] });
    const [chair, ben] = [new RoomPage(host), await RoomPage.enter(guest)];
    await chair.viewer.goTo(3);
    await ben.viewer.expectPage(3);
    await chair.press('Invite');
    await expect(host.getByTestId('invite-link')).toContainText('https://meet.test/join/');
    await chair.press('Close');
    await chair.end();
    await expect(new EndingPage(guest).heading).toBeVisible();
  });

  test('behind nginx, an oversized body is always refused as such', async ({ nginx, server }) => {
    const host = new ScriptedDevice(server.url);
    const { id, materials } = await host.draft();
    const http = client(nginx, '127.0.0.2', host.seatKey);
    const body = Buffer.alloc(4 * 1_048_576, ' ');
    const answers = new Set<string>();
    for (let round = 0; round < 15; round++) {
      for (const { status, data } of await Promise.all([
        http.put(`/meetings/${id}/materials/${materials[0].id}`, body),
        http.post(`/meetings/${id}/join`, body),
      ])) {
        answers.add(`${status} ${data.code}`);
      }
    }
    expect([...answers].sort()).toEqual(['413 fileTooLarge', '413 requestTooLarge']);
  });

  test("behind nginx, one guest's wrong passwords lock out nobody else", async ({
    nginx,
    server,
  }) => {
    const { meetingId } = await hostMeeting(server.url, { password: 'secret' });
    const join = async (address: string, password: string) => {
      const body = { deviceId: randomUUID(), displayName: 'Guest', password };
      // The header is the guest's own claim, which must not count.
      const headers = { 'x-forwarded-for': '127.0.0.9' };
      return (await client(nginx, address).post(`/meetings/${meetingId}/join`, body, { headers }))
        .status;
    };
    for (let n = 0; n < LIMITS.wrongPasswordsPerAddress; n++) await join('127.0.0.2', 'wrong');
    expect(await join('127.0.0.2', 'secret')).toBe(429);
    expect(await join('127.0.0.3', 'secret')).toBe(200);
  });
}
