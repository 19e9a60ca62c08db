import type { ReactElement } from 'react';
import { getCompletionRatio } from '../../../lib/downloads/progress';
import { getStatusText } from '../../../lib/downloads/statusText';
import type { Download, DownloadStatus } from '../../../lib/downloads/types';
import type { Video } from '../../../lib/media/types';
import { useDownload, useDownloadCommand, useDownloadProgress } from '../../../state/downloads';
import { haptics } from '../../../ui/haptics';
import { Icon, type IconName } from '../../../ui/Icon';
import { createStylesHook, useColors } from '../../../ui/theme';
import { radii, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ProgressRing } from './ProgressRing';
import { useDownloadSheet } from './useDownloadSheet';

const CIRCLE_SIZE = 50;
const RING_SIZE = 26;

const RING_ICONS: Partial<Record<DownloadStatus, IconName>> = {
  downloading: 'arrow-down',
  paused: 'pause',
};

function DownloadRing({ download }: { download: Download }): ReactElement {
  const colors = useColors();
  const { bytesDone } = useDownloadProgress(download);
  const color = download.status === 'downloading' ? 'accentText' : 'secondaryText';
  return (
    <ProgressRing
      ratio={getCompletionRatio(bytesDone, download.bytesTotal)}
      size={RING_SIZE}
      strokeWidth={2.5}
      color={colors[color]}
      trackColor={colors.switchTrack}
    >
      <Icon name={RING_ICONS[download.status] ?? 'ellipsis-horizontal'} size={13} color={color} />
    </ProgressRing>
  );
}

function StatusIcon({ download }: { download: Download | undefined }): ReactElement {
  if (!download) return <Icon name="download-outline" size={23} />;
  switch (download.status) {
    case 'done':
      return <Icon name="arrow-down-circle" size={29} color="accentText" />;
    case 'failed':
    case 'needsPassword':
      return <Icon name="alert-circle" size={29} color="danger" />;
    default:
      return <DownloadRing download={download} />;
  }
}

interface DownloadButtonProps {
  video: Video;
  /** `circle` sits beside the Play button of a detail screen; `plain` ends an episode row. */
  variant?: 'circle' | 'plain';
}

/** Starts the download of `video`, then shows its progress and opens its actions. */
export function DownloadButton({
  video,
  variant = 'plain',
}: DownloadButtonProps): ReactElement | null {
  const styles = useStyles();
  const download = useDownload(video.contentKey);
  const { mutate: runCommand } = useDownloadCommand();
  const { sheet, openSheet } = useDownloadSheet();

  function handlePress(): void {
    if (download) return openSheet(download);
    haptics.signalAction();
    runCommand((downloads) => downloads.enqueueVideos([video]));
  }

  if (!download && !video.file) return null;
  return (
    <>
      <Touchable
        label={download ? `${video.title}: ${getStatusText(download)}` : `Download ${video.title}`}
        accessibilityHint={download && 'Shows the download options'}
        onPress={handlePress}
        style={[styles.button, styles[variant]]}
      >
        <StatusIcon download={download} />
      </Touchable>
      {sheet}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, backgroundColor: colors.fill },
  plain: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
}));
