import { bytesToHex } from '@noble/hashes/utils.js';
import { chunksApi } from '../api/chunks';
import { meetingsApi } from '../api/meetings';
import { openSocketChannel } from '../api/socketChannel';
import { newId } from '../device/ids';
import { keyValue } from '../device/keyValue';
import { meetingFolders } from '../platform/storage/meetingFolders';
import { randomBytes } from '../device/random';
import { secrets } from '../platform/storage/secrets';
import { cipher } from '../platform/crypto/cipher';
import { answerOtherTabs, isUsedByOtherTab } from '../platform/system/otherTabs';
import type { Ports } from './ports';

export const devicePorts: Omit<Ports, 'store' | 'viewers'> = {
  api: meetingsApi,
  chunks: chunksApi,
  openChannel: openSocketChannel,
  records: keyValue,
  secrets,
  cipher,
  folders: meetingFolders,
  otherTabs: { answer: answerOtherTabs, use: isUsedByOtherTab },
  now: () => Date.now(),
  newId,
  randomHex: (bytes) => bytesToHex(randomBytes(bytes)),
};
