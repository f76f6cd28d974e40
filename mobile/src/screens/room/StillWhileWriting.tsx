import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { useTextScale } from '../../platform/access/textScale';
import { selectWriting } from './paneSelectors';

/** Keeps its height while someone writes, so that what comes or goes in it does not shift the page. */
export function StillWhileWriting({ children }: { children: ReactNode }): ReactElement {
  const isWriting = useAppSelector(selectWriting);
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const [height, setHeight] = useState(0);
  const [held, setHeld] = useState<{ height: number; width: number; scale: number } | null>(null);
  if (isWriting !== (held !== null)) setHeld(isWriting ? { height, width, scale } : null);
  // A device that is turned, or given larger text, lays everything out anew.
  const holds = held?.width === width && held.scale === scale;
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={holds && [styles.still, { height: held.height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ still: { overflow: 'hidden' } });
