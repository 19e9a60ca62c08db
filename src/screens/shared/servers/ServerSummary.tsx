import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../ui/IconTile';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { useHasNarrowRows } from '../../../ui/useHasNarrowRows';

interface ServerSummaryProps {
  name: string;
  details: string;
  children?: ReactNode;
}

export function ServerSummary({ name, details, children }: ServerSummaryProps): ReactElement {
  const isStacked = useHasNarrowRows();
  return (
    <View style={styles.row}>
      <IconTile icon="server-outline" tone="accent" size={52} />
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color="secondaryText">
          {details}
        </Text>
        {isStacked && children}
      </View>
      {!isStacked && children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: spacing.xs / 2 },
});
