import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { Video } from '../../lib/media/types';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlayerState } from '../../state/player';
import { showControls, useControlsState, useControlsStore } from './controlsStore';

interface PlayerNavigation {
  closePlayer(): void;
  playVideo(video: Video): void;
  editServer(serverId: number): void;
}

export function usePlayerNavigation(): PlayerNavigation {
  const navigation = useNavigation<RootScreenProps<'Player'>['navigation']>();
  return useMemo(
    () => ({
      closePlayer: () => navigation.goBack(),
      playVideo: (video) => navigation.setParams({ video, startsOver: false }),
      editServer: (serverId) => navigation.replace('EditServer', { serverId }),
    }),
    [navigation],
  );
}

/** Plays the next video or closes at the end. Until then the lock or a menu intercepts Back. */
export function useEndOfVideo(): void {
  const { closePlayer, playVideo } = usePlayerNavigation();
  const controlsStore = useControlsStore();
  const holdsBack = useControlsState(({ isLocked, openMenu }) => isLocked || openMenu !== null);
  const hasEnded = usePlayerState(({ phase }) => phase === 'ended');
  const hasFailed = usePlayerState(({ phase }) => phase === 'failed');
  const followingVideo = usePlayerState(({ autoplaysNext, nextVideo }) =>
    autoplaysNext ? nextVideo : null,
  );

  usePreventRemove(holdsBack && !hasEnded && !hasFailed, () => {
    controlsStore.setState({ openMenu: null });
    showControls(controlsStore);
  });

  useEffect(() => {
    if (!hasEnded) return;
    if (followingVideo) playVideo(followingVideo);
    else closePlayer();
  }, [hasEnded, followingVideo, playVideo, closePlayer]);
}
