import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import appInfo from '../../lib/appInfo.json';
import { useSyncStatus } from '../../state/sync';
import { AppMark } from '../../ui/AppMark';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DownloadsSection } from './DownloadsSection';
import { AppearanceSection, PlaybackSection } from './PreferenceSections';
import { ServersSection } from './ServersSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { data: syncStatus } = useSyncStatus();
  return (
    <Screen>
      <ScreenHeader title="Settings" isOverColumn />
      <ScreenColumn>
        <ServersSection />
        <PlaybackSection />
        <DownloadsSection />
        <Section title="Other devices">
          <ListRow
            icon="sync-outline"
            title="Sync and backup"
            value={syncStatus ? 'On' : 'Off'}
            hint="Continue on another device, through a small server in your home"
            isLink
            onPress={() => navigation.navigate('Sync')}
          />
        </Section>
        <AppearanceSection />
        <StorageSection />
        <Section title="About">
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            isLink
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title="Open-source licences"
            isLink
            onPress={() => navigation.navigate('Licences')}
          />
        </Section>
        <View style={styles.signature}>
          <AppMark size={32} />
          <Text variant="detail" color="secondaryText" isCentered>
            Homereel {appInfo.version}
          </Text>
        </View>
      </ScreenColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ signature: { alignItems: 'center', gap: spacing.sm } });
