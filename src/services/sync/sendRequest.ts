import type { ApiSchemas } from '../../api/client';
import { SyncError, type SyncErrorCode } from '../../lib/sync/syncError';

const DEFAULT_TIMEOUT_MS = 15_000;

type ApiError = ApiSchemas['ErrorResponse'];

export interface ApiResult<Data> {
  data?: Data;
  /** A reverse proxy's error page arrives as a string. */
  error?: ApiError | string;
  response: Response;
}

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

const CODE_BY_API_CODE: Partial<Record<ApiError['code'], SyncErrorCode>> = {
  invalidCode: 'invalidCode',
  invalidCredentials: 'revoked',
  notFound: 'notFound',
  cursorAhead: 'cursorAhead',
  mailNotConfigured: 'mailNotConfigured',
  mailFailed: 'mailFailed',
  rateLimited: 'rateLimited',
};

/** A reverse proxy answers 502 to 504 while the server behind it is down. */
const CODE_BY_STATUS: Partial<Record<number, SyncErrorCode>> = {
  413: 'tooLarge',
  502: 'unreachable',
  503: 'unreachable',
  504: 'unreachable',
};

/** Rejects with `unreachable` on a network failure, on a timeout and when `signal` aborts. */
export async function sendWithTimeout<Data>(
  send: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<ApiResult<Data>> {
  if (signal?.aborted) throw new SyncError('unreachable', 'signal is aborted');
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await send(controller.signal);
  } catch (error) {
    const isNotJson = (error as Error).name === 'SyntaxError';
    throw new SyncError(isNotJson ? 'notSyncServer' : 'unreachable', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns the body of a successful response, and throws a `SyncError` for any other. */
export function getResponseData<Data>({ data, error, response }: ApiResult<Data>): Data {
  if (response.ok) return data as Data;
  const apiError = typeof error === 'object' ? error : undefined;
  const code = (apiError && CODE_BY_API_CODE[apiError.code]) ?? CODE_BY_STATUS[response.status];
  throw new SyncError(code ?? 'failed', `HTTP ${response.status} ${apiError?.detail ?? ''}`);
}

export async function sendRequest<Data>(
  send: (signal: AbortSignal) => Promise<ApiResult<Data>>,
  options?: RequestOptions,
): Promise<Data> {
  return getResponseData(await sendWithTimeout(send, options));
}
