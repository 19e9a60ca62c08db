import type { DirectoryRule } from '../../../lib/media/types';
import type { IconName } from '../../../ui/Icon';

export const RULE_APPEARANCE: Record<
  DirectoryRule,
  { label: string; status: string; icon: IconName }
> = {
  movies: { label: 'Treat as Movies', status: 'Treated as Movies', icon: 'film-outline' },
  tv: { label: 'Treat as TV', status: 'Treated as TV', icon: 'tv-outline' },
  homeVideos: {
    label: 'Treat as Home Videos',
    status: 'Treated as Home Videos',
    icon: 'videocam-outline',
  },
  excluded: { label: 'Exclude from library', status: 'Excluded', icon: 'eye-off-outline' },
};
