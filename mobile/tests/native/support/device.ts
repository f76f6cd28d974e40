import { EventEmitter } from 'node:events';
import type { AppProcess } from './appProcess';
import { Disk } from './files/disk';

export const TABLET_WINDOW = { width: 1280, height: 800, scale: 2, fontScale: 1 };

export interface DeviceOptions {
  /** The build's default server. */
  serverUrl?: string;
  bugsnag?: { apiKey: string; [setting: string]: unknown };
  locale?: string;
  /** False for a tablet that lacks the picture's codec. */
  decodesVideo?: boolean;
  /** Web views load, so that the text of PDFs is read. That takes a second for each. */
  webViews?: boolean;
  /** Further modules to replace, by the name that the app imports. */
  standIns?: Record<string, unknown>;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array | string;
}

export const newWindow = () => ({ staysOn: false, isCovered: false });

const devices = new Set<Device>();

/** What a tablet keeps while its app is not running. */
export class Device {
  readonly disk = new Disk(() => this.kill());
  readonly asyncStorage = new Map<string, string>();
  readonly secureStore = new Map<string, string>();
  /** 'appState', 'network', 'url' and 'back', from the system to the app. */
  readonly events = new EventEmitter().setMaxListeners(0);
  /** What the app has asked of the system. */
  readonly system = {
    announcements: [] as string[],
    shared: [] as unknown[],
    /** What the user does in the share sheet. */
    shareAnswer: 'shared' as 'shared' | 'cancelled' | Error,
  };
  /** The app's window. Android has none between two activities. */
  window: ReturnType<typeof newWindow> | null = newWindow();
  /** How long a video takes to fill its buffer after a seek. */
  videoSeekMs = 0;
  /** The coming answers of the file picker. Without one the user cancels. */
  readonly pickerAnswers: (PickedFile[] | Error)[] = [];
  appState = 'active';
  online = true;
  initialUrl: string | null = null;
  /** How far the tablet's wall clock is off. */
  clockOffsetMs = 0;
  process?: AppProcess;

  constructor(readonly options: DeviceOptions) {
    devices.add(this);
  }

  /** Stops the app with no warning: no timer fires, no connection lives, nothing more is saved. */
  kill() {
    this.process?.kill();
    this.process = undefined;
    this.events.removeAllListeners();
    this.window = newWindow();
  }
}

export async function discardDevices() {
  for (const device of devices) device.kill();
  await new Promise(setImmediate);
  for (const device of devices) device.disk.discard();
  devices.clear();
}
