import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { layOutPicture } from '../../lib/playback/pictureLayout';
import { useEngineProps, usePlayerState } from '../../state/player';
import { useAdapters } from '../../state/services';
import { mediaColors } from '../../ui/tokens';
import { ZoomView, type ZoomViewHandle } from '../../ui/zoom/ZoomView';
import { useControlsState } from './controlsStore';
import { overlayStyles } from './playerLayout';
import { useSurfaceGestures } from './useSurfaceGestures';

const CONTROLS_FADE_DISTANCE = 60;

function Engine(): ReactElement | null {
  const { VideoView } = useAdapters();
  const engineProps = useEngineProps();
  return engineProps && <VideoView key={engineProps.source.id} {...engineProps} />;
}

/** The picture with its gestures. `children` are the controls above it. */
export function VideoSurface({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const videoSize = usePlayerState((state) => state.videoSize);
  const contentKey = usePlayerState((state) => state.video.contentKey);
  const fillsScreen = useControlsState((state) => state.fillsScreen);
  const isLocked = useControlsState((state) => state.isLocked);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoomRef = useRef<ZoomViewHandle>(null);
  const swipeOffset = useSharedValue(0);
  const gesture = useSurfaceGestures({ width, isZoomed, swipeOffset });
  useEffect(() => zoomRef.current?.resetZoom(), [width, fillsScreen, contentKey]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - swipeOffset.get() / height }));
  const pictureStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: swipeOffset.get() }, { scale: 1 - swipeOffset.get() / height / 4 }],
  }));
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - swipeOffset.get() / CONTROLS_FADE_DISTANCE),
  }));
  const { size, scale } = layOutPicture(videoSize, { width, height }, fillsScreen);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.black, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            style={[styles.picture, isLocked && overlayStyles.untouchable, pictureStyle]}
          >
            <ZoomView ref={zoomRef} onZoomChange={setIsZoomed}>
              {/* The outer size bounds the pan; the engine letterboxes the picture by itself. */}
              <View collapsable={false} style={[overlayStyles.centered, size]}>
                {/* Android's VLC view stops when view flattening moves it to another parent. */}
                <View collapsable={false} style={{ width, height, transform: [{ scale }] }}>
                  <Engine />
                </View>
              </View>
            </ZoomView>
          </Animated.View>
        </View>
      </GestureDetector>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, controlsStyle]}>
        {children}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  black: { backgroundColor: mediaColors.background },
  picture: { flex: 1, overflow: 'hidden' },
});
