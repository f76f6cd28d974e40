import { Toast } from 'react-native-toast-notifications';
import { announce, clearAnnouncements } from '../platform/access/announce';
import type { ToastTone } from './Toasts';

/** Shows a toast and says it to a screen reader. The same text is never shown twice at once. */
export function notify(text: string, tone: ToastTone = 'accent'): void {
  // The first screen's effects run before the one in which the provider sets up Toast.
  queueMicrotask(() => {
    if (Toast.isOpen(text)) return;
    Toast.show(text, { id: text, type: tone });
    announce(text);
  });
}

export function clearMessages(): void {
  clearAnnouncements();
  // The library has no Toast until its provider has mounted.
  Toast?.hideAll();
}
