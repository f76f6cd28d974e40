import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that happened without the user's doing. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** A tablet keeps nothing of what it has said. */
export function clearAnnouncements(): void {}
