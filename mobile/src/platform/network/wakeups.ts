import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export type Wakeup = 'foreground' | 'network';

// By default NetInfo probes a third party's address. Set on import, before Bugsnag can use it.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Tells when it is worth trying the server again at once. */
export function onWakeup(listener: (wakeup: Wakeup) => void): void {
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
