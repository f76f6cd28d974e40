// The screens that show papers. A browser fetches them, with the gesture, animation and video
// libraries, as one file after Home: whatever two such files share, Metro moves to the first load.
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { RoomOrProjector } from '../screens/projector/RoomOrProjector';

function withGestures<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  return (props) => (
    <GestureHandlerRootView>
      <Screen {...props} />
    </GestureHandlerRootView>
  );
}

export const Library = withGestures(LibraryScreen);
export const Preview = withGestures(PreviewScreen);
export const Room = withGestures(RoomOrProjector);
