/** Writes to the device log. Errors are never sent to a remote service. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error);
}

/** Logs the rejection of a promise that no caller awaits. */
export function logRejection(
  operation: string,
  promise: Promise<unknown>,
): void {
  promise.catch(error => logError(operation, error));
}
