import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { pairingRequestSchema } from '../../lib/sync/pairingForm';
import { getSyncErrorCode } from '../../lib/sync/syncError';
import type { PairedDevice } from '../../services/sync/devices';
import { useRenameDevice } from '../../state/sync';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import type { OverlayProps } from '../../ui/Overlay';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/tokens';
import { SyncErrorNotice } from './syncErrors';

const formSchema = pairingRequestSchema.pick({ deviceName: true });

export function RenameDeviceSheet({
  device,
  ...overlayProps
}: OverlayProps & { device: PairedDevice }): ReactElement {
  const renaming = useRenameDevice(device.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { deviceName: device.name },
  });
  const submitName = handleSubmit(({ deviceName }) =>
    renaming.mutate(deviceName, { onSuccess: overlayProps.onClose }),
  );
  return (
    <Sheet {...overlayProps} title="Rename device">
      <View style={styles.form}>
        <FormField
          control={control}
          name="deviceName"
          label="Name"
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitName}
        />
        {renaming.error && <SyncErrorNotice code={getSyncErrorCode(renaming.error)} />}
        <Button label="Save" isBusy={renaming.isPending} onPress={submitName} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
