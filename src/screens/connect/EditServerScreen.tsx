import type { ReactElement } from 'react';
import { formatServerAddress } from '../../lib/servers/address';
import type { RootScreenProps } from '../../navigation/routes';
import { useServer, useUpdateLogin } from '../../state/servers';
import { haptics } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { showToast } from '../../ui/Toast';
import { LoginForm } from './LoginForm';

export function EditServerScreen({
  navigation,
  route,
}: RootScreenProps<'EditServer'>): ReactElement {
  const server = useServer(route.params.serverId);
  const update = useUpdateLogin(route.params.serverId);

  function closeAfterSaving(): void {
    showToast('Connected and saved');
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Address and login" onBack={navigation.goBack} />
      {server && (
        <ScreenColumn>
          {server.status === 'authFailed' && (
            <Notice
              icon="key"
              tone="accent"
              title={`${server.displayName} needs your password`}
              message="Your library and downloads stay as they are."
            />
          )}
          <LoginForm
            isAddressEditable
            defaultValues={{
              displayName: server.displayName,
              address: formatServerAddress(server),
              isGuest: server.isGuest,
              username: server.username ?? '',
              domain: server.domain ?? '',
              password: '',
            }}
            canKeepPassword={!server.isGuest && server.status !== 'authFailed'}
            submitLabel="Save"
            isSubmitting={update.isPending}
            error={update.error}
            onSubmit={(result) =>
              update.mutate(result, { onSuccess: closeAfterSaving, onError: haptics.signalFailure })
            }
          />
        </ScreenColumn>
      )}
    </Screen>
  );
}
