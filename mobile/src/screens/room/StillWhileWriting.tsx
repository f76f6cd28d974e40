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
  const [measured, setMeasured] = useState({ height: 0, width, scale });
  // A device that is turned, or given larger text, lays everything out anew.
  const holds = isWriting && measured.width === width && measured.scale === scale;
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setMeasured({ height: nativeEvent.layout.height, width, scale })
      }
      style={holds && [styles.still, { height: measured.height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ still: { overflow: 'hidden' } });
