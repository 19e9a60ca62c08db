import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorText, type ErrorText } from '../../lib/errors/errorText';
import { getErrorCode } from '../../lib/errors/smbError';
import {
  loginFormSchema,
  splitAccountName,
  type LoginFormResult,
  type LoginFormValues,
} from '../../lib/servers/loginForm';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const SLOW_RESPONSE_DELAY_MS = 2500;

const GUEST_REJECTED_TEXT: ErrorText = {
  title: 'This server does not allow guests',
  hint: 'Turn off Connect as guest, then enter a username and password.',
};

interface LoginFormProps {
  defaultValues: LoginFormValues;
  /** Adds the name and address fields, for a saved server. */
  isAddressEditable?: boolean;
  /** Says that an empty password field keeps the saved password. */
  canKeepPassword?: boolean;
  submitLabel: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit(result: LoginFormResult): void;
}

function SlowResponseHint(): ReactElement | null {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_RESPONSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <Text role="status" variant="detail" color="secondaryText" isCentered>
      Waiting for the server. Its disks may be waking up.
    </Text>
  );
}

export function LoginForm({
  defaultValues,
  isAddressEditable,
  canKeepPassword,
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
}: LoginFormProps): ReactElement {
  const { control, handleSubmit, getValues, setValue, setFocus } = useForm({
    resolver: zodResolver(loginFormSchema),
    defaultValues,
  });
  const { field: guestField } = useController({ control, name: 'isGuest' });
  const [wasGuestSubmitted, setWasGuestSubmitted] = useState(false);

  const submitForm = handleSubmit((result) => {
    if (isSubmitting) return;
    setWasGuestSubmitted(result.credentials.isGuest);
    onSubmit(result);
  });

  function moveDomainToItsField(): void {
    const { username, domain } = splitAccountName(getValues('username'));
    if (domain === null) return;
    setValue('username', username);
    setValue('domain', domain);
  }

  const errorCode = error && getErrorCode(error);
  const errorText =
    errorCode === 'authFailed' && wasGuestSubmitted
      ? GUEST_REJECTED_TEXT
      : errorCode && getErrorText(errorCode);

  return (
    <View style={styles.form}>
      {isAddressEditable && (
        <Card isPadded style={styles.fields}>
          <FormField control={control} name="displayName" label="Name" autoCapitalize="words" />
          <FormField control={control} name="address" label="Address" inputMode="url" />
        </Card>
      )}
      <Card>
        <SwitchRow
          title="Connect as guest"
          hint="For shares that need no password"
          isOn={guestField.value}
          onChange={guestField.onChange}
        />
        {!guestField.value && (
          <>
            <Divider />
            <View style={[styles.fields, styles.accountFields]}>
              <FormField
                control={control}
                name="username"
                label="Username"
                autoComplete="username"
                returnKeyType="next"
                submitBehavior="submit"
                onBlur={moveDomainToItsField}
                onSubmitEditing={() => setFocus('password')}
              />
              <FormField
                control={control}
                name="password"
                label="Password"
                placeholder={canKeepPassword ? 'Unchanged' : undefined}
                isPassword
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={() => submitForm()}
              />
              <FormField
                control={control}
                name="domain"
                label="Domain (optional)"
                returnKeyType="go"
                onSubmitEditing={() => submitForm()}
              />
            </View>
          </>
        )}
      </Card>
      {errorText && (
        <Notice
          icon="alert-circle"
          tone="danger"
          title={errorText.title}
          message={errorText.hint}
        />
      )}
      <Button
        label={isSubmitting ? 'Connecting…' : submitLabel}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      {isSubmitting ? (
        <SlowResponseHint />
      ) : (
        !guestField.value && (
          <Text variant="detail" color="secondaryText" isCentered>
            Your password is kept only in this device’s secure keystore.
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  fields: { gap: 14 },
  accountFields: { padding: spacing.lg },
});
