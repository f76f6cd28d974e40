import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';
import type { Library } from '../library/Library';
import { useAppInFront } from './useAppInFront';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary needs a LibraryContext above it.');
  return library;
}

/** Keeps the list current while the calling screen is in view and the app is in front. */
export function useWatchedLibrary(): Library {
  const library = useLibrary();
  const inFront = useAppInFront();
  useFocusEffect(useCallback(() => (inFront ? library.watch() : undefined), [library, inFront]));
  return library;
}
