import { useState, type ReactElement } from 'react';
import { summarizeDownloads } from '../../lib/downloads/groups';
import { isScheduled } from '../../lib/downloads/progress';
import type { Download } from '../../lib/downloads/types';
import { useDownloadCommand } from '../../state/downloads';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';

interface DownloadsMenuProps {
  downloads: Download[];
  watchedKeys: ReadonlySet<string>;
  onRemove(downloads: Download[]): void;
}

/** The actions that apply to many downloads at once. */
export function DownloadsMenu({
  downloads,
  watchedKeys,
  onRemove,
}: DownloadsMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { mutate: runCommand } = useDownloadCommand();
  const scheduledIds = downloads.filter(isScheduled).map(({ id }) => id);
  const stoppedIds = downloads
    .filter(({ status }) => status === 'paused' || status === 'failed')
    .map(({ id }) => id);
  const watchedDownloads = downloads.filter(
    ({ status, video }) => status === 'done' && watchedKeys.has(video.contentKey),
  );

  const actions: SheetAction[] = [];
  if (scheduledIds.length > 0) {
    actions.push({
      label: 'Pause all',
      icon: 'pause',
      onPress: () => runCommand((service) => service.pauseDownloads(scheduledIds)),
    });
  }
  if (stoppedIds.length > 0) {
    actions.push({
      label: 'Resume all',
      icon: 'arrow-down',
      onPress: () => runCommand((service) => service.resumeDownloads(stoppedIds)),
    });
  }
  if (watchedDownloads.length > 0) {
    actions.push({
      label: 'Remove watched',
      hint: summarizeDownloads(watchedDownloads, 'download'),
      icon: 'checkmark-done',
      isDestructive: true,
      onPress: () => onRemove(watchedDownloads),
    });
  }
  actions.push({
    label: 'Remove all',
    hint: summarizeDownloads(downloads, 'download'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => onRemove(downloads),
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Manage downloads"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Manage downloads"
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
