import { applyLoopTap, getLoopRestartSec } from '../../lib/playback/abLoop';
import { MONITOR_INTERVAL_MS } from '../../lib/playback/engineMonitor';
import { filterProgress, type PendingSeek } from '../../lib/playback/progressFilter';
import { isValidPosition } from '../../lib/playback/resume';
import { clampSeekPosition, isNearEnd } from '../../lib/playback/timeline';
import type { PlaybackPosition } from '../../lib/playback/types';
import type { VideoEngineEvent } from '../../platform/video';
import { EngineSupervisor } from './engineSupervisor';
import { openMediaInput } from './mediaInput';
import type { PlaybackContext } from './playbackContext';
import type { PlayerStore } from './playerState';
import { PositionRecorder } from './positionRecorder';
import type { StreamPrefetcher } from './streamPrefetcher';
import { TrackSelector } from './trackSelector';

const SAVE_INTERVAL_MS = 5000;
const NEXT_VIDEO_PREFETCH_SEC = 60;

/** Plays the video of `store`, and keeps `store` current until `close`. */
export class PlaybackSession {
  readonly tracks: TrackSelector;
  private readonly supervisor: EngineSupervisor;
  private readonly recorder: PositionRecorder;
  private readonly closeController = new AbortController();
  private readonly cleanups: (() => void)[] = [];
  private positionRestoration = Promise.resolve();
  private pendingSeek: PendingSeek | null = null;
  private seekCount = 0;

  private hasPrefetchedNext = false;
  private resumesOnForeground = false;

  constructor(
    private readonly context: PlaybackContext,
    private readonly prefetcher: StreamPrefetcher,
    private readonly store: PlayerStore,
  ) {
    const { video } = store.getState();
    const { signal } = this.closeController;
    this.tracks = new TrackSelector(context, store);
    this.recorder = new PositionRecorder(context, video);
    this.supervisor = new EngineSupervisor({
      store,
      signal,
      usesHardwareDecoding: context.preferences.getPreferences().usesHardwareDecoding,
      openInput: () =>
        openMediaInput(context, prefetcher, video, signal).finally(() => this.positionRestoration),
      onLoad: () => this.handleLoad(),
      onEvent: (event) => this.handleEngineEvent(event),
    });
  }

  /** Failures become the store's `errorCode`. */
  start(startsOver: boolean): void {
    const { lifecycle } = this.context.adapters;
    const monitorTimer = setInterval(() => void this.supervisor.checkEngine(), MONITOR_INTERVAL_MS);
    const saveTimer = setInterval(() => void this.recorder.savePosition(), SAVE_INTERVAL_MS);
    this.cleanups.push(
      () => [monitorTimer, saveTimer].forEach((timer) => clearInterval(timer)),
      this.recorder.followContentKey(),
      lifecycle.subscribe((isInForeground) => this.handleLifecycleChange(isInForeground)),
    );
    // Concurrent, because during a crawl each database read waits for a transaction.
    if (!startsOver) this.positionRestoration = this.restorePosition();
    void this.supervisor.connect('starting');
    void this.loadAdjacentVideos();
  }

  setPaused(isPaused: boolean): void {
    this.store.setState({ isPaused });
    if (isPaused) void this.recorder.savePosition();
  }

  togglePause(): void {
    this.setPaused(!this.store.getState().isPaused);
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
  }

  seekTo(targetSec: number): void {
    const { positionSec: originSec, durationSec, engine, hasEngineStarted } = this.store.getState();
    if (durationSec <= 0) return;
    const positionSec = clampSeekPosition(targetSec, durationSec);
    this.store.setState({ positionSec });
    if (!hasEngineStarted) {
      if (engine !== null) this.supervisor.loadEngine();
      return;
    }
    this.seekCount += 1;
    this.pendingSeek = { targetSec: positionSec, originSec, staleReportCount: 0 };
    this.recorder.recordPosition({ positionSec, durationSec });
    this.store.setState({ seekRequest: { id: this.seekCount, positionSec, durationSec } });
  }

  seekBy(offsetSec: number): void {
    this.seekTo(this.store.getState().positionSec + offsetSec);
  }

  tapLoop(): void {
    const { loop, positionSec } = this.store.getState();
    this.store.setState({ loop: applyLoopTap(loop, positionSec) });
  }

  cancelUpNext(): void {
    this.store.setState({ autoplaysNext: false });
  }

  /** Tries again after an error, from the same position unless `startsOver` is set. */
  async retry(startsOver = false): Promise<void> {
    if (this.store.getState().phase !== 'failed') return;
    this.store.setState({ isPaused: false, ...(startsOver && { positionSec: 0 }) });
    await this.supervisor.retry();
  }

