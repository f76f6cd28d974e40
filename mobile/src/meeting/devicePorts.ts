import { bytesToHex } from '@noble/hashes/utils.js';
import { chunksApi } from '../api/chunks';
import { meetingsApi } from '../api/meetings';
import { withSealing } from '../api/sealing';
import { loadWrapping } from '../api/sealing/wrapping';
import { openSocketChannel } from '../api/socketChannel';
import { newId } from '../device/ids';
import { keyValue } from '../device/keyValue';
import { i18n } from '../i18n';
import { meetingFolders } from '../platform/storage/meetingFolders';
import { randomBytes } from '../device/random';
import { keychain, secrets } from '../platform/storage/secrets';
import { cipher } from '../platform/crypto/cipher';
import {
  answerOtherTabs,
  isUsedByOtherTab,
  onStoredByOtherTab,
} from '../platform/system/otherTabs';
import type { Ports } from './ports';

export const devicePorts: Omit<Ports, 'store' | 'viewers'> = {
  ...withSealing(
    { api: meetingsApi, openChannel: openSocketChannel },
    { secrets, keychain, loadWrapping, damagedText: () => i18n.t('common.seal.damaged') },
  ),
  chunks: chunksApi,
  records: keyValue,
  secrets,
  cipher,
  folders: meetingFolders,
  otherTabs: { answer: answerOtherTabs, use: isUsedByOtherTab, onStored: onStoredByOtherTab },
  now: () => Date.now(),
  newId,
  randomHex: (bytes) => bytesToHex(randomBytes(bytes)),
};
