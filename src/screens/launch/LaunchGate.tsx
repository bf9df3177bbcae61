import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { useAppContext } from '../../store/hooks';

export function LaunchGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { services } = useAppContext();
  useEffect(() => services.splashScreen.hide(), [services]);
  return children;
}
