import { useRef } from 'react';
import type { OverlayProps } from './Overlay';

interface DeferredAction {
  /** Closes the overlay and remembers `action`. */
  closeWithAction(action: () => void): void;
  /** Pass this to the overlay as its `onDismissed`. */
  runDeferredAction(): void;
}

/** Delays an overlay's action until the overlay is gone, so that the action may present another. */
export function useDeferredAction({ onClose, onDismissed }: OverlayProps): DeferredAction {
  const deferredAction = useRef<(() => void) | null>(null);
  return {
    closeWithAction(action) {
      deferredAction.current = action;
      onClose();
    },
    runDeferredAction() {
      const action = deferredAction.current;
      deferredAction.current = null;
      onDismissed?.();
      action?.();
    },
  };
}
