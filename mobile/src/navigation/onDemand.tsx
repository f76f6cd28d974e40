import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

export type OnDemand<Props> = ComponentType<Props> & { preload: () => void };

const SPINNER = <ActivityIndicator size="large" style={StyleSheet.absoluteFill} />;

/**
 * A screen whose code a browser fetches when it is first wanted. Not React's `lazy`, which holds a
 * fallback for 300 ms, and keeps a failed fetch so that Retry could never succeed.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  meanwhile: ReactNode = SPINNER,
): OnDemand<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const fetchScreen = async (): Promise<ComponentType<Props>> => (Loaded ??= await load());

  function Screen(props: Props): ReactNode {
    const [Shown, setShown] = useState(() => Loaded);
    useEffect(() => {
      fetchScreen().then(
        (screen) => startTransition(() => setShown(() => screen)),
        // Thrown while rendering, so that the error boundary offers Retry.
        (error: unknown) =>
          setShown(() => {
            throw error;
          }),
      );
    }, []);
    return Shown ? <Shown {...props} /> : meanwhile;
  }
  return Object.assign(Screen, { preload: () => void fetchScreen().catch(() => undefined) });
}
