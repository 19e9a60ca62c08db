import { useState, type ReactElement } from 'react';
import type { Download } from '../../../lib/downloads/types';
import type { Video } from '../../../lib/media/types';
import { useDownloadedKeys } from '../../../state/downloads';
import { IconButton } from '../../../ui/IconButton';
import { useSheetSubject } from '../items/useSheetSubject';
import { RemovalDialog } from './RemovalDialog';
import { SeasonDownloadSheet } from './SeasonDownloadSheet';

const BUTTON_SIZE = 50;

interface SeasonDownloadButtonProps {
  videos: Video[];
  /** Names the episodes, as in `Season 2`. */
  label: string;
}

/** A circle like the detail screens' `DownloadButton`, which opens the choices for a season. */
export function SeasonDownloadButton({ videos, label }: SeasonDownloadButtonProps): ReactElement {
  const [sheetState, setSheetState] = useState<'unmounted' | 'open' | 'closing'>('unmounted');
  const removal = useSheetSubject<Download[]>();
  const downloadedKeys = useDownloadedKeys();
  const isDownloaded =
    videos.length > 0 && videos.every(({ contentKey }) => downloadedKeys.has(contentKey));
  return (
    <>
      <IconButton
        icon={isDownloaded ? 'arrow-down-circle' : 'download-outline'}
        color={isDownloaded ? 'accentText' : 'text'}
        label={isDownloaded ? `${label}: Downloaded` : `Download ${label}`}
        variant="filled"
        size={BUTTON_SIZE}
        isDisabled={videos.length === 0}
        onPress={() => setSheetState('open')}
      />
      {sheetState !== 'unmounted' && (
        <SeasonDownloadSheet
          videos={videos}
          title={label}
          onRemove={removal.openSheet}
          isOpen={sheetState === 'open'}
          onClose={() => setSheetState('closing')}
          onDismissed={() => setSheetState('unmounted')}
        />
      )}
      <RemovalDialog {...removal.overlayProps} downloads={removal.subject ?? []} />
    </>
  );
}
