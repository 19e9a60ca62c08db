// The requests that need no token. Each follows an action of the user on the Sync screen.
import { createApiClient, type ApiClient, type ApiSchemas } from '../../api/client';
import type { PairingRequest } from '../../lib/sync/pairingForm';
import { SyncError } from '../../lib/sync/syncError';
import { sendRequest, sendWithTimeout } from './sendRequest';

const HEALTH_TIMEOUT_MS = 8_000;

/** Checks what answers at `serverUrl`, so that a code is never sent to another service. */
async function connectToServer(serverUrl: string): Promise<ApiClient> {
  const client = createApiClient(serverUrl);
  const { data, response } = await sendWithTimeout((signal) => client.GET('/health', { signal }), {
    timeoutMs: HEALTH_TIMEOUT_MS,
  });
  // A redirect would drop the bearer token, and WebSockets do not follow one.
  if (response.redirected) throw new SyncError('redirected', `${serverUrl} redirects`);
  if (data?.service === 'homereel-server') return client;
  const code = response.status >= 500 ? 'unreachable' : 'notSyncServer';
  throw new SyncError(code, `/health at ${serverUrl} answered with HTTP ${response.status}`);
}

export async function redeemCode({
  serverUrl,
  ...body
}: PairingRequest): Promise<ApiSchemas['DeviceCredentials']> {
  const client = await connectToServer(serverUrl);
  return sendRequest((signal) => client.POST('/v1/pairing', { body, signal }));
}

export async function requestCodeEmail(serverUrl: string): Promise<void> {
  const client = await connectToServer(serverUrl);
  await sendRequest((signal) => client.POST('/v1/pairing/email', { signal }));
}
