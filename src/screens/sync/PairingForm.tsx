import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { pairingRequestSchema } from '../../lib/sync/pairingForm';
import { getSyncErrorCode } from '../../lib/sync/syncError';
import { useAdapters } from '../../state/services';
import { usePairDevice, useRequestCodeEmail } from '../../state/sync';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SyncErrorNotice } from './syncErrors';

export function PairingForm({ initialAddress }: { initialAddress: string }): ReactElement {
  const pairing = usePairDevice();
  const codeEmail = useRequestCodeEmail();
  const { control, getValues, handleSubmit, setFocus, trigger } = useForm({
    resolver: zodResolver(pairingRequestSchema),
    defaultValues: { serverUrl: initialAddress, code: '', deviceName: useAdapters().device.name },
  });
  const error = pairing.error ?? codeEmail.error;

  const submitPairing = handleSubmit((request) => {
    if (pairing.isPending) return;
    Keyboard.dismiss();
    codeEmail.reset();
    pairing.mutateAsync(request).then(haptics.signalSuccess, haptics.signalFailure);
  });

  async function requestCodeEmail(): Promise<void> {
    if (!(await trigger('serverUrl', { shouldFocus: true }))) return;
    pairing.reset();
    codeEmail.mutate(pairingRequestSchema.shape.serverUrl.parse(getValues('serverUrl')));
  }

  return (
    <View style={styles.form}>
      <Card isPadded style={styles.fields}>
        <FormField
          control={control}
          name="serverUrl"
          label="Sync server address"
          placeholder="e.g. 192.168.1.5:8484"
          keyboardType="url"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('code')}
        />
        <FormField
          control={control}
          name="code"
          label="Pairing code"
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="one-time-code"
          returnKeyType="go"
          onSubmitEditing={submitPairing}
        />
        <FormField
          control={control}
          name="deviceName"
          label="Name of this device"
          autoCapitalize="words"
          returnKeyType="go"
          onSubmitEditing={submitPairing}
        />
      </Card>
      {error && <SyncErrorNotice code={getSyncErrorCode(error)} />}
      {codeEmail.isSuccess && (
        <Notice
          icon="mail-outline"
          tone="accent"
          title="Code sent"
          message="Look in the inbox that is set up on the server. The code works for 10 minutes."
        />
      )}
      <Button label="Pair" isBusy={pairing.isPending} onPress={submitPairing} />
      <Button
        label="E-mail me a code"
        variant="plain"
        isCompact
        isBusy={codeEmail.isPending}
        onPress={requestCodeEmail}
      />
      <Text variant="detail" color="secondaryText" isCentered>
        The server shows a code when it first starts, and a paired device can show another. You can
        also scan the QR code beside it with your camera.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  fields: { gap: spacing.lg },
});
