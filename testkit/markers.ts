import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

/** The part of the base64 that is the same whatever precedes and follows, at each alignment. */
function base64Forms(bytes: Buffer): string[] {
  return [0, 1, 2].flatMap((skipped) => {
    const whole = bytes.subarray(skipped, bytes.length - ((bytes.length - skipped) % 3));
    return [whole.toString('base64'), whole.toString('base64url')];
  });
}

/** Whether an ASCII marker is there as UTF-8 or UTF-16, or as hex, base64 or a list of those bytes. */
export function holdsMarker(content: Buffer, marker: string): boolean {
  return [Buffer.from(marker), Buffer.from(marker, 'utf16le').subarray(0, -1)].some((bytes) => {
    const hex = bytes.toString('hex');
    const forms = [bytes, hex, hex.toUpperCase(), bytes.join(), ...base64Forms(bytes)];
    return forms.some((form) => content.includes(form));
  });
}

function contentOf(path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    // A running database deletes files at any time.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return Buffer.alloc(0);
    throw error;
  }
}

/** The files below a folder that hold the marker. */
export function filesHolding(folder: string, marker: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => holdsMarker(contentOf(path), marker))
    .map((path) => relative(folder, path));
}
