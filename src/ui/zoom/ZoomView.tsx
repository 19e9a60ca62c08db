import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
} from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { MAX_ZOOM_SCALE } from './useZoomLimits';

export interface ZoomViewHandle {
  resetZoom(): void;
}

interface ZoomViewProps {
  /** Must have an explicit width and height, which bound the pan. */
  children: ReactNode;
  onZoomChange?(isZoomed: boolean): void;
  ref?: Ref<ZoomViewHandle>;
}

/**
 * Fills its parent and centres its child, with pinch zoom and a bounded pan. Taps, and drags at
 * 1x, are left to an enclosing `GestureDetector`.
 */
export function ZoomView({ children, onZoomChange, ref }: ZoomViewProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => {
    onZoomChange?.(isZoomed);
  }, [isZoomed, onZoomChange]);
  useImperativeHandle(ref, () => ({
    resetZoom() {
      zoomRef.current?.reset();
      setIsZoomed(false);
    },
  }));

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_ZOOM_SCALE}
      tapsEnabled={false}
      panEnabled={isZoomed}
      onGestureEnd={() => setIsZoomed((zoomRef.current?.getState().scale ?? 1) > 1)}
    >
      {children}
    </ResumableZoom>
  );
}
