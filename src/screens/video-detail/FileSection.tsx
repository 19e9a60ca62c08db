import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../lib/format/dates';
import { joinDetails } from '../../lib/format/units';
import type { RemoteFile } from '../../lib/media/types';
import { useShareServer } from '../../state/servers';
import { Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function FileSection({ file }: { file: RemoteFile | null }): ReactElement {
  const server = useShareServer(file?.shareId);
  const share = server?.shares.find(({ id }) => id === file?.shareId);
  return (
    <Section title="File">
      {file ? (
        <View style={styles.row}>
          <IconTile icon="folder-outline" />
          <View style={styles.text}>
            <Text selectable variant="detail" weight="medium">
              {file.path}
            </Text>
            <Text variant="detail" color="secondaryText">
              {joinDetails([
                server && share && `${share.name} on ${server.displayName}`,
                formatDate(file.modifiedAt),
              ])}
            </Text>
          </View>
        </View>
      ) : (
        <ListRow
          icon="phone-portrait-outline"
          title="Only on this device"
          hint="The original is no longer on a saved server."
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    flexDirection: 'row',
    gap: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
