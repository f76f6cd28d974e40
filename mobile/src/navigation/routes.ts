import type { Material } from '@paperless/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Registration } from '../screens/host/registration';

/** Kept apart from the navigator, so that screens can name routes without an import cycle. */
export type Routes = {
  Home: undefined;
  Join: undefined;
  Library: undefined;
  Register: undefined;
  Summary: { meetingId: string };
  Confirm: Registration;
  Preview: Pick<Material, 'name' | 'kind' | 'pageCount' | 'pageSizes'> & { uri: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
