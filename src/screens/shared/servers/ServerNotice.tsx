import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Server } from '../../../db/schema/servers';
import { useCheckServer } from '../../../state/servers';
import { Notice } from '../../../ui/Notice';

/** Says why a server cannot be used and offers the remedy. Draws nothing while it is online. */
export function ServerNotice({ server }: { server: Server }): ReactElement | null {
  const navigation = useNavigation();
  const check = useCheckServer();
  if (server.status === 'online') return null;
  if (server.status === 'authFailed') {
    return (
      <Notice
        icon="key-outline"
        tone="danger"
        title={`${server.displayName} needs your password`}
        message="The saved login no longer works."
        action={{
          label: 'Sign in',
          onPress: () => navigation.navigate('EditServer', { serverId: server.id }),
        }}
      />
    );
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      title={`${server.displayName} is offline`}
      message="Only downloads can play."
      action={{
        label: check.isPending ? 'Checking…' : 'Retry',
        onPress: () => check.mutate(server.id),
      }}
    />
  );
}
