import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../lib/errors/errorText';
import { getErrorCode } from '../../lib/errors/smbError';
import { shareFormSchema } from '../../lib/servers/loginForm';
import type { AvailableShare, Login } from '../../services/servers/login';
import { useInspectShare } from '../../state/servers';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { spacing } from '../../ui/tokens';

interface ShareNameFormProps {
  target: Login | number;
  defaultName: string;
  onAdd(share: AvailableShare): void;
}

/** For hidden shares, and servers that do not list their shares. */
export function ShareNameForm({ target, defaultName, onAdd }: ShareNameFormProps): ReactElement {
  const inspection = useInspectShare(target);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(shareFormSchema),
    defaultValues: { name: defaultName },
  });

  function showError(error: Error): void {
    const code = getErrorCode(error);
    setError('name', {
      message:
        code === 'notFound' ? 'This server has no share with that name' : getErrorText(code).title,
    });
  }

  const submitForm = handleSubmit(({ name }) =>
    inspection.mutate(name, { onSuccess: onAdd, onError: showError }),
  );

  return (
    <Card isPadded style={styles.card}>
      <FormField
        control={control}
        name="name"
        label="Share name"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Add share"
        variant="secondary"
        isCompact
        isBusy={inspection.isPending}
        onPress={submitForm}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
