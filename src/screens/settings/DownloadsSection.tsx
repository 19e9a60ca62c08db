import { useState, type ReactElement } from 'react';
import { useDownloadCommand, useDownloads } from '../../state/downloads';
import { Section } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { showToast } from '../../ui/Toast';
import { PreferenceSwitch } from './PreferenceSections';

export function DownloadsSection(): ReactElement {
  const command = useDownloadCommand();
  const hasDownloads = useDownloads().length > 0;
  const [openDialog, setOpenDialog] = useState<'watched' | 'all' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <Section title="Downloads">
        <PreferenceSwitch
          preferenceKey="downloadsOnWifiOnly"
          icon="wifi-outline"
          title="Wi-Fi only"
          hint="Downloads wait while you are on mobile data"
        />
        <ListRow
          icon="checkmark-done-outline"
          title="Remove watched downloads"
          isDisabled={!hasDownloads}
          onPress={() => setOpenDialog('watched')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Remove all downloads"
          isDisabled={!hasDownloads}
          onPress={() => setOpenDialog('all')}
        />
      </Section>
      <ConfirmDialog
        isOpen={openDialog === 'watched'}
        onClose={closeDialog}
        title="Remove watched downloads?"
        message="They are removed from this device only. Your server is not changed."
        confirmLabel="Remove watched"
        isDestructive
        onConfirm={() =>
          command.mutate((downloads) => downloads.removeWatchedDownloads(), {
            onSuccess: () => showToast('Watched downloads removed'),
          })
        }
      />
      <ConfirmDialog
        isOpen={openDialog === 'all'}
        onClose={closeDialog}
        title="Remove all downloads?"
        message="They are removed from this device, and the queue is emptied. Your server and your watch progress are not changed."
        confirmLabel="Remove all"
        isDestructive
        onConfirm={() =>
          command.mutate((downloads) => downloads.removeAllDownloads(), {
            onSuccess: () => showToast('Downloads removed'),
          })
        }
      />
    </>
  );
}
