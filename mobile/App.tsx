import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from './src/components/Toasts';
import { LibraryContext } from './src/hooks/useLibrary';
import { MeetingsContext } from './src/hooks/useMeetings';
import { launch, type Launched } from './src/launch';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Safeguards } from './src/navigation/Safeguards';
import { reportCrash } from './src/platform/system/crashReports';
import { CrashScreen } from './src/screens/ending/CrashScreen';
import { DocumentsProvider } from './src/viewer/DocumentsProvider';

/** Android mounts the app again when the font size changes, and keeps its JavaScript running. */
let launching: Promise<Launched> | undefined;

export function App(): ReactElement | null {
  const [launched, setLaunched] = useState<Launched>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (failed) return;
    (launching ??= launch()).then(setLaunched, (error: Error) => {
      launching = undefined;
      reportCrash(error);
      setFailed(true);
    });
  }, [failed]);
  if (failed) {
    return (
      <SafeAreaProvider>
        <CrashScreen onRetry={() => setFailed(false)} />
      </SafeAreaProvider>
    );
  }
  if (!launched) return null;
  return (
    <SafeAreaProvider>
      <Provider store={launched.store}>
        <Toasts>
          <LibraryContext value={launched.library}>
            <MeetingsContext value={launched.meetings}>
              <DocumentsProvider documents={launched.documents}>
                <Safeguards>
                  <RootNavigator />
                </Safeguards>
              </DocumentsProvider>
            </MeetingsContext>
          </LibraryContext>
        </Toasts>
      </Provider>
      <StatusBar />
    </SafeAreaProvider>
  );
}
