import { useCallback, useState, type ReactElement } from 'react';
import type { Download } from '../../../lib/downloads/types';
import { useDownload } from '../../../state/downloads';
import { DownloadSheet } from './DownloadSheet';

/** Render `sheet`; it exists only from `openSheet` until it has left the screen. */
export function useDownloadSheet(): {
  sheet: ReactElement | null;
  openSheet(download: Download): void;
} {
  const [selection, setSelection] = useState<{ download: Download; isOpen: boolean } | null>(null);
  const currentDownload = useDownload(selection?.download.video.contentKey);
  const openSheet = useCallback(
    (download: Download) => setSelection({ download, isOpen: true }),
    [],
  );
  return {
    openSheet,
    sheet: selection && (
      <DownloadSheet
        download={currentDownload ?? selection.download}
        isOpen={selection.isOpen && currentDownload !== undefined}
        onClose={() => setSelection({ ...selection, isOpen: false })}
        onDismissed={() => setSelection(null)}
      />
    ),
  };
}
