import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../lib/format/dates';
import { formatCount } from '../../lib/format/units';
import { getSyncErrorText } from '../../lib/sync/syncError';
import type { SyncStatus } from '../../services/sync/syncService';
import { useSynchronize } from '../../state/sync';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconTile, type Tone } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { showErrorToast } from './syncErrors';
import { useCurrentTime } from './useCurrentTime';

const TIME_AGO_REFRESH_MS = 30_000;

interface StatusSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  hint?: string;
}

function summarizeStatus({ errorCode, pendingCount, lastSyncAt }: SyncStatus): StatusSummary {
  if (errorCode) return { icon: 'alert', tone: 'danger', ...getSyncErrorText(errorCode) };
  if (pendingCount > 0 || lastSyncAt === null) {
    return { icon: 'sync', tone: 'neutral', title: 'Syncing…' };
  }
  return { icon: 'checkmark', tone: 'accent', title: 'Up to date' };
}

export function StatusCard({ status }: { status: SyncStatus }): ReactElement {
  const synchronization = useSynchronize();
  const now = useCurrentTime(TIME_AGO_REFRESH_MS);
  const { icon, tone, title, hint } = summarizeStatus(status);
  const { serverUrl, lastSyncAt, pendingCount, errorCode } = status;
  const pendingText =
    pendingCount > 0 ? ` ${formatCount(pendingCount, 'change')} will be sent later.` : '';
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={52} isRound />
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="secondaryText">
            {lastSyncAt === null
              ? 'Not synced yet'
              : `Last synced ${formatTimeAgo(lastSyncAt, now)}`}
          </Text>
          <Text selectable variant="detail" color="secondaryText">
            {serverUrl}
          </Text>
        </View>
      </View>
      {errorCode && <Text color="secondaryText">{`${hint}${pendingText}`}</Text>}
      <Button
        label={errorCode ? 'Retry' : 'Sync now'}
        icon="sync"
        variant="secondary"
        isCompact
        isBusy={synchronization.isPending}
        onPress={() => synchronization.mutate(undefined, { onError: showErrorToast })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 1 },
});
