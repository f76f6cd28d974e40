import { dirname, join } from 'node:path';
import type { AppProcess } from '../appProcess';
import { createFileSystemModule, createLegacyFileSystem } from '../files/nativeModule';
import { createBlobUtil, createCrypto } from './crypto';
import { createDocumentPicker } from './documentPicker';
import { createPdf } from './pdf';
import { createAsyncStorage, createSecureStore } from './storage';
import * as system from './system';
import { createVideo } from './video';
import { cMaps, createDomWebView } from './webView';
import { createKeepAwake, createScreenCapture } from './window';

const FILE_SYSTEM_MODULE = join(dirname(require.resolve('expo-file-system')), 'ExpoFileSystem.ts');

const asDefault = (value) => ({ __esModule: true, default: value });
const nothing = async () => {};

/** The whole native edge. Everything that is not listed here is the real code. */
export function installStandIns(app: AppProcess) {
  const { serverUrl, bugsnag, standIns } = app.device.options;
  const netInfo = system.createNetInfo(app);
  const later = (work) => app.later(work);
  const modules = {
    [FILE_SYSTEM_MODULE]: asDefault(createFileSystemModule(app)),
    [require.resolve('../../../../src/device/pdf/webview/cMaps')]: cMaps,
    '@react-native-async-storage/async-storage': asDefault(createAsyncStorage(app)),
    '@react-native-community/netinfo': { ...netInfo, ...asDefault(netInfo) },
    'expo/dom/internal': { WebView: createDomWebView(app) },
    'expo-constants': asDefault({
      expoConfig: { version: '0.0.0', extra: { serverUrl, bugsnag } },
    }),
    'expo-crypto': createCrypto(later),
    'expo-document-picker': createDocumentPicker(app),
    'expo-file-system/legacy': createLegacyFileSystem(app),
    'expo-font': { loadAsync: nothing },
    'expo-keep-awake': createKeepAwake(app),
    'expo-localization': system.createLocalization(app),
    'expo-screen-capture': createScreenCapture(app),
    'expo-secure-store': createSecureStore(app),
    'expo-video': createVideo(app),
    'react-native': system.createReactNative(app),
    'react-native-blob-util': asDefault(createBlobUtil(later)),
    'react-native-pdf': asDefault(createPdf(app)),
    ...standIns,
  };
  for (const [name, module] of Object.entries(modules)) app.standIns.set(name, module);
}
