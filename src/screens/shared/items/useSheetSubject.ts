import { useCallback, useState } from 'react';
import { haptics } from '../../../ui/haptics';
import type { OverlayProps } from '../../../ui/Overlay';

interface SheetSubject<Subject> {
  /** Stays set after closing, so that the sheet keeps its content while it slides out. */
  subject: Subject | null;
  openSheet(subject: Subject): void;
  overlayProps: OverlayProps;
}

/** The state of a sheet that is opened for one row or tile of a list. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback((nextSubject: Subject) => {
    haptics.signalAction();
    setSubject(nextSubject);
    setIsOpen(true);
  }, []);
  return { subject, openSheet, overlayProps: { isOpen, onClose: () => setIsOpen(false) } };
}
