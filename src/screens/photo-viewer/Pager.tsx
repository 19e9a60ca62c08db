import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import { getFileId } from '../../lib/media/fileIdentity';
import { getFileName } from '../../lib/media/paths';
import type { RemoteFile } from '../../lib/media/types';
import { durationsMs, spacing } from '../../ui/tokens';
import { useZoomLimits } from '../../ui/zoom/useZoomLimits';
import { ViewerPage } from './ViewerPage';

const SNAP_TIMING = { duration: durationsMs.normal, easing: Easing.out(Easing.cubic) };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PagerProps {
  files: RemoteFile[];
  index: number;
  /** What the current page shows: `files[index]`, or the RAW file of that shot. */
  displayedFile: RemoteFile;
  onIndexChange(index: number): void;
  onTap(): void;
  onZoomBegin(): void;
  /** A worklet. */
  onVerticalPull(pull: VerticalPullOptions): void;
}

export function Pager({
  files,
  index,
  displayedFile,
  onIndexChange,
  onTap,
  onZoomBegin,
  onVerticalPull,
}: PagerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const viewport = useMemo(() => ({ width, height }), [width, height]);
  const zoomLimits = useZoomLimits();
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const isSwiping = useRef(false);

  // Follows an index that was chosen elsewhere, as on the filmstrip.
  useEffect(() => {
    if (galleryIndex.current === index) return;
    galleryIndex.current = index;
    isSwiping.current = false;
    galleryRef.current?.setIndex(index);
  }, [index]);

  const handlePanStart = useCallback(() => {
    isSwiping.current = true;
  }, []);

  const handleIndexChange = useCallback(
    (newIndex: number) => {
      // The gallery also echoes `setIndex`, late, when the filmstrip may have moved on.
      if (!isSwiping.current) return;
      galleryIndex.current = newIndex;
      onIndexChange(newIndex);
    },
    [onIndexChange],
  );

  const handleZoomBegin = useCallback(
    (pageIndex: number) => {
      setZoomedIndex(pageIndex);
      onZoomBegin();
    },
    [onZoomBegin],
  );

  const renderPage = useCallback(
    (file: RemoteFile, pageIndex: number) => {
      const isCurrent = pageIndex === index;
      return (
        <ViewerPage
          file={isCurrent ? displayedFile : file}
          viewport={viewport}
          isCurrent={isCurrent}
          isZoomed={isCurrent && zoomedIndex === index}
        />
      );
    },
    [displayedFile, index, viewport, zoomedIndex],
  );

  function stepPage({ nativeEvent }: AccessibilityActionEvent): void {
    onIndexChange(index + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Photo"
      aria-valuetext={getFileName(displayedFile.path)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepPage}
      style={styles.root}
    >
      <Gallery
        ref={galleryRef}
        data={files}
        initialIndex={index}
        keyExtractor={getFileId}
        renderItem={renderPage}
        windowSize={3}
        gap={spacing.xl}
        tapOnEdgeToItem={false}
        snapTimingConfig={SNAP_TIMING}
        onIndexChange={handleIndexChange}
        onPanStart={handlePanStart}
        onTap={onTap}
        onZoomBegin={handleZoomBegin}
        onVerticalPull={onVerticalPull}
        {...zoomLimits}
      />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
