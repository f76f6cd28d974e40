import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectWriting } from './paneSelectors';

/** Keeps its height while someone writes, so that what comes or goes in it does not shift the page. */
export function StillWhileWriting({ children }: { children: ReactNode }): ReactElement {
  const isWriting = useAppSelector(selectWriting);
  const [height, setHeight] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={isWriting && [styles.still, { height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ still: { overflow: 'hidden' } });
