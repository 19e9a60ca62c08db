import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Server } from '../../../db/schema/servers';
import { SERVER_STATUS_LABELS } from '../../../lib/servers/statusText';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { radii, type ColorName } from '../../../ui/tokens';

const DOT_COLORS: Record<Server['status'], ColorName> = {
  online: 'success',
  offline: 'secondaryText',
  authFailed: 'danger',
};

export function StatusLabel({ status }: Pick<Server, 'status'>): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[status]] }]} />
      <Text variant="detail" weight="medium" color="secondaryText" style={styles.label}>
        {SERVER_STATUS_LABELS[status]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '36%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
