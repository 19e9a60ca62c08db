import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { LibraryVideo } from '../../../lib/library/types';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/tokens';
import { Still, STILL_HEIGHT_RATIO } from '../artwork/Still';
import { DownloadButton } from '../download/DownloadButton';
import { ProgressOverlay, StatusBadge } from './ArtworkOverlays';
import { ItemTouchable } from './ItemTouchable';
import { rowStyles } from './rowStyles';

const STILL_WIDTH = 128;
const COMPACT_STILL_WIDTH = 96;
/** Below this width, in points divided by the font scale, the text needs the room. */
const MIN_REGULAR_WIDTH = 360;

interface VideoRowProps {
  item: LibraryVideo;
  /** A small line above the title, such as the episode number. */
  overline?: string;
  title: string;
  subtitle: string;
  playsOnPress?: boolean;
}

/** A still, its captions and a download button. */
export const VideoRow = memo(function VideoRow({
  item,
  overline = '',
  title,
  subtitle,
  playsOnPress,
}: VideoRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const stillWidth = width / fontScale < MIN_REGULAR_WIDTH ? COMPACT_STILL_WIDTH : STILL_WIDTH;
  return (
    <View style={rowStyles.row}>
      <ItemTouchable
        item={item}
        labels={[overline, title, subtitle]}
        playsOnPress={playsOnPress}
        style={rowStyles.main}
      >
        {() => (
          <>
            <Still
              subject={{ video: item.video }}
              width={stillWidth}
              height={stillWidth * STILL_HEIGHT_RATIO}
              radius={radii.sm}
            >
              <StatusBadge item={item} />
              <ProgressOverlay item={item} />
            </Still>
            <View style={rowStyles.text}>
              {overline !== '' && (
                <Text variant="caption" color="secondaryText" numberOfLines={1}>
                  {overline}
                </Text>
              )}
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== '' && (
                <Text variant="detail" color="secondaryText" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
          </>
        )}
      </ItemTouchable>
      <DownloadButton video={item.video} variant="plain" />
    </View>
  );
});
