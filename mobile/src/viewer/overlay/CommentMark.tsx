import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Comment } from '../../device/pdf/content';
import { ICON, RADIUS, SPACE, TARGET } from '../../theme';
import { PALETTES } from '../../theme/colors';
import type { OverlaidPage } from '../types';
import { placed } from './placed';
import { Spot } from './Spot';

interface Props extends Omit<OverlaidPage, 'page'> {
  comment: Comment;
  onPress: () => void;
}

/** A sticky note's icon is smaller than this share of the page. Anything larger marks words. */
const ICON_SHARE = 0.06;
const { warning, warningWash } = PALETTES.light;

/** Covers what the comment is about. Its icon stays upright and of one size, and off the words. */
export function CommentMark({ comment, sheet, zoom, rotation, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { x, y, w, h } = comment.rect;
  const wide = Math.max(w, TARGET / zoom / sheet.width);
  const high = Math.max(h, TARGET / zoom / sheet.height);
  const area = { x: x + (w - wide) / 2, y: y + (h - high) / 2, w: wide, h: high };
  const reach = Math.max(w, h) < ICON_SHARE ? 0 : 0.5;
  const anchor = { x: 0.5 + (reach * w) / wide, y: 0.5 - (reach * h) / high, w: 0, h: 0 };
  return (
    <Spot
      testID="page-comment"
      aria-label={t('find.comment')}
      onPress={onPress}
      style={placed(area)}
    >
      <View style={[placed(anchor), styles.anchor]}>
        <View
          style={[styles.icon, { transform: [{ rotate: `${-rotation}deg` }, { scale: 1 / zoom }] }]}
        >
          <MessageSquareText size={ICON.small} color={warning} />
        </View>
      </View>
    </Spot>
  );
}

const SIDE = ICON.small + SPACE.sm;

const styles = StyleSheet.create({
  anchor: { alignItems: 'center', justifyContent: 'center' },
  icon: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: warning,
    backgroundColor: warningWash,
  },
});
