import type { AppContext, AppStore } from '../createStore';

export function connectDisplay(_store: AppStore, _context: AppContext): () => void {
  return () => {};
}
