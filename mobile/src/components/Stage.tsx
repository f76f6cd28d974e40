import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '../theme';

const CountOverlays = createContext<(change: (count: number) => number) => void>(() => undefined);

/** Hides the rest of the stage from screen readers while the calling overlay is shown. */
export function useCoverStage(): void {
  const count = use(CountOverlays);
  useEffect(() => {
    count((open) => open + 1);
    return () => count((open) => open - 1);
  }, [count]);
}

interface Props {
  children: ReactNode;
  /**
   * Sheets and dialogs. They are in the tree and not in a Modal, which would hide toasts and of
   * which iOS shows only one at a time.
   */
  overlays?: ReactNode;
}

/** The root of every screen: clear of the system bars and of the keyboard. */
export function Stage({ children, overlays }: Props): ReactElement {
  const [openOverlays, countOverlays] = useState(0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: useColors().ground }]}
    >
      <View style={styles.fill}>
        <SafeAreaView role="main" aria-hidden={openOverlays > 0} style={styles.fill}>
          {children}
        </SafeAreaView>
        <CountOverlays value={countOverlays}>{overlays}</CountOverlays>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
