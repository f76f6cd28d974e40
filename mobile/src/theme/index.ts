import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { PALETTES, type Palette } from './colors';

export * from './colors';
export * from './tokens';

// Kept here, because the web's useColorScheme reads the media query on every render, and Chromium
// sends no change event for a value that has already been read.
let scheme = Appearance.getColorScheme();
const watchers = new Set<() => void>();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  for (const tell of watchers) tell();
});

function watchScheme(onChange: () => void): () => void {
  watchers.add(onChange);
  return () => void watchers.delete(onChange);
}

export function useColors(): Palette {
  return useSyncExternalStore(watchScheme, () => PALETTES[scheme === 'dark' ? 'dark' : 'light']);
}
