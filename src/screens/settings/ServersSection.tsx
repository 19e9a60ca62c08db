import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount, joinDetails } from '../../lib/format/units';
import { formatServerAddress } from '../../lib/servers/address';
import { SERVER_STATUS_LABELS } from '../../lib/servers/statusText';
import { useServers } from '../../state/servers';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { StatusLabel } from '../shared/servers/StatusLabel';

export function ServersSection(): ReactElement {
  const navigation = useNavigation();
  const servers = useServers().data ?? [];
  return (
    <Section title="Servers">
      {servers.map((server) => (
        <ListRow
          key={server.id}
          icon="server-outline"
          title={server.displayName}
          label={`${server.displayName}, ${SERVER_STATUS_LABELS[server.status]}`}
          hint={joinDetails([
            formatServerAddress(server),
            formatCount(server.shares.filter(({ selected }) => selected).length, 'share'),
          ])}
          status={<StatusLabel status={server.status} />}
          isLink
          onPress={() => navigation.navigate('ServerDetail', { serverId: server.id })}
        />
      ))}
      <ListRow
        icon="add"
        tone="accent"
        title="Add a server"
        isLink
        onPress={() => navigation.navigate('Servers')}
      />
    </Section>
  );
}
