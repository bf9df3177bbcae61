import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Provider } from 'react-redux';

import type { AppContext, AppStore } from '../store/createStore';
import { AppContextProvider, useAppSelector } from '../store/hooks';
import { HapticsContext } from '../ui/haptics';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme';

function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const preference = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>{children}</ThemeContext>
  );
}

interface AppProvidersProps {
  readonly store: AppStore;
  readonly context: AppContext;
  readonly children: ReactNode;
}

/** What both React roots need: the device's and the external display's. */
export function AppProviders({ store, context, children }: AppProvidersProps): ReactElement {
  return (
    <Provider store={store}>
      <AppContextProvider value={context}>
        <HapticsContext value={context.services.haptics}>
          <ThemeProvider>{children}</ThemeProvider>
        </HapticsContext>
      </AppContextProvider>
    </Provider>
  );
}
