import type { ReactElement } from 'react';
import { sumBy } from '../../../lib/downloads/progress';
import type { Download } from '../../../lib/downloads/types';
import { formatBytes, formatCount } from '../../../lib/format/units';
import { useDownloadCommand } from '../../../state/downloads';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import type { OverlayProps } from '../../../ui/Overlay';

export function RemovalDialog({
  downloads,
  ...overlayProps
}: OverlayProps & { downloads: Download[] }): ReactElement {
  const { mutate: runCommand } = useDownloadCommand();
  const byteCount = sumBy(downloads, ({ bytesDone }) => bytesDone);
  return (
    <ConfirmDialog
      {...overlayProps}
      title={`Remove ${formatCount(downloads.length, 'download')}?`}
      message={`This frees ${formatBytes(byteCount)} on this device. Nothing on your servers is changed.`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={() =>
        runCommand((service) => service.removeDownloads(downloads.map(({ id }) => id)))
      }
    />
  );
}
