import { createHash, pbkdf2, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { parsePasswordHash, passwordForms } from '@paperless/shared';

export function sha256Of(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(sha256Of(given)), Buffer.from(sha256Of(expected)));
}

export async function matchesPassword(password: string, passwordHash: string): Promise<boolean> {
  const stored = parsePasswordHash(passwordHash);
  if (!stored) return false;
  const salt = Buffer.from(stored.saltHex, 'hex');
  const keys = await Promise.all(
    passwordForms(password).map((form) =>
      promisify(pbkdf2)(form, salt, stored.rounds, 32, 'sha256'),
    ),
  );
  return keys.some((key) => timingSafeEqual(key, Buffer.from(stored.keyHex, 'hex')));
}
