import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';
import { AppState } from 'react-native';
import type { Library } from '../library/Library';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary needs a LibraryContext above it.');
  return library;
}

/** Keeps the list current while the calling screen is in view and the app is in front. */
export function useWatchedLibrary(): Library {
  const library = useLibrary();
  useFocusEffect(
    useCallback(() => {
      let stop = library.watch();
      const changes = AppState.addEventListener('change', (state) => {
        stop();
        if (state !== 'background') stop = library.watch();
      });
      return () => {
        changes.remove();
        stop();
      };
    }, [library]),
  );
  return library;
}
