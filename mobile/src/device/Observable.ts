/** Something outside React and the store that `useSyncExternalStore` can follow. */
export class Observable {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  protected changed(): void {
    this.listeners.forEach((listener) => listener());
  }
}
