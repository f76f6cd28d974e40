import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makeCertificate } from './certificates';
import { freePort } from './freePort';
import { findProgram } from './programs';
import { repositoryRoot } from './repository';

const program = findProgram('nginx');
export const hasNginx = program !== undefined;

export interface TestNginx {
  url: string;
  certificate: Buffer;
  /** Its error log, where it also tells of each body that it writes to disk. */
  log: () => string;
  stop: () => Promise<void>;
}

function configurationInManual(): string {
  const manual = readFileSync(join(repositoryRoot, 'docs/self-hosting.md'), 'utf8');
  return /```nginx\n([^`]+)```/.exec(manual)?.[1] ?? '';
}

/** nginx as the manual sets it up, but for the ports and the certificate. Check `hasNginx` first. */
export async function startNginx(serverPort: number): Promise<TestNginx> {
  if (!program) throw new Error('nginx is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'paperless-nginx-'));
  const { TLS_CERT_FILE, TLS_KEY_FILE } = makeCertificate(folder, 'IP:127.0.0.1');
  const port = await freePort();
  const site = configurationInManual()
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(':8080', `:${serverPort}`)
    .replace(/\S+fullchain.pem/, TLS_CERT_FILE)
    .replace(/\S+privkey.pem/, TLS_KEY_FILE);
  const spools = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; error_log stderr notice; events {}
    http { access_log off; ${spools.join(' ')} ${site} }`,
  );

  const child = spawn(program, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr']);
  const exited = once(child, 'exit');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.stderr.on('data', (text: Buffer) => {
      log += text.toString();
      if (log.includes('start worker process')) resolve();
    });
    void exited.then(() => reject(new Error(log)));
  });
  return {
    url: `https://127.0.0.1:${port}`,
    certificate: readFileSync(TLS_CERT_FILE),
    log: () => log,
    stop: async () => {
      child.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
