import type { ReactElement } from 'react';
import { summarizeDownloads } from '../../../lib/downloads/groups';
import { RESERVED_BYTE_COUNT, sumBy } from '../../../lib/downloads/progress';
import type { Download } from '../../../lib/downloads/types';
import { formatBytes, formatCount, joinDetails } from '../../../lib/format/units';
import type { Video } from '../../../lib/media/types';
import {
  useDiskSpace,
  useDownloadCommand,
  useDownloads,
  useWatchedKeys,
} from '../../../state/downloads';
import { ActionSheet, type SheetAction } from '../../../ui/ActionSheet';
import { haptics } from '../../../ui/haptics';
import type { OverlayProps } from '../../../ui/Overlay';

interface SeasonDownloadSheetProps extends OverlayProps {
  videos: Video[];
  title: string;
  onRemove(downloads: Download[]): void;
}

/** States the size of each choice before anything is queued. */
export function SeasonDownloadSheet({
  videos,
  title,
  onRemove,
  ...overlayProps
}: SeasonDownloadSheetProps): ReactElement {
  const { mutate: runCommand } = useDownloadCommand();
  const contentKeys = videos.map(({ contentKey }) => contentKey);
  const watchedKeys = useWatchedKeys(contentKeys);
  const freeBytes = useDiskSpace().data?.freeBytes;
  const seasonDownloads = useDownloads().filter(({ video }) =>
    contentKeys.includes(video.contentKey),
  );
  const requestedKeys = new Set(
    seasonDownloads
      .filter(({ status }) => status !== 'paused' && status !== 'failed')
      .map(({ video }) => video.contentKey),
  );
  const missingVideos = videos.filter(
    ({ contentKey, file }) => file !== null && !requestedKeys.has(contentKey),
  );
  const unwatchedVideos = missingVideos.filter(({ contentKey }) => !watchedKeys.has(contentKey));

  function createEnqueueAction(
    label: string,
    icon: SheetAction['icon'],
    selection: Video[],
  ): SheetAction {
    const byteCount = sumBy(selection, ({ file }) => file?.size ?? 0);
    const exceedsStorage = freeBytes !== undefined && byteCount + RESERVED_BYTE_COUNT > freeBytes;
    return {
      label,
      icon,
      hint: joinDetails([
        formatCount(selection.length, 'episode'),
        formatBytes(byteCount),
        exceedsStorage && 'Not all will fit',
      ]),
      onPress() {
        haptics.signalAction();
        runCommand((downloads) => downloads.enqueueVideos(selection));
      },
    };
  }

  function createRemoveAction(
    label: string,
    icon: SheetAction['icon'],
    selection: Download[],
  ): SheetAction {
    return {
      label,
      icon,
      hint: summarizeDownloads(selection, 'episode'),
      isDestructive: true,
      onPress: () => onRemove(selection),
    };
  }

  const pendingDownloads = seasonDownloads.filter(({ status }) => status !== 'done');
  const doneDownloads = seasonDownloads.filter(({ status }) => status === 'done');
  const allLabel =
    missingVideos.length < videos.length ? 'Download remaining episodes' : 'Download all episodes';
  const actions = [
    missingVideos.length > 0 && createEnqueueAction(allLabel, 'download-outline', missingVideos),
    unwatchedVideos.length > 0 &&
      unwatchedVideos.length < missingVideos.length &&
      createEnqueueAction('Download unwatched episodes', 'eye-outline', unwatchedVideos),
    pendingDownloads.length > 0 &&
      createRemoveAction('Cancel downloads', 'close', pendingDownloads),
    doneDownloads.length > 0 &&
      createRemoveAction('Remove downloads', 'trash-outline', doneDownloads),
  ].filter((action) => action !== false);
  const subtitle = freeBytes === undefined ? ' ' : `${formatBytes(freeBytes)} free on this device`;
  return <ActionSheet {...overlayProps} title={title} subtitle={subtitle} actions={actions} />;
}
