import { useNavigation } from '@react-navigation/native';
import { formatBytes } from '../../../lib/format/units';
import type { Video } from '../../../lib/media/types';
import { useDownload, useDownloadCommand } from '../../../state/downloads';
import { useUpdatePreferences } from '../../../state/preferences';
import type { SheetAction } from '../../../ui/ActionSheet';

/** What the user can do with the download of `video` in its current status, the main action first. */
export function useDownloadActions(video: Video | null): SheetAction[] {
  const navigation = useNavigation();
  const download = useDownload(video?.contentKey);
  const { mutate: runCommand } = useDownloadCommand();
  const updatePreferences = useUpdatePreferences();

  if (!download) {
    if (!video?.file) return [];
    const onPress = (): void => runCommand((downloads) => downloads.enqueueVideos([video]));
    return [
      {
        label: 'Download',
        hint: formatBytes(video.file.size),
        icon: 'arrow-down-circle-outline',
        onPress,
      },
    ];
  }

  const { id, serverId } = download;
  const resumeDownload = (): void => runCommand((downloads) => downloads.resumeDownloads([id]));
  const removeDownload = (): void => runCommand((downloads) => downloads.removeDownloads([id]));
  const pause: SheetAction = {
    label: 'Pause',
    icon: 'pause',
    onPress: () => runCommand((downloads) => downloads.pauseDownloads([id])),
  };
  const prioritize: SheetAction = {
    label: 'Download next',
    icon: 'arrow-up',
    onPress: () => runCommand((downloads) => downloads.prioritizeDownload(id)),
  };
  const cancel: SheetAction = {
    label: 'Cancel download',
    icon: 'close',
    isDestructive: true,
    onPress: removeDownload,
  };
  const remove: SheetAction = {
    label: 'Remove download',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: removeDownload,
  };

  switch (download.status) {
    case 'downloading':
      return [pause, cancel];
    case 'queued':
      return [pause, prioritize, cancel];
    case 'paused':
      return [{ label: 'Resume', icon: 'arrow-down', onPress: resumeDownload }, prioritize, cancel];
    case 'waitingForServer':
      return [{ label: 'Retry', icon: 'refresh', onPress: resumeDownload }, pause, cancel];
    case 'waitingForWifi': {
      const onPress = (): void => updatePreferences({ downloadsOnWifiOnly: false });
      return [
        pause,
        {
          label: 'Allow mobile data',
          hint: 'Turns off “Wi-Fi only” for all downloads',
          icon: 'cellular',
          onPress,
        },
        cancel,
      ];
    }
    case 'needsPassword':
      return [
        {
          label: 'Sign in',
          icon: 'key-outline',
          onPress: () => navigation.navigate('EditServer', { serverId }),
        },
        cancel,
      ];
    case 'failed':
      return download.error === 'fileMissing'
        ? [{ label: 'Download again', icon: 'arrow-down', onPress: resumeDownload }, remove]
        : [{ label: 'Retry', icon: 'refresh', onPress: resumeDownload }, cancel];
    case 'done': {
      const hint = video?.file
        ? `Frees ${formatBytes(download.bytesTotal)}. The file on the server is kept.`
        : `Frees ${formatBytes(download.bytesTotal)}.`;
      return [{ ...remove, hint }];
    }
  }
}
