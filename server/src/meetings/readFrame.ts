import {
  clientMessageSchema,
  refusal,
  type ClientMessage,
  type ServerMessageOf,
} from '@paperless/shared';
import { isConfidential, openClientFrame } from '@paperless/shared/sealing';
import * as z from 'zod';
import { firstProblemOf } from '../errors';

const compiledSchema = z.compile(clientMessageSchema);
const identifiedSchema = z.object({ commandId: z.string().min(1).max(64) });

type Refused = ServerMessageOf<'refused'>;

/** It names the command, if that can be told. */
function invalid(json: unknown, message: string): Refused {
  return {
    type: 'refused',
    ...identifiedSchema.safeParse(json).data,
    ...refusal('invalid', { message }),
  };
}

/** A valid message, or the refusal to send back. With a `channelKey`, ballots must come sealed. */
export function readFrame(
  frame: string,
  channelKey: Uint8Array | null,
): Exclude<ClientMessage, { type: 'sealed' }> | Refused {
  let json: unknown;
  try {
    json = JSON.parse(frame);
  } catch {
    return invalid(json, 'A frame must be JSON text.');
  }
  const { data: message, error } = compiledSchema.safeParse(json);
  if (error) return invalid(json, firstProblemOf(error));
  if (message.type !== 'sealed') {
    return channelKey && isConfidential(message)
      ? invalid(json, 'A ballot must be sealed.')
      : message;
  }
  const opened = channelKey && openClientFrame(channelKey, message.box);
  return opened && opened.type !== 'sealed' ? opened : invalid(json, 'The frame does not open.');
}
