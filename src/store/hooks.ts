import { createContext, use } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppContext, AppDispatch, AppStore, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext requires an AppContextProvider ancestor');
  return context;
}
