import type { ServiceAdapters } from '../../src/platform/adapters';

export interface LoggedError {
  message: string;
  error: unknown;
}

/** Replaces `logError`, and returns the array that receives the arguments of each call. */
export function recordLoggedErrors(adapters: ServiceAdapters): LoggedError[] {
  const loggedErrors: LoggedError[] = [];
  adapters.logError = (message, error) => void loggedErrors.push({ message, error });
  return loggedErrors;
}
