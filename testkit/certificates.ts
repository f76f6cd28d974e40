import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

export interface CertificateFiles {
  TLS_CERT_FILE: string;
  TLS_KEY_FILE: string;
}

/** A self-signed certificate that lasts a day, in a new folder inside `parent`. */
export function makeCertificate(parent: string, names: string, key = 'ec'): CertificateFiles {
  const folder = mkdtempSync(join(parent, 'certificate-'));
  const [cert, secret] = [join(folder, 'fullchain.pem'), join(folder, 'privkey.pem')];
  const kind = key === 'ec' ? 'ec -pkeyopt ec_paramgen_curve:P-256' : key;
  const request = `req -x509 -days 1 -nodes -subj /CN=test -newkey ${kind} -addext subjectAltName=${names}`;
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', secret], {
    stdio: 'pipe',
  });
  return { TLS_CERT_FILE: cert, TLS_KEY_FILE: secret };
}
