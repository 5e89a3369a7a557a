import type { Unsubscribe } from '../../src/shared/types/subscription';

export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  add(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}
