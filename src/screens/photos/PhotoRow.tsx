import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TimelinePhoto } from '../../db/queries/photos';
import { joinDetails } from '../../lib/format/units';
import { getFileName } from '../../lib/media/paths';
import { isRawPhoto } from '../../lib/media/fileKind';
import { formatPhotoDate, fromSortTime } from '../../lib/photos/photoTime';
import type { TimelineRow } from '../../lib/photos/timelineLayout';
import { useTimelinePage } from '../../state/photoTimeline';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { mediaColors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { LivePhotoIcon } from '../shared/photos/LivePhotoIcon';
import { PhotoThumbnail } from '../shared/photos/PhotoThumbnail';

export const TILE_GAP = 2;

interface PhotoTileProps {
  photo: TimelinePhoto | null;
  size: number;
  isOnScreen: boolean;
}

const PhotoTile = memo(function PhotoTile({
  photo,
  size,
  isOnScreen,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const tileStyle = [styles.tile, { width: size, height: size }];
  if (!photo) return <View style={tileStyle} />;

  const { file, sortTime, hasLiveClip } = photo;
  const hasRaw = photo.hasRaw || isRawPhoto(file.path);
  const date = formatPhotoDate(fromSortTime(sortTime), 'd MMMM yyyy');
  return (
    <Touchable
      label={joinDetails([
        getFileName(file.path),
        date,
        hasRaw && 'RAW',
        hasLiveClip && 'Live Photo',
      ])}
      onPress={() =>
        navigation.navigate('PhotoViewer', { file, scope: 'timeline', scrollsTimeline: true })
      }
      style={tileStyle}
    >
      <PhotoThumbnail file={file} iconSize={24} isOnScreen={isOnScreen} />
      {(hasRaw || hasLiveClip) && (
        <View style={styles.badge}>
          {hasLiveClip && <LivePhotoIcon size={14} color={mediaColors.text} />}
          {hasRaw && (
            <Text variant="caption" weight="bold" allowFontScaling={false} style={styles.badgeText}>
              RAW
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
});

interface PhotoRowProps {
  row: TimelineRow;
  photoIds: number[];
  isOnScreen: boolean;
}

export const PhotoRow = memo(function PhotoRow({
  row,
  photoIds,
  isOnScreen,
}: PhotoRowProps): ReactElement {
  const styles = useStyles();
  const page = useTimelinePage(photoIds.slice(row.page.start, row.page.end));
  return (
    <View style={[styles.row, { height: row.height }]}>
      {Array.from({ length: row.end - row.start }, (_, column) => (
        <PhotoTile
          key={column}
          photo={page?.[row.start - row.page.start + column] ?? null}
          size={row.height - TILE_GAP}
          isOnScreen={isOnScreen}
        />
      ))}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { backgroundColor: colors.fill },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    height: 20,
    paddingHorizontal: 3,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: mediaColors.badge,
  },
  badgeText: { paddingHorizontal: 3, fontSize: 10, letterSpacing: 0.3, color: mediaColors.text },
}));
