import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { warmUp } from '../api/sealing/warmUp';
import { useAfterFirstPage } from '../hooks/useDocuments';
import { useAppSelector } from '../hooks/useStore';
import { ExitScreen } from '../screens/ending/ExitScreen';
import { SummaryScreen } from '../screens/ending/SummaryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { ConfirmScreen } from '../screens/host/ConfirmScreen';
import { DownloadingScreen } from '../screens/join/DownloadingScreen';
import { JoinScreen } from '../screens/join/JoinScreen';
import { OtherMeetingScreen } from '../screens/join/OtherMeetingScreen';
import { ReplacedScreen } from '../screens/join/ReplacedScreen';
import { selectPhase, selectRivalInvitation, type Phase } from '../store/selectors';
import { useColors } from '../theme';
import { onDemand } from './onDemand';
import type { Routes } from './routes';
import { BackStep, recallSteps, rememberSteps } from './steps';

const Stack = createNativeStackNavigator<Routes>();

const LibraryScreen = onDemand(async () => (await import('./paperScreens')).Library);
const PreviewScreen = onDemand(async () => (await import('./paperScreens')).Preview);
const RoomScreen = onDemand(
  async () => (await import('./paperScreens')).Room,
  <DownloadingScreen />,
);
// The form's libraries are for organisers alone, so a guest's browser never fetches them.
const RegisterScreen = onDemand(
  async () => (await import('../screens/host/RegisterScreen')).RegisterScreen,
);

/** So that a guest who opens a link does not wait for Home to be drawn first. */
const STEPS_TO_JOIN = { routes: [{ name: 'Home' }, { name: 'Join' }] };

/** Fetched while the user reads or types, so that neither joining nor hosting waits for it. */
function preloadForMeeting(): void {
  RoomScreen.preload();
  warmUp().catch(() => undefined);
}

function Outside(): ReactElement {
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const joins = useAppSelector(
    ({ invitation, seat }) =>
      invitation !== null || seat.stage === 'waiting' || seat.stage === 'refused',
  );
  const [steps] = useState(() => recallSteps() ?? (joins ? STEPS_TO_JOIN : undefined));
  useEffect(() => {
    if (ready && joins) navigation.navigate('Join', undefined, { pop: true });
  }, [ready, joins, navigation]);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={steps}
      onStateChange={rememberSteps}
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route }) => (
          <>
            {route.name !== 'Home' && <BackStep onBack={() => navigation.goBack()} />}
            {children}
          </>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Join" component={JoinScreen} listeners={{ focus: preloadForMeeting }} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen
          name="Library"
          component={LibraryScreen}
          listeners={{ focus: RegisterScreen.preload }}
        />
        <Stack.Screen
          name="Register"
          component={RegisterScreen}
          listeners={{ focus: preloadForMeeting }}
        />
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

function Inside({ phase }: { phase: Exclude<Phase, 'outside'> }): ReactElement {
  useEffect(() => rememberSteps(undefined), []);
  useEffect(() => {
    if (phase === 'downloading') RoomScreen.preload();
  }, [phase]);
  const isRoomDue = useAfterFirstPage('begun', phase === 'room');
  const rival = useAppSelector(selectRivalInvitation);
  if (rival && phase !== 'exit') return <OtherMeetingScreen invitation={rival} />;
  switch (phase) {
    case 'downloading':
      return <DownloadingScreen />;
    case 'replaced':
      return <ReplacedScreen />;
    case 'room':
      return isRoomDue ? <RoomScreen /> : <DownloadingScreen />;
    case 'exit':
      return <ExitScreen />;
  }
}

/** A meeting's screens stand outside the stack, so Back can neither leave nor reach the room. */
export function RootNavigator(): ReactElement {
  const phase = useAppSelector(selectPhase);
  if (phase === 'outside') return <Outside />;
  return (
    <>
      <BackStep onBack={() => undefined} />
      <Inside phase={phase} />
    </>
  );
}
