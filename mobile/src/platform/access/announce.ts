import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that happened without the user's doing. */
export function announce(text: string): void {
  // Queued, or on an iPad each message would cut off the one before.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Says text that has the role `alert`, which a tablet's screen reader passes over. */
export const announceAlert: (text: string) => void = announce;

/** A tablet keeps nothing of what it has said. */
export function clearAnnouncements(): void {}
