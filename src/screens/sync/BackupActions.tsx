import { useState, type ReactElement } from 'react';
import type { BackupSummary } from '../../services/sync/backups';
import { useDeleteBackup } from '../../state/sync';
import { ActionSheet } from '../../ui/ActionSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showOutcomeToast } from './syncErrors';

interface BackupActionsProps {
  backup: BackupSummary;
  description: string;
  onRestore(): void;
}

/** Opens its menu when it mounts. */
export function BackupActions({
  backup,
  description,
  onRestore,
}: BackupActionsProps): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'restore' | 'delete' | null>('menu');
  const deletion = useDeleteBackup();
  const closeOverlay = (): void => setOverlay(null);
  return (
    <>
      <ActionSheet
        isOpen={overlay === 'menu'}
        title={`Backup of ${backup.deviceName}`}
        subtitle={description}
        actions={[
          {
            label: 'Restore on this device',
            icon: 'arrow-down-circle-outline',
            onPress: () => setOverlay('restore'),
          },
          {
            label: 'Delete',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setOverlay('delete'),
          },
        ]}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isOpen={overlay === 'restore'}
        title="Restore this backup?"
        message="Its servers, corrections and watch progress are added to this device, and its settings replace yours. Newer progress is kept. You then enter each new server’s password."
        confirmLabel="Restore"
        onClose={closeOverlay}
        onConfirm={onRestore}
      />
      <ConfirmDialog
        isOpen={overlay === 'delete'}
        title="Delete this backup?"
        message="It is deleted from the sync server for all devices. This cannot be undone."
        confirmLabel="Delete backup"
        isDestructive
        onClose={closeOverlay}
        onConfirm={() => showOutcomeToast(deletion.mutateAsync(backup.id), 'Backup deleted')}
      />
    </>
  );
}
