/** Lets pending touches and renders run between the steps of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
