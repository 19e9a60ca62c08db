import { Mutex } from 'async-mutex';
import { openLiveSocket } from '../../api/liveSocket';
import { getSyncErrorCode, type SyncErrorCode } from '../../lib/sync/syncError';
import type { ServiceContext } from '../context';
import type { AppEvents } from '../events';
import type { DeviceSession } from './deviceSession';
import { exchangeProgress } from './exchangeProgress';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
/** A server that loses power leaves the socket open, and the WebSocket API has no ping. */
const SOCKET_LIFETIME_MS = 5 * 60_000;

/**
 * Exchanges progress after each local change, and after each remote one while the app is in the
 * foreground. Nothing else waits for it: a failure only sets `errorCode` and schedules a retry.
 */
export class SyncLoop {
  /** The failure of the last exchange, or null. */
  errorCode: SyncErrorCode | null = null;

  private readonly mutex = new Mutex();
  private queuedExchange: Promise<void> | undefined;
  private unsubscribers: (() => void)[] = [];
  private closeSocket: (() => void) | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(
    private readonly context: ServiceContext,
    readonly session: DeviceSession,
  ) {}

  start(): void {
    const { adapters, events } = this.context;
    const handlePlaybackChange = ({ origin }: AppEvents['playbackStateChanged']): void => {
      if (origin === 'local' && this.errorCode !== 'revoked') this.synchronizeInBackground();
    };
    events.on('playbackStateChanged', handlePlaybackChange);
    this.unsubscribers = [
      () => events.off('playbackStateChanged', handlePlaybackChange),
      adapters.lifecycle.subscribe(() => this.reconnect()),
      adapters.network.subscribe(() => this.reconnect()),
    ];
    this.reconnect();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.disconnect();
    this.session.close();
    await this.mutex.waitForUnlock();
  }

  /** Resolves after an exchange that began after this call. Waiting calls share one exchange. */
  synchronize(): Promise<void> {
    this.queuedExchange ??= this.mutex.runExclusive(() => {
      this.queuedExchange = undefined;
      return this.runExchange();
    });
    return this.queuedExchange;
  }

  synchronizeInBackground(): void {
    // `runExchange` has recorded the failure.
    this.synchronize().catch(() => undefined);
  }

  private async runExchange(): Promise<void> {
    if (this.isStopped) return;
    try {
      await exchangeProgress(this.context, this.session);
      this.errorCode = null;
      this.openSocket(await this.session.getAccessToken());
      this.context.events.emit('syncChanged');
    } catch (error) {
      if (!this.isStopped) this.recordFailure(error);
      throw error;
    }
  }

  private recordFailure(error: unknown): void {
    const errorCode = getSyncErrorCode(error);
    if (errorCode === 'revoked') this.disconnect();
    else this.scheduleRetry();
    if (errorCode === this.errorCode) return;
    if (errorCode === 'failed') this.context.adapters.logError('Sync failed', error);
    this.errorCode = errorCode;
    this.context.events.emit('syncChanged');
  }

  private openSocket(accessToken: string): void {
    if (this.closeSocket || !this.shouldStayConnected()) return;
    this.closeSocket = openLiveSocket(this.session.serverUrl, accessToken, {
      onOpen: () => {
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        // A change between the last pull and the handshake was not announced to this device.
        this.synchronizeInBackground();
      },
      onChange: (topic) => {
        if (topic === 'progress') this.synchronizeInBackground();
        else this.context.events.emit('syncChanged');
      },
      // Behind a proxy that refuses WebSockets, the retries amount to polling.
      onClose: () => this.scheduleRetry(),
    });
    this.scheduleReconnect(SOCKET_LIFETIME_MS);
  }

  private shouldStayConnected(): boolean {
    return !this.isStopped && this.context.adapters.lifecycle.isInForeground();
  }

  private scheduleRetry(): void {
    this.disconnect();
    this.scheduleReconnect(this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private scheduleReconnect(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    if (this.shouldStayConnected())
      this.reconnectTimer = setTimeout(() => this.reconnect(), delayMs);
  }

  private reconnect(): void {
    this.disconnect();
    this.synchronizeInBackground();
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
    this.closeSocket = undefined;
  }
}
