import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../package.json';
import { repositoryRoot } from '../testkit/repository';
import { hostMeeting, joinMeeting } from '../testkit/scriptedDevice';

const run = promisify(execFile);

test(
  'the packed tarball installs elsewhere and serves a meeting',
  { timeout: 600_000 },
  async () => {
    const home = mkdtempSync(join(tmpdir(), 'paperless-package-'));
    onTestFinished(() => rmSync(home, { recursive: true, force: true }));
    await run('npm', ['pack', '--pack-destination', home], { cwd: repositoryRoot });
    const tarball = join(home, `paperless-meeting-${version}.tgz`);
    await run('npm', ['install', '--prefix', home, '--prefer-offline', '--no-audit', tarball]);
    const command = join(home, 'node_modules/.bin/paperless-meeting');

    expect(existsSync(join(home, 'node_modules/expo'))).toBe(false);
    expect((await run(command, ['--version'])).stdout).toContain(version);

    const server = spawn(command, { cwd: home, env: { PATH: process.env.PATH, PORT: '0' } });
    onTestFinished(() => void server.kill('SIGKILL'));
    let output = '';
    server.stdout.on('data', (text) => (output += text));
    const address = /http:\/\/(?:localhost|127\.0\.0\.1):(\d+)/;
    await expect.poll(() => output).toMatch(address);
    const url = `http://127.0.0.1:${address.exec(output)![1]}`;

    const host = await hostMeeting(url);
    const member = await joinMeeting(url, host.meetingId);
    const invitation = await fetch(`${url}/join/${host.meetingId}`, {
      headers: { accept: 'text/html' },
    });
    const script = await fetch(url + /<script src="([^"]+)"/.exec(await invitation.text())![1]);
    expect(script.headers.get('content-encoding')).toMatch(/br|gzip/);
    await script.arrayBuffer();

    await host.perform({ type: 'end' });
    expect(await member.next('ended')).toMatchObject({ type: 'ended' });
    server.kill('SIGTERM');
    expect((await once(server, 'exit'))[0]).toBe(0);
  },
);
