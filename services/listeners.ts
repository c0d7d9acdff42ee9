export type Unsubscribe = () => void;

export type Listeners<Args extends unknown[]> = {
  subscribe(listener: (...args: Args) => void): Unsubscribe;
  emit(...args: Args): void;
  getCount(): number;
};

/** The subscriber list behind a service's `subscribe` method. */
export function createListeners<Args extends unknown[] = []>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
    getCount: () => listeners.size,
  };
}
