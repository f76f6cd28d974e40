import {
  clientMessageSchema,
  refusal,
  type ClientMessage,
  type ServerMessage,
  type ServerMessageOf,
} from '@paperless/shared';
import { Sender } from 'ws';
import * as z from 'zod';
import { firstProblemOf } from '../errors';

const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };
const compiledSchema = z.compile(clientMessageSchema);
const identifiedSchema = z.object({ commandId: z.string().min(1).max(64) });

/** A valid message, or the refusal to send back, which names the command if it can be told. */
export function readFrame(frame: Buffer): ClientMessage | ServerMessageOf<'refused'> {
  let json: unknown;
  try {
    json = JSON.parse(frame.toString());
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

/** A whole WebSocket frame, so that sending it to each of a meeting's devices is one write. */
export function encode(message: ServerMessage): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(message)), TEXT_FRAME));
}
