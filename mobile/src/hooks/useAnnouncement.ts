import { useEffect } from 'react';
import { announce } from '../platform/access/announce';

/** Has a screen reader say the text whenever it changes. A live region would be mute on an iPad. */
export function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
