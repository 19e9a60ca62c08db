import type { ReactElement } from 'react';
import type { SearchGroup, SearchMatch } from '../../lib/search/types';
import { ItemTile } from '../shared/items/ItemTile';
import type { TileShape } from '../shared/items/tileLayout';
import { PhotoTile } from './PhotoTile';

export const GROUP_APPEARANCE: Record<SearchGroup, { title: string; shape: TileShape }> = {
  movies: { title: 'Movies', shape: 'poster' },
  shows: { title: 'Shows', shape: 'poster' },
  episodes: { title: 'Episodes', shape: 'still' },
  homeVideos: { title: 'Home Videos', shape: 'still' },
  photos: { title: 'Photos', shape: 'square' },
};

export function renderMatchTile(match: SearchMatch, width: number): ReactElement {
  return 'photo' in match ? (
    <PhotoTile file={match.photo} size={width} />
  ) : (
    <ItemTile item={match} width={width} />
  );
}
