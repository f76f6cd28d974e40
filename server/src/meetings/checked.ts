// Stored JSON behind a checksum, since a changed byte can leave JSON that parses.
import { sha256Of } from '../secrets';

const SUM_LENGTH = 8;

/** What is stored of a meeting is not what was written. */
export class Damaged extends Error {}

const sumOf = (json: string): string => sha256Of(json).slice(0, SUM_LENGTH);

export function writeChecked(value: unknown): string {
  const json = JSON.stringify(value);
  return sumOf(json) + json;
}

function isIntact(body: string): boolean {
  return body.startsWith(sumOf(body.slice(SUM_LENGTH)));
}

export function readChecked<Value>(body: string): Value {
  if (!isIntact(body)) throw new Damaged();
  return JSON.parse(body.slice(SUM_LENGTH)) as Value;
}

/** For rows that are made again anyway, so that a damaged one can be passed over. */
export function readIntact<Value>(bodies: string[]): Value[] {
  return bodies.filter(isIntact).map(readChecked<Value>);
}
