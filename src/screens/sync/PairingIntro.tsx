import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function PairingIntro(): ReactElement {
  return (
    <View style={styles.intro}>
      <View aria-hidden style={styles.devices}>
        <IconTile icon="phone-portrait-outline" size={44} isRound />
        <Icon name="ellipsis-horizontal" size={18} color="secondaryText" />
        <IconTile icon="home" tone="accent" size={64} isRound />
        <Icon name="ellipsis-horizontal" size={18} color="secondaryText" />
        <IconTile icon="tablet-landscape-outline" size={44} isRound />
      </View>
      <Text role="heading" variant="title" isCentered>
        Stop here, continue there
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        An optional Homereel server at home keeps your watch progress the same on all your devices,
        and holds backups. It never gets your passwords or media.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm },
  devices: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  message: { maxWidth: 420 },
});