  async close(): Promise<void> {
    this.closeController.abort();
    this.store.setState({ engine: null });
    this.cleanups.splice(0).forEach((cleanUp) => cleanUp());
    await Promise.all([this.recorder.savePosition(), this.supervisor.closeInput()]);
  }

  private async restorePosition(): Promise<void> {
    const position = await this.recorder.loadResumePosition();
    if (position) this.store.setState({ ...position, resumedFromSec: position.positionSec });
  }

  private async loadAdjacentVideos(): Promise<void> {
    const { adapters, library, preferences } = this.context;
    try {
      const { previous, next } = await library.getAdjacentVideos(this.store.getState().video);
      const autoplaysNext = next !== null && preferences.getPreferences().autoplaysNextEpisode;
      this.store.setState({ previousVideo: previous, nextVideo: next, autoplaysNext });
    } catch (error) {
      if (!this.closeController.signal.aborted)
        adapters.logError('Finding the adjacent videos failed', error);
    }
  }

  private handleLoad(): void {
    const targetSec = this.store.getState().positionSec;
    this.pendingSeek = { targetSec, originSec: 0, staleReportCount: 0 };
  }

  private handleEngineEvent(event: VideoEngineEvent): void {
    switch (event.type) {
      case 'progress':
        return this.handleProgress(event);
      case 'mediaInfo':
        if (event.info.hasPicture)
          this.store.setState({ hasPicture: true, videoSize: event.info.videoSize });
        return this.tracks.setMediaInfo(event.info);
      case 'interrupted':
        return this.setPaused(true);
      case 'ended':
        return this.handleEnd();
      case 'failed':
        return void this.supervisor.recover('cannotDecode');
    }
  }

  private handleProgress({ positionSec, durationSec }: PlaybackPosition): void {
    const { loop, hasEngineStarted, phase } = this.store.getState();
    // Android reports 0 while it opens the input. A stream may never declare its duration.
    const isPlausible = durationSec === 0 || isValidPosition({ positionSec, durationSec });
    if (positionSec <= 0 || !isPlausible || phase === 'ended') return;
    this.pendingSeek = filterProgress(this.pendingSeek, positionSec);
    if (this.pendingSeek !== null) return;

    this.store.setState({
      positionSec,
      ...(durationSec > 0 && { durationSec }),
      ...(!hasEngineStarted && { hasEngineStarted: true, phase: 'playing' }),
    });
    // Not earlier, because the listing would compete with the first frame.
    if (!hasEngineStarted) this.tracks.loadSidecars(() => this.supervisor.listSidecars());
    this.recorder.recordPosition({ positionSec, durationSec });
    const restartSec = getLoopRestartSec(loop, positionSec);
    if (restartSec !== null) this.seekTo(restartSec);
    else if (durationSec - positionSec <= NEXT_VIDEO_PREFETCH_SEC) this.prefetchNextVideo();
  }

  private handleEnd(): void {
    const state = this.store.getState();
    const { loop, durationSec } = state;
    if (state.phase === 'ended') return;
    if (!state.hasEngineStarted || !isNearEnd(state)) {
      return void this.supervisor.recover(state.hasPicture ? 'incomplete' : 'cannotDecode');
    }
    if (loop !== null && loop.endSec !== null) {
      // An engine that has ended no longer seeks.
      this.store.setState({ positionSec: loop.startSec });
      return this.supervisor.loadEngine();
    }
    this.recorder.recordPosition({ positionSec: durationSec, durationSec });
    void this.recorder.savePosition();
    this.store.setState({ phase: 'ended', positionSec: durationSec });
  }

  private handleLifecycleChange(isInForeground: boolean): void {
    const { isPaused, engine, hasEngineStarted } = this.store.getState();
    if (!isInForeground) {
      this.resumesOnForeground ||= !isPaused;
      return this.setPaused(true);
    }
    this.supervisor.noteSuspension();
    // Android pauses a starting engine by itself, and no prop change would wake it.
    if (engine !== null && !hasEngineStarted) this.supervisor.loadEngine();
    if (this.resumesOnForeground) this.setPaused(false);
    this.resumesOnForeground = false;
  }

  private prefetchNextVideo(): void {
    const { nextVideo } = this.store.getState();
    if (nextVideo === null || this.hasPrefetchedNext) return;
    this.hasPrefetchedNext = true;
    this.prefetcher.prefetchNextVideo(nextVideo);
  }
}
