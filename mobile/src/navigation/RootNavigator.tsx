import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  lazy,
  Suspense,
  useDeferredValue,
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useAppSelector } from '../hooks/useStore';
import { ExitScreen } from '../screens/ending/ExitScreen';
import { SummaryScreen } from '../screens/ending/SummaryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ConfirmScreen } from '../screens/host/ConfirmScreen';
import { DownloadingScreen } from '../screens/join/DownloadingScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { ReplacedScreen } from '../screens/join/ReplacedScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { RoomScreen } from '../screens/room/RoomScreen';
import { selectPhase } from '../store/selectors';
import { useColors } from '../theme';
import type { Routes, ScreenProps } from './routes';
import { useDeclineInvitations } from './useDeclineInvitations';

const Stack = createNativeStackNavigator<Routes>();

// The form's libraries are for organisers alone, so a guest's browser never fetches them.
async function loadRegister(): Promise<{ default: ComponentType<ScreenProps<'Register'>> }> {
  return { default: (await import('../screens/host/RegisterScreen')).RegisterScreen };
}
const RegisterScreen = lazy(loadRegister);
const PRELOAD_REGISTER = { focus: (): void => void loadRegister().catch(() => undefined) };

function Outside(): ReactElement {
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const invited = useAppSelector(({ invitation }) => invitation !== null);
  useEffect(() => {
    if (ready && invited) navigation.navigate('Join');
  }, [ready, invited, navigation]);
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Suspense>{children}</Suspense>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} listeners={PRELOAD_REGISTER} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen name="Confirm" component={ConfirmScreen} />
        <Stack.Screen
          name="Preview"
          component={PreviewScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** A meeting's screens stand outside the stack, so Back can neither leave nor reach the room. */
export function RootNavigator(): ReactElement {
  useDeclineInvitations();
  const phase = useAppSelector(selectPhase);
  // The room is built in slices, between which the first page's painting can go on.
  const isRoomBuilt = useDeferredValue(phase === 'room');
  switch (phase) {
    case 'outside':
      return <Outside />;
    case 'downloading':
      return <DownloadingScreen />;
    case 'replaced':
      return <ReplacedScreen />;
    case 'room':
      return isRoomBuilt ? <RoomScreen /> : <DownloadingScreen />;
    case 'exit':
      return <ExitScreen />;
  }
}
