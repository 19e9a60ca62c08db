import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ServerAddress } from '../../lib/servers/address';
import { addressFormSchema } from '../../lib/servers/loginForm';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import type { OverlayProps } from '../../ui/Overlay';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/tokens';
import { useDeferredAction } from '../../ui/useDeferredAction';

interface ManualAddSheetProps extends OverlayProps {
  onSubmit(address: ServerAddress): void;
}

export function ManualAddSheet({ onSubmit, ...overlay }: ManualAddSheetProps): ReactElement {
  const { closeWithAction, runDeferredAction } = useDeferredAction(overlay);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(addressFormSchema),
    defaultValues: { address: '' },
  });
  const submitForm = handleSubmit(({ address }) => closeWithAction(() => onSubmit(address)));
  return (
    <Sheet
      {...overlay}
      onDismissed={runDeferredAction}
      title="Add a server"
      subtitle="You can find its address in your router or in the server’s own settings."
    >
      <View style={styles.form}>
        <FormField
          control={control}
          name="address"
          label="Name or IP address"
          placeholder="nas.local or 192.168.1.20"
          inputMode="url"
          returnKeyType="next"
          autoFocus
          onSubmitEditing={() => submitForm()}
        />
        <Button label="Continue" onPress={submitForm} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { paddingTop: spacing.xs, gap: spacing.lg } });
