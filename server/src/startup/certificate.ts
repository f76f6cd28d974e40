import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Config } from '../config';
import { codeOf, StartupError } from '../errors';

export interface Tls {
  cert: Buffer;
  key: Buffer;
  certificate: X509Certificate;
}

function readPem<Parsed>(
  setting: string,
  path: string,
  expected: string,
  parse: (pem: string) => Parsed,
): [Buffer, Parsed] {
  let pem: Buffer | undefined;
  try {
    pem = readFileSync(path);
    return [pem, parse(pem.toString())];
  } catch (error) {
    const problem = pem ? `is not ${expected}` : `cannot be read (${codeOf(error)})`;
    throw new StartupError(`Bad setting. ${setting}: ${path} ${problem}.`);
  }
}

/** Node would start with a certificate that every browser then refuses. */
export function readTls({ TLS_CERT_FILE, TLS_KEY_FILE }: Config, now: number): Tls | undefined {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  const [cert, certificate] = readPem(
    'TLS_CERT_FILE',
    TLS_CERT_FILE,
    'a PEM certificate',
    (pem) => new X509Certificate(pem),
  );
  const [key, privateKey] = readPem(
    'TLS_KEY_FILE',
    TLS_KEY_FILE,
    'a PEM private key without a passphrase',
    (pem) => createPrivateKey(pem),
  );
  const [from, to] = [new Date(certificate.validFrom), new Date(certificate.validTo)];
  const refuse = (problem: string): never => {
    throw new StartupError(`Bad setting. TLS_CERT_FILE: the certificate ${problem}.`);
  };
  if (!certificate.checkPrivateKey(privateKey)) refuse('does not match the key in TLS_KEY_FILE');
  if (now > to.getTime()) refuse(`expired on ${to.toISOString()}. Renew it`);
  if (now < from.getTime()) refuse(`is not valid until ${from.toISOString()}. Check the clock`);
  return { cert, key, certificate };
}
