import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { OrientationLock } from '../../platform/device';

export type MenuName = 'audio' | 'subtitles' | 'options' | 'speed' | 'rotation';
export type Rotation = Exclude<OrientationLock, 'default'>;

/** The state of the screen itself, which lasts from one episode to the next. */
interface ControlsState {
  areControlsVisible: boolean;
  /** Increases with each touch, which restarts the timer that hides the controls. */
  interactionCount: number;
  isLocked: boolean;
  openMenu: MenuName | null;
  /** The position under the finger while the scrub bar is held. */
  scrubPositionSec: number | null;
  fillsScreen: boolean;
  rotation: Rotation;
  /** The accumulated offset of consecutive double taps; 0 when none is shown. */
  skipFeedbackSec: number;
}

type ControlsStore = StoreApi<ControlsState>;

export const ControlsContext = createContext<ControlsStore | null>(null);

export function createControlsStore(rotation: Rotation): ControlsStore {
  return createStore<ControlsState>(() => ({
    areControlsVisible: true,
    interactionCount: 0,
    isLocked: false,
    openMenu: null,
    scrubPositionSec: null,
    fillsScreen: false,
    rotation,
    skipFeedbackSec: 0,
  }));
}

export function useControlsStore(): ControlsStore {
  const store = use(ControlsContext);
  if (!store) throw new Error('ControlsContext has no provider');
  return store;
}

export function useControlsState<Selected>(select: (state: ControlsState) => Selected): Selected {
  return useStore(useControlsStore(), select);
}

export function showControls(store: ControlsStore): void {
  store.setState(({ interactionCount }) => ({
    areControlsVisible: true,
    interactionCount: interactionCount + 1,
  }));
}
