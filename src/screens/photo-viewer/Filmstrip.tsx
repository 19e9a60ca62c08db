import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { getFileId } from '../../lib/media/fileIdentity';
import { getFileKind } from '../../lib/media/fileKind';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { haptics } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { durationsMs, mediaColors, spacing, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PhotoThumbnail } from '../shared/photos/PhotoThumbnail';
import { VideoFrame } from './VideoFrame';

const CELL_WIDTH = TOUCH_TARGET_SIZE;
const CURRENT_CELL_WIDTH = 84;
const CELL_PADDING = 1.5;
const CURRENT_CELL_PADDING = 9;

interface CellProps {
  file: RemoteFile;
  index: number;
  isCurrent: boolean;
  isOnScreen: boolean;
  onSelect(index: number): void;
}

const FilmstripCell = memo(function FilmstripCell({
  file,
  index,
  isCurrent,
  isOnScreen,
  onSelect,
}: CellProps): ReactElement {
  const sizeStyle = useAnimatedStyle(() => {
    const timing = { duration: durationsMs.fast };
    const padding = isCurrent ? CURRENT_CELL_PADDING : CELL_PADDING;
    return {
      width: withTiming(isCurrent ? CURRENT_CELL_WIDTH : CELL_WIDTH, timing),
      paddingLeft: withTiming(padding, timing),
      paddingRight: withTiming(padding, timing),
    };
  });
  return (
    <Touchable
      label={getFileName(file.path)}
      aria-selected={isCurrent}
      onPress={() => onSelect(index)}
    >
      <Animated.View style={sizeStyle}>
        <View style={styles.thumbnail}>
          {getFileKind(file.path) === 'video' ? (
            <>
              <VideoFrame file={file} contentFit="cover" />
              <Icon name="play" size={14} style={styles.videoIcon} />
            </>
          ) : (
            <PhotoThumbnail file={file} iconSize={16} isOnScreen={isOnScreen} />
          )}
        </View>
      </Animated.View>
    </Touchable>
  );
});

interface FilmstripProps {
  files: RemoteFile[];
  index: number;
  onSelect(index: number): void;
}

/** Keeps the current file in the centre. Dragging it selects the file that passes the centre. */
export function Filmstrip({ files, index, onSelect }: FilmstripProps): ReactElement {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<RemoteFile>>(null);
  const [initialIndex] = useState(index);
  /** The index that the last drag selected, until the selection changes by other means. */
  const draggedIndex = useRef<number | null>(null);

  useEffect(() => {
    if (draggedIndex.current === index) return;
    draggedIndex.current = null;
    listRef.current?.scrollToOffset({ offset: index * CELL_WIDTH });
  }, [index, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const centredIndex = Math.round(nativeEvent.contentOffset.x / CELL_WIDTH);
    if (
      draggedIndex.current === null ||
      draggedIndex.current === centredIndex ||
      !files[centredIndex]
    )
      return;
    draggedIndex.current = centredIndex;
    haptics.signalSelection();
    onSelect(centredIndex);
  }

  return (
    <FlatList
      ref={listRef}
      testID="filmstrip"
      horizontal
      data={files}
      extraData={index}
      keyExtractor={getFileId}
      renderItem={(cell) => (
        <FilmstripCell
          file={cell.item}
          index={cell.index}
          isCurrent={cell.index === index}
          isOnScreen={Math.abs(cell.index - index) * CELL_WIDTH < width / 2}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_, cellIndex) => ({
        index: cellIndex,
        length: CELL_WIDTH,
        offset: cellIndex * CELL_WIDTH,
      })}
      initialScrollIndex={initialIndex}
      windowSize={3}
      snapToInterval={CELL_WIDTH}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: (width - CURRENT_CELL_WIDTH) / 2 }}
      onScrollBeginDrag={() => (draggedIndex.current = index)}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  thumbnail: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: mediaColors.track,
  },
  videoIcon: { color: mediaColors.text },
});
