import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ServerAddress } from '../../lib/servers/address';
import type { RootScreenProps } from '../../navigation/routes';
import type { FoundServer } from '../../services/servers/serverScan';
import { useServers } from '../../state/servers';
import { useServerScan } from '../../state/serverScan';
import { useAdapters } from '../../state/services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { GUTTER, MAX_READING_WIDTH, spacing } from '../../ui/tokens';
import { useScreenInsets } from '../../ui/useScreenInsets';
import { FoundServerCard } from './FoundServerCard';
import { ManualAddSheet } from './ManualAddSheet';
import { ScanningMark } from './ScanningMark';

/** In a lower window, or with large text, the mark and a second button would hide the servers. */
const MIN_FULL_LAYOUT_HEIGHT = 640;

export function ServersScreen({ navigation }: RootScreenProps<'Servers'>): ReactElement {
  const { device } = useAdapters();
  const colors = useColors();
  const { bottom } = useScreenInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  const { status, servers, restartScan } = useServerScan(useIsFocused());
  const savedServers = useServers().data ?? [];
  const [isOnboarding] = useState(() => !navigation.canGoBack());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openConnect(address: ServerAddress, serviceName: string | null = null): void {
    navigation.navigate('Connect', {
      address,
      serviceName,
      displayName: serviceName ?? address.host,
    });
  }

  function renderServer(server: FoundServer): ReactElement {
    const { host, port, serviceName } = server;
    return (
      <FoundServerCard
        key={serviceName ?? host}
        server={server}
        isSaved={savedServers.some((saved) => saved.host === host && saved.port === port)}
        onPress={() => openConnect({ host, port, share: null, username: null }, serviceName)}
      />
    );
  }

  const restoreButton = isOnboarding && (
    <Button
      label="Restore from a sync server"
      variant="plain"
      isCompact
      onPress={() => navigation.navigate('Sync')}
    />
  );

  return (
    <Screen>
      {!isOnboarding && <ScreenHeader title="Add a server" onBack={navigation.goBack} />}
      <ScreenColumn>
        <View style={styles.introduction}>
          {!isCompact && <ScanningMark isScanning={status === 'scanning'} />}
          {isOnboarding && (
            <Text role="heading" variant="display" isCentered>
              Welcome to Homereel
            </Text>
          )}
          <Text color="secondaryText" isCentered style={styles.tagline}>
            Choose the NAS or computer with your videos and photos. Homereel only reads from it.
          </Text>
        </View>

        <View style={styles.results}>
          <View style={styles.resultsHeader}>
            <Text role="heading" variant="overline" color="secondaryText">
              On your network
            </Text>
            {status === 'scanning' && (
              <ActivityIndicator aria-label="Searching" size="small" color={colors.secondaryText} />
            )}
          </View>
          {servers.map(renderServer)}
          {status === 'finished' && servers.length > 0 && (
            <Button label="Search again" variant="plain" isCompact onPress={restartScan} />
          )}
          {status === 'permissionDenied' && (
            <Card>
              <EmptyState
                icon="lock-closed-outline"
                title="Local network access is off"
                message="Homereel needs it to find and reach your servers. Turn on Local Network for Homereel in Settings."
                action={{ label: 'Open Settings', onPress: () => void device.openSettings() }}
                style={styles.emptyState}
              />
            </Card>
          )}
          {status !== 'permissionDenied' && servers.length === 0 && (
            <Card>
              <EmptyState
                icon="wifi-outline"
                title="No servers found yet"
                message="Check that your server is on and shares files over SMB, and that you are on its Wi-Fi."
                action={{ label: 'Search again', onPress: restartScan }}
                style={styles.emptyState}
              />
            </Card>
          )}
        </View>
        {isCompact && restoreButton}
      </ScreenColumn>

      <View style={[styles.footer, { paddingBottom: bottom - spacing.sm }]}>
        <Button
          label="Add a server manually"
          icon="add"
          variant={servers.length === 0 ? 'primary' : 'secondary'}
          onPress={() => setIsSheetOpen(true)}
        />
        {!isCompact && restoreButton}
      </View>
      <ManualAddSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={openConnect}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingTop: spacing.sm, gap: spacing.sm },
  tagline: { maxWidth: 330 },
  results: { gap: spacing.sm },
  resultsHeader: {
    minHeight: 20,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  emptyState: { padding: spacing.xl },
  footer: {
    width: '100%',
    maxWidth: MAX_READING_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    gap: spacing.xs,
  },
});
