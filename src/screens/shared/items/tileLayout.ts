import { useWindowDimensions } from 'react-native';
import { GUTTER } from '../../../ui/tokens';
import { useScreenInsets } from '../../../ui/useScreenInsets';
import { POSTER_HEIGHT_RATIO } from '../artwork/Poster';
import { STILL_HEIGHT_RATIO } from '../artwork/Still';

export const TILE_GAP = 10;

const MIN_TABLET_SIDE = 600;
const TABLET_SCALE = 1.3;
/** Large text widens the tiles, but by less than it grows. */
const MAX_TEXT_SCALE = 1.4;

const TILE_GEOMETRY = {
  poster: { idealWidth: 113, shelfWidth: 104, heightRatio: POSTER_HEIGHT_RATIO },
  still: { idealWidth: 175, shelfWidth: 200, heightRatio: STILL_HEIGHT_RATIO },
  square: { idealWidth: 113, shelfWidth: 104, heightRatio: 1 },
};

export type TileShape = keyof typeof TILE_GEOMETRY;

interface TileLayout {
  columnCount: number;
  /** The width of a tile in a grid that fills the screen. */
  gridTileWidth: number;
  /** The width of a tile in a horizontal row. */
  shelfTileWidth: number;
  heightRatio: number;
}

export function useTileLayout(shape: TileShape): TileLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useScreenInsets();
  const { idealWidth, shelfWidth, heightRatio } = TILE_GEOMETRY[shape];
  const scale = Math.max(
    Math.min(width, height) >= MIN_TABLET_SIDE ? TABLET_SCALE : 1,
    Math.min(fontScale, MAX_TEXT_SCALE),
  );
  const availableWidth = width - left - right - 2 * GUTTER + TILE_GAP;
  const columnCount = Math.max(
    2,
    Math.round(availableWidth / (idealWidth * scale + TILE_GAP) + 0.1),
  );
  return {
    columnCount,
    gridTileWidth: availableWidth / columnCount - TILE_GAP,
    shelfTileWidth: Math.round(shelfWidth * scale),
    heightRatio,
  };
}
