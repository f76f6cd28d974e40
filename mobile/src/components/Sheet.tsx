import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBack } from '../hooks/useBack';
import { useWindowShape } from '../hooks/useWindowShape';
import { useTextScale } from '../platform/access/textScale';
import { useModalFocus } from '../platform/access/useModalFocus';
import { RADIUS, SPACE, useColors, WIDTH } from '../theme';
import { Actions } from './Actions';
import { Button } from './Button';
import { useCoverStage } from './Stage';
import { ArrivalShield } from './taps';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** A dialog is narrower, and waits for one of its buttons. */
  kind?: 'sheet' | 'dialog';
  /** False where the content scrolls by itself, as a FlatList does. */
  scrolls?: boolean;
  /** It appears without the user's doing, perhaps under a finger. */
  unbidden?: boolean;
  children?: ReactNode;
}

/** A panel over a scrim, shown while mounted. It belongs in the `overlays` of a Screen or Stage. */
export function Sheet({
  title,
  onClose,
  footer,
  kind = 'sheet',
  scrolls = true,
  unbidden,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxWidth = WIDTH[kind] * useTextScale();
  const padding = useWindowShape() === 'tablet' ? SPACE.xl : SPACE.sm;
  const panel = useRef<View>(null);
  useModalFocus(panel, onClose);
  useBack(onClose);
  useCoverStage();
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, styles.layer, { padding }]}>
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onStartShouldSetResponder={() => kind === 'sheet'}
        onResponderRelease={onClose}
      />
      <View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { maxWidth, backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <View style={[styles.header, kind === 'dialog' && styles.dialogHeader]}>
          <Text size="heading" style={styles.title}>
            {title}
          </Text>
          {kind === 'sheet' && (
            <Button label={t('common.close')} icon={X} iconOnly look="plain" onPress={onClose} />
          )}
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.shrinks}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.shrinks, styles.content]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <Actions>{footer}</Actions>
          </View>
        ) : null}
      </View>
      {unbidden && <ArrivalShield />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.xl,
    paddingEnd: SPACE.md,
    paddingTop: SPACE.md,
  },
  dialogHeader: { paddingTop: SPACE.xl, paddingEnd: SPACE.xl },
  title: { flex: 1 },
  shrinks: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
  footer: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
});
