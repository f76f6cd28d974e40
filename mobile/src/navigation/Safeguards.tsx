import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useSeatedScreen } from '../hooks/useSeatedScreen';
import { useAppSelector } from '../hooks/useStore';
import { CrashScreen } from '../screens/ending/CrashScreen';
import { selectSeat } from '../store/selectors';

/** What holds for every screen. The meeting runs outside React, so it survives a failed render. */
export function Safeguards({ children }: { children: ReactNode }): ReactElement {
  const seated = useAppSelector((state) => selectSeat(state) !== null);
  useSeatedScreen();
  return (
    // The key clears a failure when the seat goes, so that the end of the meeting is shown.
    <ErrorBoundary
      key={seated ? 'seated' : 'unseated'}
      fallback={(retry) => <CrashScreen onRetry={retry} seated={seated} />}
    >
      {children}
    </ErrorBoundary>
  );
}
