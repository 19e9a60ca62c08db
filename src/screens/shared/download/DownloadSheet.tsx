import type { ReactElement } from 'react';
import {
  formatByteProgress,
  getDownloadErrorText,
  getStatusText,
} from '../../../lib/downloads/statusText';
import type { Download } from '../../../lib/downloads/types';
import { joinDetails } from '../../../lib/format/units';
import { getVideoLabels } from '../../../lib/format/videoLabels';
import { useDownloadProgress } from '../../../state/downloads';
import { ActionSheet } from '../../../ui/ActionSheet';
import type { OverlayProps } from '../../../ui/Overlay';
import { useDownloadActions } from './useDownloadActions';

export function DownloadSheet({
  download,
  ...overlayProps
}: OverlayProps & { download: Download }): ReactElement {
  const actions = useDownloadActions(download.video);
  const { bytesDone } = useDownloadProgress(download);
  const labels = getVideoLabels(download.video);
  const subtitle =
    download.status === 'failed'
      ? `${getStatusText(download)}. ${getDownloadErrorText(download.error).hint}`
      : joinDetails([getStatusText(download), formatByteProgress(bytesDone, download.bytesTotal)]);
  return (
    <ActionSheet
      {...overlayProps}
      title={joinDetails([labels.title, labels.subtitle])}
      subtitle={subtitle}
      actions={actions}
    />
  );
}
