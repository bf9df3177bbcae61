import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useAppContext, useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveNow } from '../../store/persistence/saveThunks';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchFailure } from './LaunchFailure';
import { LaunchProgress } from './LaunchProgress';
import { RecoveryDialog } from './RecoveryDialog';

/** A load that is quicker than this goes straight from the splash screen to the Studio. */
const MAX_SPLASH_DURATION_MS = 500;

/** Renders `children` once the stored drawing has loaded. */
export function LaunchGate({ children }: { readonly children: ReactNode }): ReactElement {
  const { services, studio } = useAppContext();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.launchStatus);

  useEffect(() => {
    if (status !== 'loading') return services.splashScreen.hide();
    const timer = setTimeout(() => services.splashScreen.hide(), MAX_SPLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [services, status]);

  if (status === 'loading') return <LaunchProgress />;
  if (status !== 'ready') return <LaunchFailure failure={status} />;

  function saveAfterError(): void {
    // The unmounted canvas will never report that its pointers have lifted.
    studio.releasePointers();
    void dispatch(saveNow());
  }
  return (
    <ErrorBoundary onError={saveAfterError}>
      {children}
      <RecoveryDialog />
    </ErrorBoundary>
  );
}
