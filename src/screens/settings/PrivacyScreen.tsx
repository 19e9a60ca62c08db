import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenColumn, ScreenHeader } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Privacy" onBack={navigation.goBack} />
      <ScreenColumn>
        <Text color="secondaryText">
          Homereel has no account, no tracking and no adverts. This page is its whole privacy
          statement.
        </Text>
        <Section title="Your data">
          <ListRow
            icon="eye-outline"
            tone="accent"
            title="Your server is only read"
            hint="Homereel never writes, moves, renames or deletes anything on it."
          />
          <ListRow
            icon="key-outline"
            tone="accent"
            title="Passwords stay in the keystore"
            hint="They are kept in this device’s secure keystore and used only to sign in to your own servers."
          />
          <ListRow
            icon="phone-portrait-outline"
            tone="accent"
            title="Your library stays here"
            hint="The index, thumbnails and downloads are on this device and are left out of cloud backups. Titles are never looked up online."
          />
        </Section>
        <Section
          title="Every connection that Homereel makes"
          footer="There are no others. Homereel works without internet access."
        >
          <ListRow
            icon="server-outline"
            title="Your servers"
            hint="To list, play and download your files."
          />
          <ListRow
            icon="wifi-outline"
            title="Your local network"
            hint="To find servers while you add one, and to find a saved one whose address has changed."
          />
          <ListRow
            icon="map-outline"
            title="Apple Maps or Google Maps"
            hint="Only while the details of a photo with a location are open. The map provider sees which area is shown."
          />
          <ListRow
            icon="sync-outline"
            title="Your sync server, if you pair with one"
            hint="It receives this device’s name, your watch progress and the backups that you make. It never receives media or server passwords."
          />
        </Section>
      </ScreenColumn>
    </Screen>
  );
}
