import { fitted, type Stroke } from '@paperless/shared';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfPage } from './PdfPage';
import { ICON, RADIUS, useColors } from '../theme';
import { Ink, inkHeight } from './Ink';
import type { ViewerDocument } from './types';
import { usePageShape } from './usePageLayout';

const BOX = { width: 72, height: 72 };

interface Props {
  document: ViewerDocument;
  page: number;
  strokes?: readonly Stroke[];
}

/** On a tablet each one of a PDF opens the file, so a long list of them belongs in a FlatList. */
export function Thumbnail({ document, page, strokes }: Props): ReactElement {
  const { kind, uri } = document;
  const colors = useColors();
  const [shape, onShape] = usePageShape(document, page);
  const sheet = fitted(shape, BOX);
  return (
    <View testID="thumbnail" aria-hidden style={[styles.tile, { backgroundColor: colors.recess }]}>
      {kind === 'mp4' ? (
        <Film size={ICON.regular} color={colors.muted} />
      ) : (
        <View style={[sheet, { backgroundColor: colors.paper }]}>
          {kind === 'pdf' && uri && (
            <PdfPage uri={uri} page={page} box={BOX} sheet={sheet} onShape={onShape} />
          )}
          {strokes && <Ink strokes={strokes} height={inkHeight(sheet)} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: BOX.width + 8,
    height: BOX.height + 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
