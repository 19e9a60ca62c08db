import { isDeepStrictEqual, promisify } from 'node:util';
import koffi from 'koffi';
import type { MediaInfo } from '../../src/lib/playback/types';
import {
  createVlcMediaInfo,
  getVlcMediaOptions,
  getVlcSubtitleTrackId,
} from '../../src/lib/playback/vlc';
import type { VideoEngineProps } from '../../src/platform/video';
import { selectEngineProps, type PlayerStore } from '../../src/services/playback/playerState';
import { getLibVlc, VLC_STATE } from './libVlc';

export const FRAME_WIDTH = 128;
export const FRAME_HEIGHT = 72;
export const BYTES_PER_PIXEL = 4;
const FRAME_BYTE_COUNT = FRAME_WIDTH * FRAME_HEIGHT * BYTES_PER_PIXEL;
/** The interval at which the phone's Android view polls libVLC. */
const PROGRESS_INTERVAL_MS = 250;
const SUBTITLE_SLAVE_TYPE = 0;

/** Receives each displayed frame as 32-bit RGB. */
export type FrameListener = (pixels: Uint8Array) => void;

/** Drives libVLC with the calls and options of the phone's view, and renders into memory. */
export class HeadlessVlcEngine {
  private readonly vlc = getLibVlc();
  private readonly player: unknown;
  private readonly frameBuffer = koffi.alloc('uint8_t', FRAME_BYTE_COUNT);
  private readonly callbacks: ReturnType<typeof koffi.register>[];
  private readonly timer = setInterval(() => this.reportState(), PROGRESS_INTERVAL_MS);
  private lastInfo: MediaInfo | null = null;
  private isClosed = false;

  constructor(
    private props: VideoEngineProps,
    onFrame: FrameListener,
    mediaOptions = getVlcMediaOptions(props.source),
  ) {
    const { vlc, frameBuffer } = this;
    const media: unknown = vlc.createMedia(vlc.instance, props.source.uri);
    for (const option of mediaOptions) vlc.addMediaOption(media, option);
    this.player = vlc.createPlayer(media);
    vlc.releaseMedia(media);

    const lockFrame = koffi.register((_opaque: unknown, planes: unknown) => {
      koffi.encode(planes, 'void *', frameBuffer);
      return null;
    }, vlc.lockCallback);
    const displayFrame = koffi.register(() => {
      if (!this.isClosed) onFrame(koffi.decode(frameBuffer, 'uint8_t', FRAME_BYTE_COUNT));
    }, vlc.displayCallback);
    this.callbacks = [lockFrame, displayFrame];
    vlc.setVideoCallbacks(this.player, lockFrame, null, displayFrame, null);
    vlc.setVideoFormat(
      this.player,
      'RV32',
      FRAME_WIDTH,
      FRAME_HEIGHT,
      FRAME_WIDTH * BYTES_PER_PIXEL,
    );
    vlc.play(this.player);
  }

  /** Applies what differs from the previous props. */
  update(props: VideoEngineProps): void {
    const { vlc, player, props: previous } = this;
    const { isPaused, rate, seekRequest, audioTrackId, subtitle } = props;
    this.props = props;
    if (isPaused !== previous.isPaused) vlc.setPaused(player, Number(isPaused));
    if (rate !== previous.rate) vlc.setRate(player, rate);
    if (seekRequest && seekRequest !== previous.seekRequest) {
      vlc.setPosition(player, seekRequest.positionSec / seekRequest.durationSec);
    }
    if (audioTrackId !== null && audioTrackId !== previous.audioTrackId)
      vlc.setAudioTrack(player, audioTrackId);
    if (subtitle !== previous.subtitle) {
      vlc.setSubtitleTrack(player, getVlcSubtitleTrackId(subtitle));
      if (subtitle?.type === 'sidecar')
        vlc.addSlave(player, SUBTITLE_SLAVE_TYPE, subtitle.uri, true);
    }
  }

  readMediaInfo(): MediaInfo {
    const { vlc, player } = this;
    const [width, height]: [[number], [number]] = [[0], [0]];
    vlc.getVideoSize(player, 0, width, height);
    return createVlcMediaInfo({
      hasPicture: vlc.countVideoOutputs(player) > 0,
      videoSize: { width: width[0], height: height[0] },
      audioTracks: vlc.listAudioTracks(player),
      subtitleTracks: vlc.listSubtitleTracks(player),
      activeAudioTrackId: vlc.getAudioTrack(player),
      activeSubtitleTrackId: vlc.getSubtitleTrack(player),
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.timer);
    // Asynchronous, because libVLC joins its video thread, whose callbacks need this thread.
    await promisify(this.vlc.releasePlayer.async)(this.player);
    this.callbacks.forEach((callback) => koffi.unregister(callback));
    koffi.free(this.frameBuffer);
  }

  private reportState(): void {
    const { vlc, player } = this;
    const { onEvent } = this.props;
    const state: number = vlc.getState(player);
    if (state === VLC_STATE.ended || state === VLC_STATE.error) {
      clearInterval(this.timer);
      return onEvent({ type: state === VLC_STATE.ended ? 'ended' : 'failed' });
    }
    if (state !== VLC_STATE.playing) return;
    const info = this.readMediaInfo();
    const positionSec = Number(vlc.getTimeMs(player)) / 1000;
    const durationSec = Math.max(0, Number(vlc.getLengthMs(player))) / 1000;
    if (!isDeepStrictEqual(info, this.lastInfo)) onEvent({ type: 'mediaInfo', info });
    this.lastInfo = info;
    onEvent({ type: 'progress', positionSec, durationSec });
  }
}

export interface EngineHost {
  getEngine(): HeadlessVlcEngine | null;
  close(): Promise<void>;
}

/** Does for `store` what the Player screen does: one engine per source, updated with its props. */
export function hostHeadlessEngine(store: PlayerStore, onFrame: FrameListener): EngineHost {
  const closings: Promise<void>[] = [];
  let current: { sourceId: number; engine: HeadlessVlcEngine } | null = null;

  function applyProps(props: VideoEngineProps | null): void {
    if (current && props?.source.id === current.sourceId) return current.engine.update(props);
    if (current) closings.push(current.engine.close());
    current = props && { sourceId: props.source.id, engine: new HeadlessVlcEngine(props, onFrame) };
  }

  const unsubscribe = store.subscribe((state) => applyProps(selectEngineProps(state)));
  return {
    getEngine: () => current?.engine ?? null,
    async close() {
      unsubscribe();
      applyProps(null);
      await Promise.all(closings);
    },
  };
}
