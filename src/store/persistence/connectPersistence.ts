import type { AppContext, AppStore } from '../createStore';

export function connectPersistence(_store: AppStore, _context: AppContext): () => void {
  return () => {};
}
