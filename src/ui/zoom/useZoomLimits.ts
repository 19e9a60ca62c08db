import { useCallback, useState } from 'react';

export const MAX_ZOOM_SCALE = 8;
const QUICK_ZOOM_SCALE = 2.5;

interface ZoomLimitProps {
  maxScale: number;
  onPinchStart(): void;
  onPinchEnd(): void;
}

/**
 * Props for a zoom component whose double tap toggles between 1x and 2.5x while a pinch reaches
 * 8x. The zoom library uses `maxScale` for both, so it is raised for the duration of a pinch.
 */
export function useZoomLimits(): ZoomLimitProps {
  const [isPinching, setIsPinching] = useState(false);
  return {
    maxScale: isPinching ? MAX_ZOOM_SCALE : QUICK_ZOOM_SCALE,
    onPinchStart: useCallback(() => setIsPinching(true), []),
    onPinchEnd: useCallback(() => setIsPinching(false), []),
  };
}
