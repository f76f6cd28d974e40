// HTTP through Node's own client, which no test environment replaces with a mock.
import { createHash, pbkdf2Sync, randomBytes, randomUUID } from 'node:crypto';
import { request as httpRequest, type IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import {
  formatPasswordHash,
  PASSWORD_ROUNDS,
  type DraftRequest,
  type Material,
} from '@paperless/shared';

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  /** The parsed body, if it is JSON. */
  json: unknown;
}

export interface Asking {
  /** Bytes go as they are; anything else goes as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export function ask(method: string, url: string, { body, headers }: Asking = {}): Promise<Answer> {
  const raw = ArrayBuffer.isView(body);
  const type = raw ? 'application/octet-stream' : 'application/json';
  const options = {
    method,
    headers: { ...(body !== undefined && { 'content-type': type }), ...headers },
  };
  return new Promise((resolve, reject) => {
    const request = httpRequest(url, options, (response) => {
      buffer(response)
        .then((bytes) => {
          const isJson = bytes.length > 0 && response.headers['content-type']?.includes('json');
          const json: unknown = isJson ? JSON.parse(bytes.toString()) : undefined;
          resolve({ status: response.statusCode ?? 0, headers: response.headers, bytes, json });
        })
        .catch(reject);
    });
    request.on('error', reject).end(raw ? body : JSON.stringify(body));
  });
}

export interface ScriptedFile {
  name: string;
  content: Uint8Array;
  /** For a PDF. The server takes it on trust; the default is 20. */
  pageCount?: number;
  pageSizes?: Material['pageSizes'];
}

export interface MeetingPlan {
  title?: string;
  agenda?: string[];
  password?: string;
  /** The default is one small file that is no real PDF. */
  files?: ScriptedFile[];
}

export const PLAIN_FILE: ScriptedFile = { name: 'Agenda.pdf', content: Buffer.from('%PDF-1.7') };

function hashPassword(password: string): string {
  const salt = randomBytes(16);
  const key = pbkdf2Sync(password.normalize('NFC'), salt, PASSWORD_ROUNDS, 32, 'sha256');
  const [saltHex, keyHex] = [salt.toString('hex'), key.toString('hex')];
  return formatPasswordHash({ rounds: PASSWORD_ROUNDS, saltHex, keyHex });
}

export function materialOf(
  { name, content, pageCount, pageSizes }: ScriptedFile,
  order = 0,
): Material {
  const kind = /\.mp4$/i.test(name) ? 'mp4' : 'pdf';
  return {
    id: randomUUID(),
    version: 1,
    name,
    kind,
    bytes: content.length,
    sha256: createHash('sha256').update(content).digest('hex'),
    pageCount: kind === 'pdf' ? (pageCount ?? 20) : null,
    pageSizes,
    order,
  };
}

export function draftOf(host: { deviceId: string; name: string }, plan: MeetingPlan): DraftRequest {
  return {
    id: randomUUID(),
    title: plan.title ?? 'Budget review',
    agenda: plan.agenda ?? [],
    accessMode: plan.password ? 'password' : 'none',
    passwordHash: plan.password ? hashPassword(plan.password) : null,
    hostDeviceId: host.deviceId,
    hostName: host.name,
    materials: (plan.files ?? [PLAIN_FILE]).map(materialOf),
  };
}
