import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { isSameFile } from '../../lib/media/fileIdentity';
import { getFileKind } from '../../lib/media/fileKind';
import type { RemoteFile } from '../../lib/media/types';
import { getPhotoTime } from '../../lib/photos/photoTime';
import type { RootScreenProps } from '../../navigation/routes';
import { usePhotoImage, usePhotoMetadata, usePhotoPrefetch } from '../../state/photos';
import { useAdapters } from '../../state/services';
import { mediaColors } from '../../ui/tokens';
import { usePublishViewedPhoto } from '../shared/photos/viewedPhoto';
import { CompanionBadges } from './CompanionBadges';
import { Filmstrip } from './Filmstrip';
import { InfoSheet } from './InfoSheet';
import { Pager } from './Pager';
import { EmptyPageStatus, ThumbnailOnlyNotice } from './PhotoStatus';
import { PlayButton } from './PlayButton';
import { useInfoShiftStyle } from './useInfoShiftStyle';
import { useSwipeToClose } from './useSwipeToClose';
import { useViewerPosition } from './useViewerPosition';
import { ViewerChrome } from './ViewerChrome';
import { ViewerHeader } from './ViewerHeader';

/** Set on focus, because the Player, which opens over the viewer, resets it when it closes. */
function useFreeRotation(): void {
  const { display } = useAdapters();
  useFocusEffect(useCallback(() => void display.setOrientationLock('any'), [display]));
  useEffect(() => () => void display.setOrientationLock('default'), [display]);
}

export function PhotoViewerScreen({
  route,
  navigation,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  useFreeRotation();
  const { files, windowKey, index, file, upcomingPhotos, selectIndex } = useViewerPosition(
    route.params,
  );
  usePublishViewedPhoto(route.params.scrollsTimeline ? file : null);
  const [rawChoice, setRawChoice] = useState<{ file: RemoteFile; rawFile: RemoteFile } | null>(
    null,
  );
  const displayedFile = rawChoice && isSameFile(rawChoice.file, file) ? rawChoice.rawFile : file;
  const kind = getFileKind(displayedFile.path);
  const isVideo = kind === 'video';

  // The neighbours wait, so that the current photo has the connection to itself.
  const { isLoading: isImageLoading } = usePhotoImage(displayedFile, 'screen', !isVideo);
  usePhotoPrefetch(upcomingPhotos, !isImageLoading);
  const { data: metadata, isLoading: isMetadataLoading } = usePhotoMetadata(file, kind === 'photo');

  const [isChromeVisible, setIsChromeVisible] = useState(true);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const infoShiftStyle = useInfoShiftStyle(isInfoOpen);
  const toggleChrome = useCallback(() => setIsChromeVisible((isVisible) => !isVisible), []);
  const hideChrome = useCallback(() => setIsChromeVisible(false), []);
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  const { handleVerticalPull, backdropStyle, pagerStyle, chromeStyle } =
    useSwipeToClose(closeViewer);

  return (
    <View style={styles.root} onAccessibilityEscape={closeViewer}>
      <StatusBar style="light" hidden={!isChromeVisible} animated />
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <Animated.View style={[styles.root, pagerStyle]}>
        <Animated.View style={[styles.root, infoShiftStyle]}>
          <Pager
            key={windowKey}
            files={files}
            index={index}
            displayedFile={displayedFile}
            onIndexChange={selectIndex}
            onTap={toggleChrome}
            onZoomBegin={hideChrome}
            onVerticalPull={handleVerticalPull}
          />
        </Animated.View>
      </Animated.View>
      <Animated.View
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, styles.overlay, chromeStyle]}
      >
        {isVideo ? <PlayButton file={file} /> : <EmptyPageStatus file={displayedFile} />}
        <ViewerChrome
          isVisible={isChromeVisible && !isInfoOpen}
          header={
            <>
              <ViewerHeader
                photoTime={
                  isMetadataLoading ? null : getPhotoTime(metadata?.takenAt, file.modifiedAt)
                }
                onClose={closeViewer}
                onInfoPress={() => setIsInfoOpen(true)}
              />
              <CompanionBadges
                file={file}
                displayedFile={displayedFile}
                onRawSelect={(rawFile) => setRawChoice(rawFile && { file, rawFile })}
              />
            </>
          }
          notice={!isVideo && <ThumbnailOnlyNotice file={displayedFile} />}
          filmstrip={
            files.length > 1 && (
              <Filmstrip key={windowKey} files={files} index={index} onSelect={selectIndex} />
            )
          }
        />
      </Animated.View>
      <InfoSheet file={displayedFile} isOpen={isInfoOpen} onClose={() => setIsInfoOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { backgroundColor: mediaColors.background },
  overlay: { alignItems: 'center', justifyContent: 'center' },
});
