import type { AppContext, AppStore } from '../createStore';

export function connectPlayback(_store: AppStore, _context: AppContext): () => void {
  return () => {};
}
