import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Kept apart from the navigator, so that screens can name routes without an import cycle. */
export type Routes = {
  Home: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
