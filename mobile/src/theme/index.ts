import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './colors';

export * from './colors';
export * from './tokens';

export function useColors(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
