import type { LibrarySection } from '../../lib/library/types';
import type { IconName } from '../../ui/Icon';
import type { TileShape } from '../shared/items/tileLayout';

export type LibraryTab = LibrarySection | 'photos';

interface SectionAppearance {
  /** The plural that headings use. */
  name: string;
  icon: IconName;
  shape: TileShape;
  /** Says how files get into the section. */
  emptyHint: string;
}

export const SECTION_APPEARANCE: Record<LibraryTab, SectionAppearance> = {
  movies: {
    name: 'Movies',
    icon: 'film-outline',
    shape: 'poster',
    emptyHint: 'Videos in a Movies folder, or named like “Film (2019)”, appear here.',
  },
  shows: {
    name: 'Shows',
    icon: 'tv-outline',
    shape: 'poster',
    emptyHint: 'Videos with an episode number, like “Show S01E02”, appear here.',
  },
  homeVideos: {
    name: 'Home Videos',
    icon: 'videocam-outline',
    shape: 'still',
    emptyHint: 'Videos that are neither a movie nor an episode appear here.',
  },
  photos: {
    name: 'Photos',
    icon: 'images-outline',
    shape: 'square',
    emptyHint: 'JPEG, PNG, HEIC and RAW photos on your shares appear here.',
  },
};
