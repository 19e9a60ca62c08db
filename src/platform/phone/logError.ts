/** Logs only the name and message of `error`, because its other fields can hold a request. */
export function logError(message: string, error: unknown): void {
  // eslint-disable-next-line no-console -- React Native forwards the console to the device's log.
  console.error(`${message}: ${String(error)}`);
}
