import { useEffect, type ReactElement } from 'react';

import { DisplayRoot } from '../screens/display/DisplayRoot';
import { connectDisplay } from '../store/display/connectDisplay';
import { useAppContext, useAppStore } from '../store/hooks';
import { AppProviders } from './AppProviders';

/** Starts presenting on external displays. Mount it once the disc has loaded. */
export function DisplayConnection(): null {
  const store = useAppStore();
  const context = useAppContext();

  useEffect(() => {
    function SecondRoot(): ReactElement {
      return (
        <AppProviders store={store} context={context}>
          <DisplayRoot />
        </AppProviders>
      );
    }

    const disconnect = connectDisplay(store, context);
    // `start` requires a hidden splash screen, and this effect runs before those of its ancestors.
    context.services.splashScreen.hide();
    context.services.externalDisplay.start(SecondRoot);
    return disconnect;
  }, [store, context]);

  return null;
}
