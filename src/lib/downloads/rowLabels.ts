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
    // A subtitle that would hold only the year is omitted.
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
  const numberLabel =
    video.showTitle === null ? getVideoLabels(video).subtitle : formatEpisodeNumber(video);
  const durationLabel = isWatched
    ? 'Watched'
    : video.durationSec !== null && formatDuration(video.durationSec);
  return {
    title: video.title,
    subtitle: '',
    statusText: joinDetails([
      numberLabel !== video.title && numberLabel,
      durationLabel,
      formatBytes(bytesTotal),
    ]),
  };
}
