import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastProvider } from 'react-native-toast-notifications';
import { ICON, SPACE, toneColors, useColors, WIDTH } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

const ICONS = { accent: Info, success: CircleCheck, danger: CircleAlert };
export type ToastTone = keyof typeof ICONS;

/** Above the footers and the room's page bar. */
const BOTTOM_OFFSET = 80;

function ToastCard({ tone, message }: { tone: ToastTone; message: ReactNode }): ReactElement {
  const { ink } = toneColors(useColors(), tone);
  const Icon = ICONS[tone];
  return (
    <Card testID="toast" style={styles.toast}>
      <Icon size={ICON.regular} color={ink} />
      <Text style={styles.message}>{message}</Text>
    </Card>
  );
}

export function Toasts({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <View style={[StyleSheet.absoluteFill, styles.layer]}>
        {' '}
        <ToastProvider
          offsetBottom={BOTTOM_OFFSET}
          swipeEnabled={false}
          renderToast={({ type, message }) => (
            <ToastCard tone={type as ToastTone} message={message as ReactNode} />
          )}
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
    marginTop: SPACE.sm,
    paddingVertical: SPACE.md,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.15)',
  },
  message: { flexShrink: 1 },
});
