import { createApiClient, type ApiClient } from '../../api/client';
import { SyncError } from '../../lib/sync/syncError';
import type { KeyValueStore } from '../../platform/storage';
import { getResponseData, sendRequest, sendWithTimeout, type ApiResult } from './sendRequest';

export const DEVICE_SECRET_KEY = 'sync-device-secret';

/** Sends the authenticated requests of a paired device. The token is kept only in memory. */
export class DeviceSession {
  private readonly closeController = new AbortController();
  private accessToken: Promise<string> | undefined;

  constructor(
    readonly serverUrl: string,
    readonly deviceId: string,
    private readonly credentialStore: KeyValueStore,
  ) {}

  /** Renews an expired token once. Rejects with `revoked` if the server refuses the secret. */
  async sendRequest<Data>(
    send: (client: ApiClient, signal: AbortSignal) => Promise<ApiResult<Data>>,
    timeoutMs?: number,
  ): Promise<Data> {
    const sendWithToken = async (): Promise<ApiResult<Data>> => {
      const client = createApiClient(this.serverUrl, await this.getAccessToken());
      const options = { signal: this.closeController.signal, timeoutMs };
      return sendWithTimeout((signal) => send(client, signal), options);
    };
    const result = await sendWithToken();
    if (result.response.status !== 401) return getResponseData(result);
    this.accessToken = undefined;
    return getResponseData(await sendWithToken());
  }

  getAccessToken(): Promise<string> {
    this.accessToken ??= this.exchangeSecret().catch((error: unknown) => {
      this.accessToken = undefined;
      throw error;
    });
    return this.accessToken;
  }

  /** Aborts the running requests and rejects later ones. */
  close(): void {
    this.closeController.abort();
  }

  private async exchangeSecret(): Promise<string> {
    const secret = await this.credentialStore.getItem(DEVICE_SECRET_KEY);
    if (secret === null) throw new SyncError('revoked', 'the keystore has no device secret');
    const body = { deviceId: this.deviceId, secret };
    const { accessToken } = await sendRequest(
      (signal) => createApiClient(this.serverUrl).POST('/v1/tokens', { body, signal }),
      { signal: this.closeController.signal },
    );
    return accessToken;
  }
}
