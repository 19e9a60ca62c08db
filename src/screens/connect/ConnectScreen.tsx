import { useEffect, useRef, type ReactElement } from 'react';
import { joinDetails } from '../../lib/format/units';
import { formatServerAddress } from '../../lib/servers/address';
import { splitAccountName } from '../../lib/servers/loginForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useAddServer, useLogIn, type VerifiedLogin } from '../../state/servers';
import { useServices } from '../../state/services';
import { haptics } from '../../ui/haptics';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { ServerSummary } from '../shared/servers/ServerSummary';
import { LoginForm } from './LoginForm';
import { SharePicker } from './SharePicker';

type ConnectScreenProps = RootScreenProps<'Connect'>;

function ShareStep({
  login,
  shares,
  navigation,
  route,
}: ConnectScreenProps & VerifiedLogin): ReactElement {
  const { address, displayName, serviceName } = route.params;
  const { servers } = useServices();
  const addition = useAddServer(login, { displayName, serviceName });
  const isLoginInUse = useRef(false);

  useEffect(
    () => () => {
      if (!isLoginInUse.current) void servers.discardLogin(login);
    },
    [servers, login],
  );

  function openLibrary(): void {
    haptics.signalSuccess();
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  const onlyShareNames = shares.length === 1 ? shares.map(({ name }) => name) : [];
  return (
    <SharePicker
      target={login}
      shares={shares}
      defaultSelectedNames={address.share === null ? onlyShareNames : [address.share]}
      submitLabel="Add to library"
      isSubmitting={addition.isPending}
      onSubmit={(selections) => {
        isLoginInUse.current = true;
        addition.mutate(selections, { onSuccess: openLibrary });
      }}
    />
  );
}

export function ConnectScreen({ navigation, route }: ConnectScreenProps): ReactElement {
  const { address, displayName } = route.params;
  const loginAttempt = useLogIn();
  const addressText = formatServerAddress(address);
  const { username, domain } = splitAccountName(address.username ?? '');

  return (
    <Screen>
      <ScreenHeader
        title={loginAttempt.isSuccess ? 'Choose shares' : 'Connect'}
        onBack={navigation.goBack}
      />
      <ScreenColumn>
        <ServerSummary
          name={displayName}
          details={joinDetails([
            addressText !== displayName && addressText,
            loginAttempt.isSuccess ? 'Connected' : 'SMB file server',
          ])}
        />
        {loginAttempt.isSuccess ? (
          <ShareStep {...loginAttempt.data} navigation={navigation} route={route} />
        ) : (
          <LoginForm
            defaultValues={{
              address: addressText,
              displayName,
              isGuest: false,
              username,
              domain: domain ?? '',
              password: '',
            }}
            submitLabel="Connect"
            isSubmitting={loginAttempt.isPending}
            error={loginAttempt.error}
            onSubmit={({ host, port, credentials }) =>
              loginAttempt.mutate({ host, port, credentials }, { onError: haptics.signalFailure })
            }
          />
        )}
      </ScreenColumn>
    </Screen>
  );
}
