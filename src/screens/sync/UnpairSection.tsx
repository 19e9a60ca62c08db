import { useState, type ReactElement } from 'react';
import { useUnpairDevice } from '../../state/sync';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showToast } from '../../ui/Toast';
import { showErrorToast } from './syncErrors';

function showUnpairedToast({ isRevoked }: { isRevoked: boolean }): void {
  showToast(
    isRevoked ? 'Unpaired' : 'Unpaired. The server was unreachable and still lists this device.',
  );
}

export function UnpairSection(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const unpairing = useUnpairDevice();
  return (
    <>
      <Button
        label="Unpair this device"
        variant="danger"
        isBusy={unpairing.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Unpair this device?"
        message="It stops syncing. Your library, downloads and watch progress stay on this device, and your backups stay on the server."
        confirmLabel="Unpair"
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => unpairing.mutateAsync().then(showUnpairedToast, showErrorToast)}
      />
    </>
  );
}
