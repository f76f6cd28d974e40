import type { ChunksApi } from '../api/chunks';
import type { OpenChannel } from '../api/MeetingChannel';
import type { MeetingsApi } from '../api/meetings';
import type { Keys } from '../api/sealing';
import type { Cipher } from '../device/cipher';
import type { KeyValue } from '../device/keyValue';
import type { Documents } from '../documents/Documents';
import type { MeetingFolders } from '../device/storage/meetingFolder';
import type { Secrets } from '../platform/storage/secrets';
import type { AppStore } from '../store';

/** All that the meeting logic needs of a device, so that a test can run five in one process. */
export interface Ports {
  store: AppStore;
  api: MeetingsApi;
  chunks: ChunksApi;
  openChannel: OpenChannel;
  keys: Keys;
  records: KeyValue;
  secrets: Secrets;
  cipher: Cipher;
  folders: MeetingFolders;
  viewers: Pick<Documents, 'warm' | 'prepare' | 'forget' | 'release'>;
  /** A browser's tabs share the records, so one must not clear away or write over another's. */
  otherTabs: {
    answer(uses: (seatId: string) => boolean): void;
    use(seatId: string): Promise<boolean>;
    /** The text is null for a record that was removed. */
    onStored(listener: (key: string, text: string | null) => void): void;
  };
  /** The wall clock, which the user can set. */
  now(): number;
  newId(): string;
  randomHex(bytes: number): string;
}
