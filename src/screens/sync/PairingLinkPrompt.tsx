import { useState, type ReactElement } from 'react';
import { pairingRequestSchema, type PairingRequest } from '../../lib/sync/pairingForm';
import { getSyncErrorCode } from '../../lib/sync/syncError';
import type { RootStackParams } from '../../navigation/routes';
import { useAdapters } from '../../state/services';
import { usePairDevice } from '../../state/sync';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { showToast } from '../../ui/Toast';
import { SyncErrorNotice } from './syncErrors';

interface LinkDialogProps {
  request: PairingRequest;
  pairedServerUrl: string | undefined;
  onConfirm(): void;
  onDismissed(): void;
}

function LinkDialog({ request, pairedServerUrl, ...callbacks }: LinkDialogProps): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  const warning = pairedServerUrl ? ` This ends its pairing with ${pairedServerUrl}.` : '';
  return (
    <ConfirmDialog
      {...callbacks}
      isOpen={isOpen}
      title="Pair with this server?"
      message={`This device will send its watch progress to ${request.serverUrl}.${warning} Continue only if that server is yours.`}
      confirmLabel="Pair this device"
      onClose={() => setIsOpen(false)}
    />
  );
}

interface PairingLinkPromptProps {
  link: RootStackParams['Sync'];
  pairedServerUrl: string | undefined;
  onClearLink(): void;
}

/** Any web page or app can open a `homereel://` link, so nothing is sent before the user agrees. */
export function PairingLinkPrompt({
  link: { url, code } = {},
  pairedServerUrl,
  onClearLink,
}: PairingLinkPromptProps): ReactElement {
  const pairing = usePairDevice();
  const deviceName = useAdapters().device.name;
  const { data: request } = pairingRequestSchema.safeParse({ serverUrl: url, code, deviceName });
  const isIncomplete = !request && (url !== undefined || code !== undefined);
  return (
    <>
      {isIncomplete && (
        <Notice
          icon="link-outline"
          tone="danger"
          title="This pairing link is incomplete"
          message="Scan the QR code again, or type the address and the code."
          action={{ label: 'Dismiss', onPress: onClearLink }}
        />
      )}
      {pairing.isPending && (
        <Notice
          icon="link-outline"
          tone="accent"
          title="Pairing…"
          message={pairing.variables.serverUrl}
        />
      )}
      {pairing.error && (
        <SyncErrorNotice code={getSyncErrorCode(pairing.error)} onDismiss={pairing.reset} />
      )}
      {request && (
        <LinkDialog
          key={`${url} ${code}`}
          request={request}
          pairedServerUrl={pairedServerUrl}
          onConfirm={() =>
            pairing.mutateAsync(request).then(() => showToast('Paired'), haptics.signalFailure)
          }
          onDismissed={onClearLink}
        />
      )}
    </>
  );
}
