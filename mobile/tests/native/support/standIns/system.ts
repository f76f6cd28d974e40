import type { AppProcess } from '../appProcess';
import { subscribe } from '../emitter';

/** React Native, with this tablet's own app state, links, back button and share sheet. */
export function createReactNative({ device }: AppProcess) {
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
      share: async (content) => {
        system.shared.push(content);
        return { action: 'sharedAction' };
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

export function createKeepAwake(app: AppProcess) {
  const tags = app.device.system.keepAwakeTags;
  return {
    activateKeepAwakeAsync: async (tag = 'default') => void tags.add(tag),
    deactivateKeepAwake: async (tag = 'default') => void (app.alive && tags.delete(tag)),
  };
}

export function createScreenCapture(app: AppProcess) {
  const protect = (on: boolean) => () =>
    app.later(() => void (app.device.system.screenProtected = on));
  const onIos = (call) =>
    process.env.EXPO_OS === 'ios' ? call : () => Promise.reject(new Error('Only on iOS'));
  return {
    preventScreenCaptureAsync: protect(true),
    allowScreenCaptureAsync: protect(false),
    enableAppSwitcherProtectionAsync: onIos(protect(true)),
    disableAppSwitcherProtectionAsync: onIos(protect(false)),
  };
}

export function createLocalization({ device }: AppProcess) {
  const languageTag = device.options.locale ?? 'en-US';
  const [languageCode, regionCode = null] = languageTag.split('-');
  const locales = [{ languageTag, languageCode, regionCode }];
  return { getLocales: () => locales };
}
