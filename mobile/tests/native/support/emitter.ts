import { EventEmitter } from 'node:events';

/** React Native and Expo listeners are removed through the subscription that adding one returns. */
export function subscribe(events: EventEmitter, name: string, listener) {
  events.on(name, listener);
  return { remove: () => void events.off(name, listener) };
}

export class SharedObject {
  private readonly events = new EventEmitter().setMaxListeners(0);

  addListener(name: string, listener) {
    return subscribe(this.events, name, listener);
  }

  removeListener(name: string, listener) {
    this.events.off(name, listener);
  }

  emit(name: string, payload?: unknown) {
    this.events.emit(name, payload);
  }

  release() {
    this.events.removeAllListeners();
  }
}
