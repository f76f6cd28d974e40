import type { AppProcess } from '../appProcess';
import { subscribe } from '../emitter';
import { isAndroid } from '../files/disk';

/** React Native, with this tablet's own app state, links, back button and share sheet. */
export function createReactNative(app: AppProcess) {
  const { device } = app;
  const reactNative = require('react-native');
  const { events, system } = device;
  const own = {
    AppState: {
      get currentState() {
        return device.appState;
      },
      addEventListener: (type, listener) =>
        subscribe(events, type === 'change' ? 'appState' : type, listener),
    },
    Linking: {
      getInitialURL: async () => device.initialUrl,
      addEventListener: (_type, listener) => subscribe(events, 'url', listener),
    },
    BackHandler: { addEventListener: (_type, listener) => subscribe(events, 'back', listener) },
    Share: {
      share(content) {
        if (typeof (content.message ?? content.url) !== 'string') {
          throw new Error('At least one of URL or message is required');
        }
        return app.later(() => {
          if (system.shareAnswer instanceof Error) throw system.shareAnswer;
          // Android passes on no `url`, and never tells of a cancelled sheet.
          const isShared = system.shareAnswer === 'shared';
          if (isShared) system.shared.push(isAndroid ? { ...content, url: undefined } : content);
          return { action: isShared || isAndroid ? 'sharedAction' : 'dismissedAction' };
        });
      },
    },
    AccessibilityInfo: {
      ...reactNative.AccessibilityInfo,
      announceForAccessibilityWithOptions: (text) => void system.announcements.push(text),
    },
  };
  return new Proxy({}, { get: (_target, name) => own[name] ?? reactNative[name] });
}

export function createNetInfo({ device }: AppProcess) {
  const state = () => ({
    type: device.online ? 'wifi' : 'none',
    isConnected: device.online,
    isInternetReachable: null,
  });
  return {
    configure() {},
    fetch: async () => state(),
    addEventListener(listener) {
      listener(state());
      return subscribe(device.events, 'network', () => listener(state())).remove;
    },
  };
}

export function createLocalization({ device }: AppProcess) {
  const languageTag = device.options.locale ?? 'en-US';
  const [languageCode, regionCode = null] = languageTag.split('-');
  const locales = [{ languageTag, languageCode, regionCode }];
  return { getLocales: () => locales };
}
