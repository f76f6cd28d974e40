import {
  clientMessageSchema,
  refusal,
  type ClientMessage,
  type ServerMessageOf,
} from '@paperless/shared';
import * as z from 'zod';
import { firstProblemOf } from '../errors';

const compiledSchema = z.compile(clientMessageSchema);
const identifiedSchema = z.object({ commandId: z.string().min(1).max(64) });

/** A valid message, or the refusal to send back, which names the command if it can be told. */
export function readFrame(frame: string): ClientMessage | ServerMessageOf<'refused'> {
  let json: unknown;
  try {
    json = JSON.parse(frame);
  } catch {
    return { type: 'refused', ...refusal('invalid', { message: 'A frame must be JSON text.' }) };
  }
  const parsed = compiledSchema.safeParse(json);
  if (parsed.success) return parsed.data;
  return {
    type: 'refused',
    ...identifiedSchema.safeParse(json).data,
    ...refusal('invalid', { message: firstProblemOf(parsed.error) }),
  };
}
