import { formatBytes, formatDuration, joinDetails } from '../format/units';
import { formatEpisodeNumber, getVideoLabels } from '../format/videoLabels';
import { formatPercentage, getStatusText } from './statusText';
import type { Download } from './types';

interface RowLabels {
  title: string;
  /** Empty when the row has two lines. */
  subtitle: string;
  statusText: string;
}

export function getRowLabels(download: Download, isWatched: boolean): RowLabels {
  const { video, status, bytesDone, bytesTotal } = download;
  if (status !== 'done') {
    const size =
      bytesDone > 0
        ? `${formatPercentage(bytesDone, bytesTotal)} of ${formatBytes(bytesTotal)}`
        : formatBytes(bytesTotal);
    // A year alone does not earn a line.
    const { title, subtitle } = getVideoLabels(
      video.part === null ? { ...video, year: null } : video,
    );
    return {
      title,
      subtitle,
      statusText: joinDetails([getStatusText(download), status !== 'failed' && size]),
    };
  }

  // The heading of its group already names the show.
  const number =
    video.showTitle === null ? getVideoLabels(video).subtitle : formatEpisodeNumber(video);
  const length = isWatched
    ? 'Watched'
    : video.durationSec !== null && formatDuration(video.durationSec);
  return {
    title: video.title,
    subtitle: '',
    statusText: joinDetails([number !== video.title && number, length, formatBytes(bytesTotal)]),
  };
}
