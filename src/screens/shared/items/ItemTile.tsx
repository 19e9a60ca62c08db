import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimecode } from '../../../lib/format/units';
import {
  formatRunningTime,
  getDurationSec,
  getItemLabels,
  getPartialProgress,
} from '../../../lib/library/itemLabels';
import type { LibraryItem, LibraryVideo } from '../../../lib/library/types';
import { Text } from '../../../ui/Text';
import { Poster } from '../artwork/Poster';
import { Still, STILL_HEIGHT_RATIO } from '../artwork/Still';
import { DurationBadge, PlayOverlay, ProgressOverlay, StatusBadge } from './ArtworkOverlays';
import { ItemTouchable } from './ItemTouchable';

const PLAY_CARD_RADIUS = 14;

/** Always two lines high, so that tiles line up. */
function Caption({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Text variant="detail" weight="semibold" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {subtitle || '\u00a0'}
      </Text>
    </View>
  );
}

function StillTimeOverlay({ item }: { item: LibraryVideo }): ReactElement | null {
  if (getPartialProgress(item)) return <ProgressOverlay item={item} />;
  const durationSec = getDurationSec(item);
  return durationSec === null ? null : <DurationBadge text={formatTimecode(durationSec)} />;
}

/** A poster for a movie or show; a still for a home video or episode. */
export const ItemTile = memo(function ItemTile({
  item,
  width,
}: {
  item: LibraryItem;
  width: number;
}): ReactElement {
  const labels = getItemLabels(item);
  return (
    <ItemTouchable item={item} labels={[labels.title, labels.subtitle]} style={{ width }}>
      {(isDownloaded) => (
        <>
          {'video' in item && item.video.type !== 'movie' ? (
            <Still
              subject={{ video: item.video }}
              width={width}
              height={width * STILL_HEIGHT_RATIO}
            >
              <StatusBadge item={item} isDownloaded={isDownloaded} />
              <StillTimeOverlay item={item} />
            </Still>
          ) : (
            <Poster
              subject={'video' in item ? { video: item.video } : { showKey: item.showKey }}
              title={labels.title}
              width={width}
            >
              <StatusBadge item={item} isDownloaded={isDownloaded} />
              <ProgressOverlay item={item} />
            </Poster>
          )}
          <Caption {...labels} />
        </>
      )}
    </ItemTouchable>
  );
});

export function renderItemTile(item: LibraryItem, width: number): ReactElement {
  return <ItemTile item={item} width={width} />;
}

/** A card of Continue Watching or Next Up, which plays on a press. */
export const PlayCard = memo(function PlayCard({
  item,
  width,
}: {
  item: LibraryVideo;
  width: number;
}): ReactElement {
  const labels = getItemLabels(item);
  const runningTime = formatRunningTime(item);
  const verb = getPartialProgress(item) ? 'Continue' : 'Play';
  return (
    <ItemTouchable
      item={item}
      labels={[`${verb} ${labels.title}`, labels.subtitle, runningTime]}
      playsOnPress
      style={{ width }}
    >
      {(isDownloaded) => (
        <>
          <Still
            subject={{ video: item.video }}
            width={width}
            height={width * STILL_HEIGHT_RATIO}
            radius={PLAY_CARD_RADIUS}
          >
            <StatusBadge item={item} isDownloaded={isDownloaded} />
            <PlayOverlay item={item} text={runningTime} />
          </Still>
          <Caption {...labels} />
        </>
      )}
    </ItemTouchable>
  );
});

const styles = StyleSheet.create({ caption: { paddingTop: 6, paddingHorizontal: 2 } });
