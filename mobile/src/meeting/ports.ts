import type { OpenChannel } from '../api/MeetingChannel';
import type { MeetingsApi } from '../api/meetings';
import type { KeyValue } from '../device/keyValue';
import type { Documents } from '../documents/Documents';
import type { MeetingFolders } from '../platform/storage/meetingFolders.types';
import type { Secrets } from '../platform/storage/secrets';
import type { AppStore } from '../store';

/** All that the meeting logic needs of a device, so that a test can run five in one process. */
export interface Ports {
  store: AppStore;
  api: MeetingsApi;
  openChannel: OpenChannel;
  records: KeyValue;
  secrets: Secrets;
  folders: MeetingFolders;
  viewers: Pick<Documents, 'warm' | 'prepare' | 'forget' | 'release'>;
  /** The wall clock, which the user can set. */
  now(): number;
  newId(): string;
  randomHex(bytes: number): string;
  sha256Hex(content: Uint8Array<ArrayBuffer>): Promise<string>;
}
