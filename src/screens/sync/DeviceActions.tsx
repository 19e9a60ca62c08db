import { useState, type ReactElement } from 'react';
import { formatDate } from '../../lib/format/dates';
import type { PairedDevice } from '../../services/sync/devices';
import { useRevokeDevice } from '../../state/sync';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { RenameDeviceSheet } from './RenameDeviceSheet';
import { showOutcomeToast } from './syncErrors';

interface DeviceActionsProps {
  device: PairedDevice;
  isOwnDevice: boolean;
}

/** Opens its menu when it mounts. */
export function DeviceActions({ device, isOwnDevice }: DeviceActionsProps): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'remove' | null>('menu');
  const revocation = useRevokeDevice();
  const closeOverlay = (): void => setOverlay(null);
  const renameAction: SheetAction = {
    label: 'Rename',
    icon: 'pencil-outline',
    onPress: () => setOverlay('rename'),
  };
  const removeAction: SheetAction = {
    label: 'Remove',
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => setOverlay('remove'),
  };
  return (
    <>
      <ActionSheet
        isOpen={overlay === 'menu'}
        title={device.name}
        subtitle={`Paired on ${formatDate(device.pairedAt)}`}
        actions={isOwnDevice ? [renameAction] : [renameAction, removeAction]}
        onClose={closeOverlay}
      />
      <RenameDeviceSheet isOpen={overlay === 'rename'} device={device} onClose={closeOverlay} />
      <ConfirmDialog
        isOpen={overlay === 'remove'}
        title={`Remove “${device.name}”?`}
        message="It loses access to the sync server at once. Its watch progress and backups are kept."
        confirmLabel="Remove device"
        isDestructive
        onClose={closeOverlay}
        onConfirm={() => showOutcomeToast(revocation.mutateAsync(device.id), 'Device removed')}
      />
    </>
  );
}
