import {
  chooseAudioTrack,
  chooseSubtitleTrack,
  describeEmbeddedTrack,
  describeSidecar,
  getEmbeddedTrackKey,
  SUBTITLES_OFF,
  type TrackOption,
} from '../../lib/playback/tracks';
import type { MediaInfo, SubtitleSelection } from '../../lib/playback/types';
import type { Preferences } from '../../lib/preferences/preferences';
import type { ServiceContext } from '../context';
import type { Sidecar } from './mediaInput';
import type { PlayerStore } from './playerState';

function getActiveKey(trackId: number | null | undefined): string | null {
  return typeof trackId === 'number' ? getEmbeddedTrackKey(trackId) : null;
}

/** Lists the audio and subtitle choices, and applies the remembered languages until the user picks. */
export class TrackSelector {
  private info: MediaInfo | null = null;
  private sidecars: Sidecar[] = [];
  private hasListedSidecars = false;
  private hasUserChosenAudio = false;
  private hasUserChosenSubtitle = false;
  /** VLC lists an attached sidecar as one more track, so later track lists are ignored. */
  private hasAttachedSidecar = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly store: PlayerStore,
  ) {}

  setMediaInfo(info: MediaInfo): void {
    if (this.hasAttachedSidecar && this.info) return;
    // Once a track is selected, the engine reports that one and no longer the file's default.
    const activeAudioTrackId = this.info?.activeAudioTrackId ?? info.activeAudioTrackId;
    const activeSubtitleTrackId = this.info?.activeSubtitleTrackId ?? info.activeSubtitleTrackId;
    this.info = { ...info, activeAudioTrackId, activeSubtitleTrackId };
    this.updateOptions();
  }

  /** Lists them once. After a failure the next call tries again. */
  loadSidecars(listSidecars: () => Promise<Sidecar[]>): void {
    if (this.hasListedSidecars) return;
    this.hasListedSidecars = true;
    listSidecars().then(
      (sidecars) => {
        this.sidecars = sidecars;
        this.updateOptions();
      },
      () => (this.hasListedSidecars = false),
    );
  }

  selectAudio(option: TrackOption): void {
    this.hasUserChosenAudio = true;
    this.applyAudio(option);
    if (option.language !== null) this.savePreferences({ audioLanguage: option.language });
  }

  /** Null turns subtitles off. Rejects when a sidecar cannot be read, keeping the earlier choice. */
  async selectSubtitle(option: TrackOption | null): Promise<void> {
    this.hasUserChosenSubtitle = true;
    await this.applySubtitle(option);
    const subtitleLanguage =
      option === null ? SUBTITLES_OFF : option.isForced ? null : option.language;
    this.savePreferences({ subtitleLanguage });
  }

  private savePreferences(changes: Partial<Preferences>): void {
    const { adapters, preferences } = this.context;
    preferences
      .updatePreferences(changes)
      .catch((error: unknown) => adapters.logError('Saving the track language failed', error));
  }

  private updateOptions(): void {
    const { info } = this;
    if (info === null) return;
    const videoPath = this.store.getState().video.file?.path ?? '';
    const audioOptions = info.audioTracks.map(describeEmbeddedTrack);
    const subtitleOptions = [
      ...info.subtitleTracks.map(describeEmbeddedTrack),
      ...this.sidecars.map(({ name }, index) => describeSidecar(name, index, videoPath)),
    ];
    this.store.setState({ audioOptions, subtitleOptions });

    const { audioLanguage, subtitleLanguage } = this.context.preferences.getPreferences();
    const audio = chooseAudioTrack(
      audioOptions,
      audioLanguage,
      getActiveKey(info.activeAudioTrackId),
    );
    if (audio && !this.hasUserChosenAudio) this.applyAudio(audio);
    if (this.hasUserChosenSubtitle || subtitleOptions.length === 0) return;
    const defaults = {
      key: getActiveKey(info.activeSubtitleTrackId),
      audioLanguage: audio?.language ?? null,
    };
    this.applySubtitle(
      chooseSubtitleTrack(subtitleOptions, subtitleLanguage, defaults) ?? null,
    ).catch((error: unknown) =>
      this.context.adapters.logError('Loading a sidecar subtitle failed', error),
    );
  }

  private applyAudio({ key, origin }: TrackOption): void {
    if (origin.type === 'embedded')
      this.store.setState({ audioKey: key, audioTrackId: origin.trackId });
  }

  private async applySubtitle(option: TrackOption | null): Promise<void> {
    const { subtitleKey: previousKey, subtitle: previousSubtitle } = this.store.getState();
    const subtitleKey = option?.key ?? SUBTITLES_OFF;
    if (subtitleKey === previousKey && previousSubtitle !== null) return;
    this.store.setState({ subtitleKey });
    const isCurrent = (): boolean => this.store.getState().subtitleKey === subtitleKey;
    try {
      const subtitle = await this.loadSelection(option);
      if (!isCurrent()) return;
      this.hasAttachedSidecar ||= subtitle.type === 'sidecar';
      this.store.setState({ subtitle });
    } catch (error) {
      if (isCurrent()) this.store.setState({ subtitleKey: previousKey });
      throw error;
    }
  }

  private async loadSelection(option: TrackOption | null): Promise<SubtitleSelection> {
    if (option?.origin.type === 'embedded') return option.origin;
    const sidecar = option && this.sidecars[option.origin.index];
    return sidecar ? { type: 'sidecar', uri: await sidecar.loadUri() } : { type: 'off' };
  }
}
