import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { HomeScreen } from '../screens/HomeScreen';
import { RegisterScreen } from '../screens/host/RegisterScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PreviewScreen } from '../screens/PreviewScreen';
import { useColors } from '../theme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Register" component={RegisterScreen} />
        <Stack.Screen
          name="Preview"
          component={PreviewScreen}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
