import type { Unsubscribe } from '../types/subscription';

/** An event with one listener. Without a listener, it keeps its latest value for the next one. */
export class BufferedEvent<Value> {
  private listener: ((value: Value) => void) | null = null;
  private pendingValue: Value | null = null;

  emit(value: Value): void {
    this.pendingValue = this.listener ? null : value;
    this.listener?.(value);
  }

  setListener(listener: (value: Value) => void): Unsubscribe {
    this.listener = listener;
    if (this.pendingValue !== null) {
      this.emit(this.pendingValue);
    }
    return () => {
      this.listener = null;
    };
  }
}
