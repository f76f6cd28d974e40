import { fitted, type Stroke } from '@paperless/shared';
import Film from 'lucide-react-native/icons/film';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfPage } from './PdfPage';
import { ICON, RADIUS, SPACE, useColors } from '../theme';
import { Ink, inkHeight } from './Ink';
import type { ViewerDocument } from './types';
import { usePageShape } from './usePageLayout';

interface Props {
  document: ViewerDocument;
  page: number;
  side?: number;
  strokes?: readonly Stroke[];
}

/** On a tablet each one of a PDF opens the file, so a long list of them belongs in a FlatList. */
export function Thumbnail({ document, page, side = 72, strokes }: Props): ReactElement {
  const { kind, uri } = document;
  const colors = useColors();
  const [shape, onShape] = usePageShape(document, page);
  const box = useMemo(() => ({ width: side, height: side }), [side]);
  const sheet = fitted(shape, box);
  const tile = { width: side + SPACE.sm, height: side + SPACE.sm, backgroundColor: colors.recess };
  return (
    <View testID="thumbnail" aria-hidden style={[styles.tile, tile]}>
      {kind === 'mp4' ? (
        <Film size={ICON.regular} color={colors.muted} />
      ) : (
        <View style={[sheet, { backgroundColor: colors.paper }]}>
          {kind === 'pdf' && uri && (
            <PdfPage uri={uri} page={page} box={box} sheet={sheet} onShape={onShape} />
          )}
          {strokes && <Ink strokes={strokes} height={inkHeight(sheet)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
