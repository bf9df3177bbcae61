import type { AppContext, AppStore } from '../createStore';

export function connectRecording(_store: AppStore, _context: AppContext): () => void {
  return () => {};
}
