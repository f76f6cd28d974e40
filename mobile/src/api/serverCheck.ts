import { healthSchema, PROTOCOL_VERSION } from '@paperless/shared';
import axios from 'axios';
import { serverPartOf } from './invitation';
import { isSafeToUse, originsOf } from './serverAddress';

const TIMEOUT_MS = 5_000;

/** The most telling first, for an address that may mean both HTTPS and HTTP. */
const PROBLEMS = [
  'serverOlder',
  'serverNewer',
  'certificate',
  'notOurs',
  'unreachable',
  'publicPlainHttp',
  'malformed',
] as const;
export type ServerProblem = (typeof PROBLEMS)[number];

/** React Native puts the system's reason for a failed request in place of the answer. */
function blamesCertificate(error: unknown): boolean {
  const request = axios.isAxiosError(error) && (error.request as XMLHttpRequest | undefined);
  return /[cz]ertifi[ck]|trust anchor|not verified|証明書/i.test(
    request ? request.responseText : '',
  );
}

async function problemOf(origin: string): Promise<ServerProblem | null> {
  if (!isSafeToUse(origin)) return 'publicPlainHttp';
  try {
    const { data, status } = await axios.get<unknown>(`${origin}/health`, {
      timeout: TIMEOUT_MS,
      validateStatus: null,
    });
    const protocol = healthSchema.pick({ product: true, protocol: true }).safeParse(data)
      .data?.protocol;
    if (protocol === undefined) return status >= 500 ? 'unreachable' : 'notOurs';
    if (protocol === PROTOCOL_VERSION) return null;
    return protocol < PROTOCOL_VERSION ? 'serverOlder' : 'serverNewer';
  } catch (error) {
    return blamesCertificate(error) ? 'certificate' : 'unreachable';
  }
}

/** Finds the server that a typed address or a pasted link names, or says what is wrong. */
export async function checkServer(
  typed: string,
): Promise<{ serverUrl: string } | { problem: ServerProblem }> {
  const origins = originsOf(serverPartOf(typed));
  const problems = await Promise.all(origins.map(problemOf));
  const serverUrl = origins[problems.indexOf(null)];
  return serverUrl
    ? { serverUrl }
    : { problem: PROBLEMS.find((known) => problems.includes(known)) ?? 'malformed' };
}
