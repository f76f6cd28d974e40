export const PASSWORD_ROUNDS = 10_000;
/** Bounds what a host can make the server compute on each try. */
const MAX_ROUNDS = 100_000;
const FORMAT = /^pbkdf2-sha256\$([1-9]\d{0,5})\$((?:[0-9a-f]{2}){1,64})\$([0-9a-f]{64})$/i;

export interface PasswordHash {
  rounds: number;
  saltHex: string;
  keyHex: string;
}

export function formatPasswordHash({ rounds, saltHex, keyHex }: PasswordHash): string {
  return `pbkdf2-sha256$${rounds}$${saltHex}$${keyHex}`;
}

export function parsePasswordHash(text: string): PasswordHash | null {
  const [, rounds, saltHex, keyHex] = FORMAT.exec(text) ?? [];
  if (!saltHex || !keyHex || Number(rounds) > MAX_ROUNDS) return null;
  return { rounds: Number(rounds), saltHex, keyHex };
}

/** The form that the host hashes: full-width letters as plain ones, and no spaces around it. */
export function tidyPassword(typed: string): string {
  return typed.normalize('NFKC').trim();
}

/** What the server tries. A script hashes its password as it stands, so that form counts too. */
export function passwordForms(typed: string): string[] {
  const asTyped = typed.normalize('NFC');
  return [...new Set([tidyPassword(typed), asTyped.trim(), asTyped])];
}
