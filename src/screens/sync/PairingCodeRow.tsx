import { useState, type ReactElement } from 'react';
import type { IssuedCode, PairedDevice } from '../../services/sync/devices';
import { useIssueCode } from '../../state/sync';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { PairingCodeView } from './PairingCodeView';
import { showErrorToast } from './syncErrors';

/** Shows a code for another device, and confirms when a device has paired. */
export function PairingCodeRow({ devices }: { devices: PairedDevice[] }): ReactElement {
  const issuing = useIssueCode();
  const [isOpen, setIsOpen] = useState(false);
  const [shown, setShown] = useState<{ issuedCode: IssuedCode; knownDevices: PairedDevice[] }>();
  const newDevice = devices.find(
    (device) => shown?.knownDevices.every(({ id }) => id !== device.id) ?? false,
  );
  const closeSheet = (): void => setIsOpen(false);

  function showNewCode(): void {
    issuing.mutate(undefined, {
      onSuccess(issuedCode) {
        setShown({ issuedCode, knownDevices: devices });
        setIsOpen(true);
      },
      onError(error) {
        closeSheet();
        showErrorToast(error);
      },
    });
  }

  return (
    <>
      <ListRow
        icon="qr-code-outline"
        tone="accent"
        title="Pair another device"
        isDisabled={issuing.isPending || devices.length === 0}
        onPress={showNewCode}
      />
      <Sheet isOpen={isOpen} title="Pair another device" onClose={closeSheet}>
        {newDevice ? (
          <EmptyState icon="checkmark" tone="accent" title={`“${newDevice.name}” is paired`} />
        ) : (
          shown && (
            <PairingCodeView
              key={shown.issuedCode.code}
              issuedCode={shown.issuedCode}
              onRenew={showNewCode}
            />
          )
        )}
        <Button label="Done" variant="secondary" onPress={closeSheet} />
      </Sheet>
    </>
  );
}
