import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import type { SyncStatus } from '../../services/sync/syncService';
import { useSyncStatus } from '../../state/sync';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { radii } from '../../ui/tokens';
import { BackupSection } from './BackupSection';
import { DeviceSection } from './DeviceSection';
import { PairingForm } from './PairingForm';
import { PairingIntro } from './PairingIntro';
import { PairingLinkPrompt } from './PairingLinkPrompt';
import { SentDataSection } from './SentDataSection';
import { StatusCard } from './StatusCard';
import { SyncErrorNotice } from './syncErrors';
import { UnpairSection } from './UnpairSection';

function PairingContent({ status }: { status: SyncStatus | null }): ReactElement {
  if (!status) {
    return (
      <>
        <PairingIntro />
        <PairingForm initialAddress="" />
      </>
    );
  }
  if (status.errorCode === 'revoked') {
    return (
      <>
        <SyncErrorNotice code="revoked" />
        <PairingForm initialAddress={status.serverUrl} />
      </>
    );
  }
  return (
    <>
      <StatusCard status={status} />
      <DeviceSection ownDeviceId={status.deviceId} />
      <BackupSection ownDeviceId={status.deviceId} />
    </>
  );
}

export function SyncScreen({ navigation, route }: RootScreenProps<'Sync'>): ReactElement {
  const { data: status, isError } = useSyncStatus();
  return (
    <Screen>
      <ScreenHeader title="Sync and backup" onBack={navigation.goBack} />
      {/* The key resets the scroll position after pairing and unpairing. */}
      <ScreenColumn key={status?.deviceId}>
        {isError && <SyncErrorNotice code="failed" />}
        {status === undefined ? (
          !isError && <Skeleton width="100%" height={148} radius={radii.lg} />
        ) : (
          <>
            <PairingLinkPrompt
              link={route.params}
              pairedServerUrl={status?.serverUrl}
              onClearLink={() => navigation.setParams({ url: undefined, code: undefined })}
            />
            <PairingContent status={status} />
            <SentDataSection />
            {status && <UnpairSection />}
          </>
        )}
      </ScreenColumn>
    </Screen>
  );
}
