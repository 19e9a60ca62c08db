import { useState, type ReactElement } from 'react';
import { formatTimeAgo } from '../../lib/format/dates';
import type { PairedDevice } from '../../services/sync/devices';
import { usePairedDevices } from '../../state/sync';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { DeviceActions } from './DeviceActions';
import { ListPlaceholderRow } from './ListPlaceholderRow';
import { PairingCodeRow } from './PairingCodeRow';

interface DeviceRowProps {
  device: PairedDevice;
  isOwnDevice: boolean;
  onPress(): void;
}

function DeviceRow({ device, isOwnDevice, onPress }: DeviceRowProps): ReactElement {
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={device.name}
      hint={isOwnDevice ? 'This device' : `Last connected ${formatTimeAgo(device.lastSeenAt)}`}
      isLink
      onPress={onPress}
    />
  );
}

export function DeviceSection({ ownDeviceId }: { ownDeviceId: string }): ReactElement {
  const query = usePairedDevices(ownDeviceId);
  const [selection, setSelection] = useState<{ device: PairedDevice; key: number }>();
  return (
    <>
      <Section title="Devices">
        {query.data?.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            isOwnDevice={device.id === ownDeviceId}
            onPress={() => setSelection({ device, key: (selection?.key ?? 0) + 1 })}
          />
        )) ?? <ListPlaceholderRow query={query} errorTitle="Devices could not be loaded" />}
        <PairingCodeRow devices={query.data ?? []} />
      </Section>
      {selection && (
        <DeviceActions
          key={selection.key}
          device={selection.device}
          isOwnDevice={selection.device.id === ownDeviceId}
        />
      )}
    </>
  );
}
