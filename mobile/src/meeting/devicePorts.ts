import { bytesToHex } from '@noble/hashes/utils.js';
import { meetingsApi } from '../api/meetings';
import { openSocketChannel } from '../api/socketChannel';
import { newId } from '../device/ids';
import { keyValue } from '../device/keyValue';
import { meetingFolders } from '../platform/storage/meetingFolders';
import { randomBytes } from '../device/random';
import { secrets } from '../platform/storage/secrets';
import { sha256Hex } from '../platform/crypto/sha256';
import type { Ports } from './ports';

export const devicePorts: Omit<Ports, 'store' | 'viewers'> = {
  api: meetingsApi,
  openChannel: openSocketChannel,
  records: keyValue,
  secrets,
  folders: meetingFolders,
  now: () => Date.now(),
  newId,
  randomHex: (bytes) => bytesToHex(randomBytes(bytes)),
  sha256Hex,
};
