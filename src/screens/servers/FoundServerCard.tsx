import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { joinDetails } from '../../lib/format/units';
import { formatServerAddress } from '../../lib/servers/address';
import type { FoundServer } from '../../services/servers/serverScan';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { durationsMs, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface FoundServerCardProps {
  server: FoundServer;
  isSaved: boolean;
  onPress(): void;
}

export function FoundServerCard({ server, isSaved, onPress }: FoundServerCardProps): ReactElement {
  const name = server.serviceName ?? 'Computer or NAS';
  const details = joinDetails([formatServerAddress(server), isSaved ? 'Added' : 'Available']);
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.slow)}>
      <Card>
        <Touchable label={`${name}, ${details}`} onPress={onPress} style={styles.row}>
          <IconTile
            icon={server.serviceName === null ? 'desktop-outline' : 'server-outline'}
            tone="accent"
            size={44}
          />
          <View style={styles.text}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="detail" color="secondaryText">
              {details}
            </Text>
          </View>
          <Icon name="chevron-forward" size={17} color="secondaryText" />
        </Touchable>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
