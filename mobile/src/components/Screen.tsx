import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTextScale } from '../platform/access/textScale';
import { SPACE, TARGET, useColors, WIDTH } from '../theme';
import { Actions } from './Actions';
import { Button } from './Button';
import { Stage } from './Stage';
import { Text } from './Text';

interface Props {
  /** Without one there is no header. */
  title?: string;
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Notices that run from edge to edge under the header. */
  strips?: ReactNode;
  /** Buttons that stay in view at the bottom. */
  footer?: ReactNode;
  overlays?: ReactNode;
  /** `full` leaves out the column and its margins, and does not scroll. */
  width?: keyof typeof WIDTH | 'full';
  /** False where the content scrolls by itself, as a FlatList does. */
  scrolls?: boolean;
  children: ReactNode;
}

/** With less room than this for the title, the header's buttons take a line of their own. */
const LEAST_TITLE_WIDTH = 110;

/** A header, a centred column and a footer. */
export function Screen(props: Props): ReactElement {
  const {
    title,
    onBack,
    headerActions,
    strips,
    footer,
    overlays,
    width = 'column',
    scrolls = true,
    children,
  } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const scale = useTextScale();
  const bar = { backgroundColor: colors.card, borderColor: colors.border };
  const column = [styles.column, width !== 'full' && { maxWidth: WIDTH[width] * scale }];
  return (
    <Stage overlays={overlays}>
      {title !== undefined && (
        <View style={[styles.header, bar]}>
          {onBack && (
            <Button
              label={t('common.back')}
              icon={ArrowLeft}
              iconOnly
              look="plain"
              onPress={onBack}
            />
          )}
          <Text
            size="heading"
            numberOfLines={1}
            style={[
              styles.title,
              { flexBasis: LEAST_TITLE_WIDTH * scale },
              !onBack && styles.indented,
            ]}
          >
            {title}
          </Text>
          {headerActions ? (
            <View style={styles.headerActions}>
              <Actions>{headerActions}</Actions>
            </View>
          ) : null}
        </View>
      )}
      {strips}
      {width === 'full' ? (
        children
      ) : scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fill, styles.openEnded]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, bar]}>
          <View style={column}>
            <Actions>{footer}</Actions>
          </View>
        </View>
      ) : null}
    </Stage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexGrow: 1, flexShrink: 1 },
  headerActions: { flexShrink: 1, marginStart: 'auto' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TARGET + SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
  },
  indented: { marginStart: SPACE.md },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.xl },
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.xl },
  openEnded: { paddingBottom: 0 },
  footer: { borderTopWidth: 1, paddingVertical: SPACE.md },
});
