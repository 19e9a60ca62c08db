import { useState, type ReactElement } from 'react';
import { formatCount, joinDetails } from '../../lib/format/units';
import { formatServerAddress } from '../../lib/servers/address';
import { formatAccount } from '../../lib/servers/statusText';
import type { RootScreenProps } from '../../navigation/routes';
import { useCrawlShares } from '../../state/crawl';
import { useRemoveServer, useServer } from '../../state/servers';
import { Section } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { ServerNotice } from '../shared/servers/ServerNotice';
import { ServerSummary } from '../shared/servers/ServerSummary';
import { StatusLabel } from '../shared/servers/StatusLabel';
import { ShareSection } from './ShareSection';

export function ServerDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ServerDetail'>): ReactElement {
  const { serverId } = route.params;
  const server = useServer(serverId);
  const crawl = useCrawlShares();
  const removal = useRemoveServer();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const libraryShares = server?.shares.filter(({ selected }) => selected) ?? [];

  return (
    <Screen>
      <ScreenHeader title="Server" onBack={navigation.goBack} />
      {server && (
        <ScreenColumn>
          <ServerSummary
            name={server.displayName}
            details={joinDetails([formatServerAddress(server), formatAccount(server)])}
          >
            <StatusLabel status={server.status} />
          </ServerSummary>
          <ServerNotice server={server} />
          <Section>
            <ListRow
              icon="key-outline"
              title="Address and login"
              isLink
              onPress={() => navigation.navigate('EditServer', { serverId })}
            />
            <ListRow
              icon="folder-outline"
              title="Choose shares"
              value={formatCount(libraryShares.length, 'share')}
              isLink
              onPress={() => navigation.navigate('ChooseShares', { serverId })}
            />
            <ListRow
              icon="refresh-outline"
              tone="accent"
              title="Update library"
              isDisabled={crawl.isPending}
              onPress={() => crawl.mutate(libraryShares.map(({ id }) => id))}
            />
          </Section>
          {libraryShares.map((share) => (
            <ShareSection key={share.id} share={share} />
          ))}
          <Section>
            <ListRow
              icon="trash-outline"
              tone="danger"
              title="Remove server"
              isDisabled={removal.isPending}
              onPress={() => setIsDialogOpen(true)}
            />
          </Section>
          <ConfirmDialog
            isOpen={isDialogOpen}
            onClose={() => setIsDialogOpen(false)}
            title={`Remove ${server.displayName}?`}
            message="Its videos, photos, folder corrections and saved password leave this device. Your downloads and watch progress are kept, and nothing changes on the server."
            confirmLabel="Remove"
            isDestructive
            onConfirm={() => removal.mutate(serverId, { onSuccess: () => navigation.goBack() })}
          />
        </ScreenColumn>
      )}
    </Screen>
  );
}
