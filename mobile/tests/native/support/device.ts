import { EventEmitter } from 'node:events';
import type { AppProcess } from './appProcess';
import { Disk } from './files/disk';

export const TABLET_WINDOW = { width: 1280, height: 800, scale: 2, fontScale: 1 };

export interface DeviceOptions {
  /** The build's default server. */
  serverUrl?: string;
  bugsnag?: { apiKey: string; [setting: string]: unknown };
  locale?: string;
  /** Web views load, so that the text of PDFs is read. That takes a second for each. */
  webViews?: boolean;
  /** Further modules to replace, by the name that the app imports. */
  standIns?: Record<string, unknown>;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array | string;
}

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
    keepAwakeTags: new Set<string>(),
    screenProtected: false,
    announcements: [] as string[],
    shared: [] as unknown[],
  };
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
    this.system.keepAwakeTags.clear();
    this.system.screenProtected = false;
  }
}

export async function discardDevices() {
  for (const device of devices) device.kill();
  await new Promise(setImmediate);
  for (const device of devices) device.disk.discard();
  devices.clear();
}
