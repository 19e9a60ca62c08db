import type { ComponentType } from 'react';

export interface MapViewProps {
  latitude: number;
  longitude: number;
}

/** Fills its parent with a static map that has a pin at the coordinates. */
export type MapViewComponent = ComponentType<MapViewProps>;
