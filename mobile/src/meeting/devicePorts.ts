import { bytesToHex } from '@noble/hashes/utils.js';
import { meetingsApi } from '../api/meetings';
import { openSocketChannel } from '../api/socketChannel';
import { newId } from '../platform/ids';
import { keyValue } from '../platform/keyValue';
import { meetingFolders } from '../platform/meetingFolders';
import { preparePdf, releasePdfs, warmPdfEngine } from '../platform/pdfEngine';
import { randomBytes } from '../platform/random';
import { secrets } from '../platform/secrets';
import { sha256Hex } from '../platform/sha256';
import type { Ports } from './ports';

export const devicePorts: Omit<Ports, 'store'> = {
  api: meetingsApi,
  openChannel: openSocketChannel,
  records: keyValue,
  secrets,
  folders: meetingFolders,
  viewers: { warm: warmPdfEngine, prepare: preparePdf, release: releasePdfs },
  now: () => Date.now(),
  newId,
  randomHex: (bytes) => bytesToHex(randomBytes(bytes)),
  sha256Hex,
};
