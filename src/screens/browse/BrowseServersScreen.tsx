import type { ReactElement } from 'react';
import { formatServerAddress } from '../../lib/servers/address';
import { SERVER_STATUS_LABELS } from '../../lib/servers/statusText';
import type { BrowseScreenProps } from '../../navigation/browseRoutes';
import { useServers } from '../../state/servers';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { StatusLabel } from '../shared/servers/StatusLabel';

export function BrowseServersScreen({
  navigation,
}: BrowseScreenProps<'BrowseServers'>): ReactElement {
  const { data: servers } = useServers();
  return (
    <Screen>
      <ScreenHeader title="Browse" isOverColumn />
      <ScreenColumn>
        {servers?.length === 0 && (
          <EmptyState
            icon="server-outline"
            title="No servers yet"
            message="Add a server to browse its shared folders."
            action={{ label: 'Add a server', onPress: () => navigation.navigate('Servers') }}
          />
        )}
        {servers && servers.length > 0 && (
          <Section
            title="Servers"
            footer="Homereel only reads from your servers. It never changes, moves or deletes a file."
          >
            {servers.map((server) => (
              <ListRow
                key={server.id}
                icon="server-outline"
                tone="accent"
                title={server.displayName}
                label={`${server.displayName}, ${SERVER_STATUS_LABELS[server.status]}`}
                hint={formatServerAddress(server)}
                status={<StatusLabel status={server.status} />}
                isLink
                onPress={() => navigation.push('BrowseShares', { serverId: server.id })}
              />
            ))}
          </Section>
        )}
      </ScreenColumn>
    </Screen>
  );
}
