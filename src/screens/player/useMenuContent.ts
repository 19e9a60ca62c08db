import { SUBTITLES_OFF, type TrackOption } from '../../lib/playback/tracks';
import { usePlaybackSession, usePlayerState } from '../../state/player';
import { showToast } from '../../ui/Toast';
import { useControlsState, useControlsStore, type MenuName, type Rotation } from './controlsStore';
import type { MenuItem } from './MenuRow';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];
const ROTATIONS: Rotation[] = ['landscape', 'any', 'current'];
const ROTATION_LABELS: Record<Rotation, string> = {
  landscape: 'Landscape',
  any: 'Automatic',
  current: 'Locked',
};

interface MenuContent {
  title: string;
  items: MenuItem[];
  /** Shown below the items. */
  note?: string | false;
}

function formatRate(rate: number): string {
  return rate === 1 ? 'Normal' : `${rate}×`;
}

export function useMenuContent(name: MenuName): MenuContent {
  const session = usePlaybackSession();
  const store = useControlsStore();
  const rotation = useControlsState((state) => state.rotation);
  const rate = usePlayerState((state) => state.rate);
  const audioOptions = usePlayerState((state) => state.audioOptions);
  const audioKey = usePlayerState((state) => state.audioKey);
  const subtitleOptions = usePlayerState((state) => state.subtitleOptions);
  const subtitleKey = usePlayerState((state) => state.subtitleKey);
  const isStarting = usePlayerState(({ phase }) => phase === 'starting');

  const closeAfter = (action: () => void) => (): void => {
    action();
    store.setState({ openMenu: null });
  };
  const selectSubtitle = (option: TrackOption | null): void =>
    void session.tracks
      .selectSubtitle(option)
      .catch(() => showToast('Couldn’t load those subtitles from the server', 'error'));
  const createTrackItems = (
    options: TrackOption[],
    selectedKey: string | null,
    select: (option: TrackOption) => void,
  ): MenuItem[] =>
    options.map((option) => ({
      ...option,
      isSelected: option.key === selectedKey,
      onPress: closeAfter(() => select(option)),
    }));
  const getEmptyNote = (note: string): string =>
    isStarting ? 'Tracks appear when the video has started.' : note;

  switch (name) {
    case 'audio':
      return {
        title: 'Audio',
        items: createTrackItems(audioOptions, audioKey, (option) =>
          session.tracks.selectAudio(option),
        ),
        note: audioOptions.length === 0 && getEmptyNote('This video has no sound.'),
      };
    case 'subtitles':
      return {
        title: 'Subtitles',
        items: [
          {
            key: SUBTITLES_OFF,
            label: 'Off',
            isSelected: subtitleKey === SUBTITLES_OFF,
            onPress: closeAfter(() => selectSubtitle(null)),
          },
          ...createTrackItems(subtitleOptions, subtitleKey, selectSubtitle),
        ],
        note:
          subtitleOptions.length === 0 &&
          getEmptyNote('To add subtitles, put an SRT file with the same name beside the video.'),
      };
    case 'speed':
      return {
        title: 'Speed',
        items: RATES.map((choice) => ({
          key: String(choice),
          label: formatRate(choice),
          isSelected: choice === rate,
          onPress: closeAfter(() => session.setRate(choice)),
        })),
      };
    case 'rotation':
      return {
        title: 'Rotation',
        items: ROTATIONS.map((choice) => ({
          key: choice,
          label: ROTATION_LABELS[choice],
          isSelected: choice === rotation,
          onPress: closeAfter(() => store.setState({ rotation: choice })),
        })),
      };
    case 'options':
      return {
        title: 'Options',
        items: [
          {
            key: 'speed',
            icon: 'speedometer-outline',
            label: 'Speed',
            value: formatRate(rate),
            onPress: () => store.setState({ openMenu: 'speed' }),
          },
          {
            key: 'rotation',
            icon: 'phone-landscape-outline',
            label: 'Rotation',
            value: ROTATION_LABELS[rotation],
            onPress: () => store.setState({ openMenu: 'rotation' }),
          },
          {
            key: 'restart',
            icon: 'play-skip-back-outline',
            label: 'Play from the start',
            onPress: closeAfter(() => session.seekTo(0)),
          },
        ],
      };
  }
}
