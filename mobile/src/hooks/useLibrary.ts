import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { fetchLimits, rememberedLimits } from '../api/serverLimits';
import type { Library } from '../library/Library';
import { listingChanged } from '../store/librarySlice';
import { useAppInFront } from './useAppInFront';
import { useAppSelector } from './useStore';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary needs a LibraryContext above it.');
  return library;
}

/** Returns a function that asks the device's server for its limits. */
export function useLimitsUpdate(): () => void {
  const dispatch = useDispatch();
  const serverUrl = useAppSelector(({ device }) => device.serverUrl);
  return useCallback(() => {
    const update = async (url: string): Promise<void> => {
      dispatch(listingChanged({ limits: await rememberedLimits(url) }));
      dispatch(listingChanged({ limits: await fetchLimits(url) }));
    };
    // Hosting says so if the server cannot be reached.
    if (serverUrl !== null) update(serverUrl).catch(() => undefined);
  }, [dispatch, serverUrl]);
}

/** Keeps the list current while the calling screen is in view and the app is in front. */
export function useWatchedLibrary(): Library {
  const library = useLibrary();
  const inFront = useAppInFront();
  const updateLimits = useLimitsUpdate();
  useFocusEffect(
    useCallback(() => {
      if (!inFront) return;
      updateLimits();
      return library.watch();
    }, [library, inFront, updateLimits]),
  );
  return library;
}
