import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export type Wakeup = 'foreground' | 'network';

/** Tells when it is worth trying the server again at once. */
export function onWakeup(listener: (wakeup: Wakeup) => void): void {
  // By default NetInfo probes a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });
  let lastNetwork: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (lastNetwork !== undefined && network !== lastNetwork) listener('network');
    lastNetwork = network;
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') listener('foreground');
  });
}
