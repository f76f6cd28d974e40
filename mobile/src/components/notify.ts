import { Toast } from 'react-native-toast-notifications';
import { announce, clearAnnouncements } from '../platform/access/announce';
import { showOffer, type ToastAction, type ToastTone } from './Toasts';

const idsByText = new Map<string, string>();

/**
 * Shows a toast and says it to a screen reader. A text that is still showing comes afresh. Of
 * toasts with an action, only the latest stays.
 */
export function notify(text: string, tone: ToastTone = 'accent', action?: ToastAction): void {
  // The first screen's effects run before the one in which the provider sets up Toast.
  queueMicrotask(() => {
    announce(text);
    if (action) return showOffer({ text, tone, action });
    const earlier = idsByText.get(text);
    if (earlier !== undefined) Toast.hide(earlier);
    idsByText.set(text, Toast.show(text, { type: tone }));
  });
}

export function clearMessages(): void {
  clearAnnouncements();
  idsByText.clear();
  showOffer(null);
  // The library has no Toast until its provider has mounted.
  Toast?.hideAll();
}
