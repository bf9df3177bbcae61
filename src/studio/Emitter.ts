export class Emitter<Arguments extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Arguments) => void>();

  /** Returns a function that removes the listener. */
  subscribe(listener: (...args: Arguments) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(...args: Arguments): void {
    for (const listener of [...this.listeners]) listener(...args);
  }
}
