import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';

interface ListPlaceholderRowProps {
  query: { isError: boolean; refetch(): unknown };
  errorTitle: string;
}

/** Stands in for a list from the sync server that is loading or failed to load. */
export function ListPlaceholderRow({ query, errorTitle }: ListPlaceholderRowProps): ReactElement {
  if (query.isError) {
    return (
      <ListRow
        icon="refresh-outline"
        title={errorTitle}
        hint="Tap to try again."
        onPress={query.refetch}
      />
    );
  }
  return (
    <View role="progressbar" aria-label="Loading" style={styles.row}>
      <Skeleton width={32} height={32} />
      <Skeleton width="45%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 63,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
