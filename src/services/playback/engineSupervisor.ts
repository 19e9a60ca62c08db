import { getErrorCode } from '../../lib/errors/smbError';
import {
  advanceMonitor,
  createMonitorState,
  detectFailure,
  isStalled,
} from '../../lib/playback/engineMonitor';
import {
  chooseRecovery,
  type EngineFailure,
  type PlaybackErrorCode,
} from '../../lib/playback/recovery';
import { getProgressRatio } from '../../lib/playback/resume';
import { getBufferedRatio } from '../../lib/playback/timeline';
import type { StreamStatus } from '../../platform/smb';
import type { VideoEngineEvent } from '../../platform/video';
import type { MediaInput, Sidecar } from './mediaInput';
import type { PlayerPhase, PlayerStore } from './playerState';

/** After this much playback, a reconnection counts as successful and another is allowed. */
const RECOVERED_AFTER_SEC = 5;

interface SupervisorOptions {
  store: PlayerStore;
  usesHardwareDecoding: boolean;
  /** Aborted when the session closes. */
  signal: AbortSignal;
  openInput(): Promise<MediaInput>;
  /** Called before each new engine is mounted. */
  onLoad(): void;
  /** Receives the events of the current engine only. */
  onEvent(event: VideoEngineEvent): void;
}

let lastSourceId = 0;

/** Keeps an engine running on an open input: loads it, watches it and recovers from its failures. */
export class EngineSupervisor {
  private input: MediaInput | null = null;
  private monitor = createMonitorState(0);
  private usesHardwareDecoding: boolean;
  private isConnectionSuspect = false;
  private reconnectedAtSec: number | null = null;

  constructor(private readonly options: SupervisorOptions) {
    this.usesHardwareDecoding = options.usesHardwareDecoding;
  }

  /** Opens a new input and plays it from the store's position. It does not reject. */
  async connect(phase: 'starting' | 'reconnecting'): Promise<void> {
    const { store, signal, openInput } = this.options;
    store.setState({ phase, errorCode: null, engine: null, hasEngineStarted: false });
    await this.closeInput();
    try {
      this.input = await openInput();
    } catch (error) {
      return this.fail(getErrorCode(error));
    }
    if (signal.aborted) return this.closeInput();
    if (this.input.streamSize === 0) return this.fail('emptyFile');
    this.isConnectionSuspect = false;
    const isDownloaded = this.input.streamSize === null;
    store.setState({ isDownloaded, bufferedRatio: isDownloaded ? 1 : 0 });
    this.loadEngine();
  }

  /** Resets the recovery state, so that a reconnection and software decoding are tried again. */
  retry(): Promise<void> {
    this.usesHardwareDecoding = this.options.usesHardwareDecoding;
    this.reconnectedAtSec = null;
    return this.connect('starting');
  }

  /** Replaces the engine with one that starts at the store's position. */
  loadEngine(): void {
    const { store, signal, onLoad, onEvent } = this.options;
    if (this.input === null || signal.aborted) return;
    const { positionSec } = store.getState();
    lastSourceId += 1;
    const source = {
      id: lastSourceId,
      uri: this.input.uri,
      startPositionSec: positionSec,
      usesHardwareDecoding: this.usesHardwareDecoding,
    };
    const forwardEvent = (event: VideoEngineEvent): void => {
      if (store.getState().engine?.source === source) onEvent(event);
    };
    this.monitor = createMonitorState(positionSec);
    onLoad();
    store.setState({
      engine: { source, onEvent: forwardEvent },
      hasEngineStarted: false,
      seekRequest: null,
    });
  }

  /** iOS may have reclaimed the proxy's socket, so the next failure leads to a reconnection. */
  noteSuspension(): void {
    this.isConnectionSuspect = true;
    this.reconnectedAtSec = null;
  }

  async recover(failure: EngineFailure): Promise<void> {
    const { store, signal } = this.options;
    const phase = store.getState().hasEngineStarted ? 'buffering' : store.getState().phase;
    store.setState({ phase, engine: null, hasEngineStarted: false });
    const status = await this.input?.getStatus();
    if (signal.aborted) return;
    const recovery = chooseRecovery({
      failure,
      isConnectionSuspect: this.isConnectionSuspect,
      streamErrorCode:
        status && status.state !== 'ready' ? (status.errorCode ?? 'unreachable') : null,
      hasReconnected: this.reconnectedAtSec !== null,
      usesHardwareDecoding: this.usesHardwareDecoding,
    });
    switch (recovery.action) {
      case 'reconnect':
        this.reconnectedAtSec = store.getState().positionSec;
        return this.connect('reconnecting');
      case 'decodeInSoftware':
        this.usesHardwareDecoding = false;
        return this.loadEngine();
      case 'fail':
        return this.fail(recovery.errorCode);
    }
  }

  /** Call once per `MONITOR_INTERVAL_MS`. */
  async checkEngine(): Promise<void> {
    const { store } = this.options;
    const { input } = this;
    const { engine } = store.getState();
    if (input === null || engine === null) return;
    const status = await input.getStatus();
    const state = store.getState();
    if (state.engine !== engine || state.phase === 'ended') return;

    if (status && input.streamSize !== null) {
      this.isConnectionSuspect ||= status.state !== 'ready';
      store.setState({
        bufferedRatio: getBufferedRatio(
          status.bufferedRanges,
          input.streamSize,
          getProgressRatio(state),
        ),
      });
    }
    if (state.isPaused) return;

    const { positionSec } = state;
    if (
      this.reconnectedAtSec !== null &&
      Math.abs(positionSec - this.reconnectedAtSec) > RECOVERED_AFTER_SEC
    ) {
      this.reconnectedAtSec = null;
    }
    this.monitor = advanceMonitor(this.monitor, {
      positionSec,
      hasPicture: state.hasPicture,
      status,
    });
    const failure = detectFailure(this.monitor, status);
    if (failure !== null) return this.recover(failure);
    if (state.hasEngineStarted) store.setState({ phase: this.getRunningPhase(status) });
  }

  async listSidecars(): Promise<Sidecar[]> {
    return (await this.input?.listSidecars()) ?? [];
  }

  async closeInput(): Promise<void> {
    const { input } = this;
    this.input = null;
    await input?.close();
  }

  private getRunningPhase(status: StreamStatus | null): PlayerPhase {
    if (!isStalled(this.monitor)) return 'playing';
    return status?.state === 'reconnecting' ? 'reconnecting' : 'buffering';
  }

  private async fail(errorCode: PlaybackErrorCode): Promise<void> {
    this.options.store.setState({ phase: 'failed', errorCode, engine: null });
    await this.closeInput();
  }
}
