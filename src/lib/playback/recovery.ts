import type { SmbErrorCode } from '../errors/smbError';

/** How an engine stopped, before the cause is known. */
export type EngineFailure = 'cannotDecode' | 'incomplete' | 'timeout';

export type PlaybackErrorCode = SmbErrorCode | EngineFailure | 'emptyFile';

interface FailureContext {
  failure: EngineFailure;
  /** The stream failed, or the app was suspended, since the engine was loaded. */
  isConnectionSuspect: boolean;
  /** The stream's current error, if it has one. */
  streamErrorCode: SmbErrorCode | null;
  hasReconnected: boolean;
  usesHardwareDecoding: boolean;
}

type Recovery =
  | { action: 'reconnect' }
  | { action: 'decodeInSoftware' }
  | { action: 'fail'; errorCode: PlaybackErrorCode };

/** Each recovery action is tried once, so that a failure ends in an error and never in a retry loop. */
export function chooseRecovery(context: FailureContext): Recovery {
  const { failure, streamErrorCode, isConnectionSuspect } = context;
  if ((isConnectionSuspect || streamErrorCode !== null) && !context.hasReconnected) {
    return { action: 'reconnect' };
  }
  if (streamErrorCode !== null) return { action: 'fail', errorCode: streamErrorCode };
  if (context.usesHardwareDecoding) return { action: 'decodeInSoftware' };
  return { action: 'fail', errorCode: failure };
}
