import type { DownloadActivityContent } from '../../platform/downloadActivity';
import { joinDetails } from '../format/units';
import { getVideoLabels } from '../format/videoLabels';
import {
  getBytesDone,
  getCompletionRatio,
  getCurrentDownload,
  isScheduled,
  sumBy,
} from './progress';
import { formatPercentage, formatTransferTimeLeft, getStatusText } from './statusText';
import type { QueueSnapshot } from './types';

export const SUSPENDED_SUBTITLE = 'Paused · Open Homereel to continue';

/** Describes the downloads in `batchIds` as one job; null when none is left to run. */
export function getActivityContent(
  { downloads, progress }: QueueSnapshot,
  batchIds: ReadonlySet<number>,
  isSuspended: boolean,
): DownloadActivityContent | null {
  const current = getCurrentDownload(downloads);
  if (!current) return null;

  const batch = downloads.filter(
    (download) =>
      isScheduled(download) || (download.status === 'done' && batchIds.has(download.id)),
  );
  const bytesTotal = sumBy(batch, (download) => download.bytesTotal);
  const bytesDone = sumBy(batch, (download) => getBytesDone(download, progress));
  const labels = getVideoLabels(current.video);
  const content = {
    title: joinDetails([labels.title, labels.subtitle]),
    progressRatio: getCompletionRatio(bytesDone, bytesTotal),
  };
  if (isSuspended) return { ...content, phase: 'suspended', subtitle: SUSPENDED_SUBTITLE };
  // `queued` lasts only from the end of one transfer to the start of the next.
  if (current.status !== 'downloading' && current.status !== 'queued') {
    return { ...content, phase: 'waiting', subtitle: getStatusText(current) };
  }

  const doneCount = batch.filter(({ status }) => status === 'done').length;
  const bytesPerSec = progress?.bytesPerSec;
  const subtitle = joinDetails([
    batch.length > 1 && `${doneCount + 1} of ${batch.length}`,
    formatPercentage(bytesDone, bytesTotal),
    bytesPerSec && formatTransferTimeLeft(bytesTotal - bytesDone, bytesPerSec),
  ]);
  return { ...content, phase: 'transferring', subtitle };
}
