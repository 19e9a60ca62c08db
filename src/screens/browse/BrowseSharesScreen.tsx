import type { ReactElement } from 'react';
import type { BrowseScreenProps } from '../../navigation/browseRoutes';
import { useCheckServer, useServer } from '../../state/servers';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { ListingError } from './ListingError';

export function BrowseSharesScreen({
  navigation,
  route,
}: BrowseScreenProps<'BrowseShares'>): ReactElement {
  const { serverId } = route.params;
  const server = useServer(serverId);
  const check = useCheckServer();
  return (
    <Screen>
      <ScreenHeader title={server?.displayName ?? 'Browse'} onBack={navigation.goBack} />
      <ScreenColumn>
        {!server && (
          <EmptyState
            icon="server-outline"
            title="Server removed"
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
        {server && server.status !== 'online' && (
          <ListingError
            errorCode={server.status === 'offline' ? 'unreachable' : 'authFailed'}
            serverId={serverId}
            isCompact
            isRetrying={check.isPending}
            onRetry={() => check.mutate(serverId)}
          />
        )}
        {server && (
          <Section title="Shares">
            {server.shares.map((share) => (
              <ListRow
                key={share.id}
                icon="folder"
                tone="accent"
                title={share.name}
                hint={share.selected ? 'In the library' : 'Not in the library'}
                trailing={
                  share.encrypted && <Icon name="lock-closed" size={15} color="secondaryText" />
                }
                isLink
                onPress={() => navigation.push('BrowseDirectory', { shareId: share.id, path: '' })}
              />
            ))}
          </Section>
        )}
      </ScreenColumn>
    </Screen>
  );
}
