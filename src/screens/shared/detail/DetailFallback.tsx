import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen, ScreenHeader } from '../../../ui/Screen';
import { Skeleton } from '../../../ui/Skeleton';
import { GUTTER, radii, spacing } from '../../../ui/tokens';
import { LoadError } from '../items/LoadError';
import { DetailColumn, TITLE_OVERLAP, useHeroHeight } from './DetailList';
import { DetailTopBar } from './DetailTopBar';
import { MAX_CONTROLS_WIDTH } from './PlayControls';

function DetailSkeleton(): ReactElement {
  return (
    <View>
      <View
        accessible
        role="progressbar"
        aria-label="Loading"
        style={{ paddingTop: useHeroHeight() - TITLE_OVERLAP }}
      >
        <DetailColumn>
          <View style={styles.lines}>
            <Skeleton width="62%" height={28} />
            <Skeleton width="36%" height={16} />
            <Skeleton width="100%" height={50} radius={radii.pill} style={styles.button} />
          </View>
        </DetailColumn>
      </View>
      <DetailTopBar />
    </View>
  );
}

/** What a detail screen shows while its query is pending, has failed or has found nothing. */
export function DetailFallback({ query }: { query: UseQueryResult }): ReactElement {
  const navigation = useNavigation();
  if (query.isPending) return <DetailSkeleton />;
  return (
    <Screen>
      <ScreenHeader title="" onBack={navigation.goBack} />
      {query.isError ? (
        <LoadError onRetry={() => void query.refetch()} />
      ) : (
        <EmptyState
          icon="film-outline"
          title="No longer in the library"
          message="It was moved, renamed or deleted on the server."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { maxWidth: MAX_CONTROLS_WIDTH, paddingHorizontal: GUTTER, gap: spacing.sm },
  button: { marginTop: spacing.md },
});
