// What the server must read and the network must not.
import { bytesToUtf8, utf8ToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { credentialsSchema, type Credentials } from '../http';
import {
  clientMessageSchema,
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '../protocol';
import { openBox, paddedJson, parsedJson, sealBox } from './box';
import type { KeyPair, Wrapping } from './wrapping';

const CREDENTIALS_BLOCK = 1_024;
const FRAME_BLOCK = 256;

/** The seat for which credentials were sealed. They are good for no other. */
export interface Bearer {
  meetingId: string;
  deviceId: string;
  keyHash: string;
  publicKey?: string;
}

export function keyHashOf(seatKey: string): string {
  return bytesToHex(sha256(utf8ToBytes(seatKey.toLowerCase())));
}

function contextOf({ meetingId, deviceId, keyHash, publicKey }: Bearer): string {
  return ['credentials', meetingId, deviceId, keyHash, publicKey].join(' ');
}

export function sealCredentials(
  wrapping: Wrapping,
  serverKey: string,
  bearer: Bearer,
  credentials: Credentials,
): Promise<string> {
  return wrapping.wrap(serverKey, contextOf(bearer), paddedJson(credentials, CREDENTIALS_BLOCK));
}

export async function openCredentials(
  wrapping: Wrapping,
  serverPair: KeyPair,
  bearer: Bearer,
  sealed: string,
): Promise<Credentials | null> {
  const plain = await wrapping.unwrap(serverPair, contextOf(bearer), sealed);
  return credentialsSchema.safeParse(parsedJson(plain && bytesToUtf8(plain))).data ?? null;
}

/** Each socket of a seat with a key pair gets a key of its own, wrapped in this context. */
export function channelKeyContext(meetingId: string): string {
  return `channel key ${meetingId}`;
}

/** Whether a frame can show a ballot. So can a live tally, by the moment at which it changes. */
export function isConfidential({ type }: ClientMessage | ServerMessage): boolean {
  return type === 'ballot' || type === 'tally' || type === 'snapshot' || type === 'key';
}

export function sealFrame(
  channelKey: Uint8Array,
  to: 'server' | 'device',
  frame: ClientMessage | ServerMessage,
): { type: 'sealed'; box: string } {
  return { type: 'sealed', box: sealBox(channelKey, to, paddedJson(frame, FRAME_BLOCK)) };
}

export function openClientFrame(channelKey: Uint8Array, box: string): ClientMessage | undefined {
  return clientMessageSchema.safeParse(parsedJson(openBox(channelKey, 'server', box))).data;
}

export function openServerFrame(channelKey: Uint8Array, box: string): ServerMessage | undefined {
  return serverMessageSchema.safeParse(parsedJson(openBox(channelKey, 'device', box))).data;
}
