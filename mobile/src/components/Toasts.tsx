import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { ICON, SPACE, TARGET, useColors, WIDTH } from '../theme';
import { Card } from './Card';
import { DoubleTapShield } from './taps';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { accent: Info, success: CircleCheck, danger: CircleAlert };
export type ToastTone = keyof typeof ICONS;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Message {
  text: string;
  tone: ToastTone;
  action?: ToastAction;
}

const OFFER_MS = 8_000;
/** The height of a screen's footer. */
const ABOVE_FOOTER = TARGET + SPACE.xxl;

let setShownOffer: ((offer: Message | null) => void) | undefined;

export function showOffer(offer: Message | null): void {
  setShownOffer?.(offer);
}

function ToastCard({ text, tone, action }: Message): ReactElement {
  const colors = useColors();
  // Filled, to stand out from the header that it lies on.
  const fill = tone === 'danger' ? colors.danger : colors.text;
  const Icon = ICONS[tone];
  return (
    <Card testID="toast" style={[styles.toast, { backgroundColor: fill, borderColor: fill }]}>
      <Icon size={ICON.regular} color={colors.onFill} />
      <Text color="onFill" style={styles.message}>
        {text}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            showOffer(null);
            action.onPress();
          }}
        >
          <Text color="onFill" weight="semibold" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

/** Apart from the library's toasts, whose frame would take every touch across the screen. */
function Offer(): ReactElement | null {
  const [offer, setOffer] = useState<Message | null>(null);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    setShownOffer = setOffer;
    if (!offer) return;
    const timer = setTimeout(() => setOffer(null), OFFER_MS);
    return () => clearTimeout(timer);
  }, [offer]);
  if (!offer) return null;
  return (
    <View style={[styles.offer, { bottom: bottom + ABOVE_FOOTER }]}>
      <ToastCard {...offer} />
    </View>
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
            open ? <ToastCard tone={type as ToastTone} text={message as string} /> : <></>
          }
        >
          {null}
        </ToastProvider>
      </View>
      <Offer />
      <DoubleTapShield />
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
  offer: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.sm, marginVertical: -SPACE.md },
  actionLabel: { textDecorationLine: 'underline' },
});
