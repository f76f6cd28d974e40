import { memo, useDeferredValue, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PdfDocument } from '../../documents/PdfDocument';
import { rectsOf } from '../../documents/textPlaces';
import { useReading } from '../../hooks/useDocuments';
import type { Target } from '../../device/pdf/content';
import type { OverlaidPage } from '../types';
import { CommentMark } from './CommentMark';
import { PageLinks } from './PageLinks';
import { placed } from './placed';
import { SpokenText } from './SpokenText';

interface Props extends OverlaidPage {
  pdf: PdfDocument;
  /** What is being searched for, and which of this page's hits was picked. */
  pattern: RegExp | null;
  pickedHit: number | undefined;
  onLink: (target: Target) => void;
  onComment: (index: number) => void;
}

/** Beyond this, marks would cover the page and slow it down. */
const MOST_MARKED_HITS = 200;

const HitMarks = memo(function HitMarks(
  props: Pick<Props, 'pdf' | 'page' | 'pattern' | 'pickedHit'>,
): ReactElement[] {
  const { pdf, page, pattern, pickedHit } = props;
  const content = pdf.contentOf(page);
  const spans = useMemo(() => (pattern ? pdf.findHits(page, pattern) : []), [pdf, page, pattern]);
  return spans.flatMap((span, index) => {
    const isPicked = index === pickedHit;
    if (!content || (index >= MOST_MARKED_HITS && !isPicked)) return [];
    return rectsOf(content, span).map((rect, part) => (
      <View
        key={`${index} ${part}`}
        testID={isPicked ? 'picked-hit' : 'search-hit'}
        style={[placed(rect), styles.hit, isPicked && styles.picked]}
      />
    ));
  });
});

/** What a page holds beside its picture: text, search hits, comments and links. */
export function PageOverlay(props: Props): ReactElement | null {
  const { pdf, page, pattern, pickedHit, onLink, onComment, ...shown } = props;
  useEffect(() => void pdf.read(page), [pdf, page]);
  const content = useReading(pdf, () => pdf.contentOf(page));
  // A page turn does not wait for any of this.
  const settled = useDeferredValue(content);
  if (!content || content !== settled) return null;
  return (
    <>
      <SpokenText content={content} />
      <HitMarks pdf={pdf} page={page} pattern={pattern} pickedHit={pickedHit} />
      {content.comments.map((comment, index) => (
        <CommentMark key={index} {...shown} comment={comment} onPress={() => onComment(index)} />
      ))}
      <PageLinks content={content} onLink={onLink} />
    </>
  );
}

// The paper is white in either scheme.
const styles = StyleSheet.create({
  hit: { pointerEvents: 'none', backgroundColor: 'rgba(250, 204, 21, 0.4)' },
  picked: { outlineColor: '#c2410c', outlineStyle: 'solid', outlineWidth: 1.5 },
});
