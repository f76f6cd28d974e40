import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native/pure';
import { Dimensions, StyleSheet, View } from 'react-native';
import { TABLET_WINDOW, discardDevices } from '../device';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

for (const [name, value] of Object.entries(globalThis.nodeGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Sockets and timers update the screen whenever they like, as on a device.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
configure({ asyncUtilTimeout: 20_000 });

Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW });

/** There is no layout engine: a view measures what its style says, or else the whole window. */
function reportLayout() {
  if (!this.props.onLayout) return;
  const style = StyleSheet.flatten(this.props.style) ?? {};
  const [width, height] = ['width', 'height'].map((side) =>
    typeof style[side] === 'number' ? style[side] : TABLET_WINDOW[side],
  );
  if (this.layout?.width === width && this.layout?.height === height) return;
  const layout = (this.layout = { x: 0, y: 0, width, height });
  queueMicrotask(() => this.props.onLayout?.({ nativeEvent: { layout }, persist() {} }));
}
Object.assign(View.prototype, {
  componentDidMount: reportLayout,
  componentDidUpdate: reportLayout,
});

// The toast library reads React Native's own SafeAreaView, which warns that it is deprecated.
Object.defineProperty(require('react-native'), 'SafeAreaView', { value: View });

// On a cold cache, compiling the app holds the event loop for so long that the server would drop
// a test's devices as silent.
beforeAll(async () => {
  const tablet = await require('../tablet').launchTablet();
  tablet.require('src/navigation/paperScreens');
  await discardDevices();
}, 300_000);
afterEach(discardDevices);
