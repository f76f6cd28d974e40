import { createClock } from './clock';
import type { Device } from './device';
import { loadsPerLaunch } from './jest/launchScope';
import { createNetwork } from './network';

const compiled = new Map();

/** Takes a module's code from Jest without running it (see jest/transformer.js). */
function compile(path: string) {
  if (!compiled.has(path)) {
    globalThis.takeModule = (run, ownRequire) => compiled.set(path, { run, ownRequire });
    try {
      jest.isolateModules(() => require(path));
    } finally {
      delete globalThis.takeModule;
    }
  }
  return compiled.get(path);
}

/** One run of the app, with its own modules, timers and connections. React itself is shared. */
export class AppProcess {
  alive = true;
  /** Settles when a suspended process runs again. */
  asleep?: Promise<void>;
  readonly clock;
  readonly network;
  readonly globals;
  /** Modules that this process gets in place of the real ones, by name or by path. */
  readonly standIns = new Map<string, unknown>();
  private readonly modules = new Map();
  private readonly cleanUps: (() => void)[] = [];

  constructor(readonly device: Device) {
    this.clock = createClock(device);
    this.network = createNetwork(this);
    const { URL, URLSearchParams } = require('expo/src/winter/url');
    const { TextDecoder } = require('expo/src/winter/TextDecoder');
    const text = { URL, URLSearchParams, TextDecoder };
    this.globals = { ...this.clock.globals, ...this.network.globals, ...text, ErrorUtils };

    // React Native's AbortSignal is an old polyfill, with no `reason` and no throwIfAborted().
    const { AbortController, AbortSignal } = this.load(
      require.resolve('abort-controller/dist/abort-controller'),
    );
    Object.assign(this.globals, { AbortController, AbortSignal });
    this.load(require.resolve('expo/src/winter/AbortSignal')).installAbortSignalPatch(AbortSignal);
  }

  load(path: string) {
    if (this.standIns.has(path)) return this.standIns.get(path);
    if (!loadsPerLaunch(path)) return require(path);
    if (!this.modules.has(path)) {
      const { run, ownRequire } = compile(path);
      const module = { exports: {} };
      const scopedRequire = (name: string) => {
        if (this.standIns.has(name)) return this.standIns.get(name);
        const resolved = ownRequire.resolve(name);
        return loadsPerLaunch(resolved) ? this.load(resolved) : ownRequire(name);
      };
      this.modules.set(path, module);
      run(module, module.exports, scopedRequire, this.globals);
    }
    return this.modules.get(path).exports;
  }

  /** Runs a native call a moment later. A killed process never hears the answer. */
  later<T>(work: () => T | Promise<T>): Promise<T> {
    return new Promise((resolve, reject) =>
      setImmediate(async () => {
        try {
          if (this.asleep) await this.asleep;
          const result = this.alive ? await work() : undefined;
          if (this.asleep) await this.asleep;
          if (this.alive) resolve(result);
        } catch (error) {
          if (this.asleep) await this.asleep;
          if (this.alive) reject(error);
        }
      }),
    );
  }

  /** No timer fires and no native call answers until the result is called. Connections die unseen. */
  suspend() {
    let resume: () => void;
    this.asleep = new Promise((resolve) => (resume = resolve));
    this.clock.pause();
    this.network.disconnect();
    return () => {
      this.asleep = undefined;
      this.clock.resume();
      resume();
    };
  }

  onKill(cleanUp: () => void) {
    this.cleanUps.push(cleanUp);
  }

  kill() {
    this.alive = false;
    this.clock.stop();
    this.network.disconnect();
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
  }
}
