import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { ICON, SPACE, useColors, WIDTH } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

const ICONS = { accent: Info, success: CircleCheck, danger: CircleAlert };
export type ToastTone = keyof typeof ICONS;

function ToastCard({ tone, message }: { tone: ToastTone; message: ReactNode }): ReactElement {
  const colors = useColors();
  // Filled, to stand out from the header that it lies on.
  const fill = tone === 'danger' ? colors.danger : colors.text;
  const Icon = ICONS[tone];
  return (
    <Card testID="toast" style={[styles.toast, { backgroundColor: fill, borderColor: fill }]}>
      <Icon size={ICON.regular} color={colors.onFill} />
      <Text color="onFill" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

/** At the top, clear of the keyboard, the page bar and a sheet's buttons. */
export function Toasts({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        <ToastProvider
          placement="top"
          offsetTop={top + SPACE.xs}
          swipeEnabled={false}
          // Of toasts that are hidden together, the library leaves some in the tree, transparent.
          renderToast={({ open, type, message }) =>
            open ? <ToastCard tone={type as ToastTone} message={message as ReactNode} /> : <></>
          }
        >
          {null}
        </ToastProvider>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: WIDTH.sheet,
    // The library clips a shadow at its own edges.
    marginTop: 2,
    marginBottom: SPACE.sm,
    marginHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.15)',
  },
  message: { flexShrink: 1 },
});
