import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatDate } from '../../lib/format/dates';
import { formatBytes, joinDetails } from '../../lib/format/units';
import type { RestoreResult } from '../../services/sync/backupContent';
import type { BackupSummary } from '../../services/sync/backups';
import { useBackups, useCreateBackup, useRestoreBackup } from '../../state/sync';
import { Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useColors } from '../../ui/theme';
import { showToast } from '../../ui/Toast';
import { BackupActions } from './BackupActions';
import { ListPlaceholderRow } from './ListPlaceholderRow';
import { showErrorToast, showOutcomeToast } from './syncErrors';

function describeBackup({ createdAt, sizeBytes }: BackupSummary): string {
  const time = `${formatDate(createdAt)}, ${format(createdAt, 'HH:mm')}`;
  return joinDetails([time, formatBytes(sizeBytes)]);
}

export function BackupSection({ ownDeviceId }: { ownDeviceId: string }): ReactElement {
  const navigation = useNavigation();
  const query = useBackups(ownDeviceId);
  const creation = useCreateBackup();
  const restoration = useRestoreBackup();
  const [selection, setSelection] = useState<{ backup: BackupSummary; key: number }>();
  const spinner = <ActivityIndicator aria-hidden color={useColors().accentText} />;

  /** Opens the library, under one password prompt for each server that needs it. */
  function finishRestore({ serverCount, serverIdsWithoutPassword }: RestoreResult): void {
    showToast('Backup restored');
    if (serverCount === 0) return;
    const prompts = serverIdsWithoutPassword.map((serverId) => ({
      name: 'EditServer' as const,
      params: { serverId },
    }));
    navigation.reset({ index: prompts.length, routes: [{ name: 'Tabs' }, ...prompts] });
  }

  return (
    <>
      <Section
        title="Backups"
        footer="Restore a backup on a new phone to get your servers, settings and watch progress back. The server keeps the last five from each device."
      >
        <ListRow
          icon="arrow-up-circle-outline"
          tone="accent"
          title="Back up now"
          hint={query.data?.length === 0 ? 'No backups yet' : undefined}
          trailing={creation.isPending && spinner}
          isDisabled={creation.isPending || restoration.isPending}
          onPress={() => showOutcomeToast(creation.mutateAsync(), 'Backed up')}
        />
        {query.data?.map((backup) => {
          const isRestoring = restoration.isPending && restoration.variables === backup.id;
          return (
            <ListRow
              key={backup.id}
              icon="archive-outline"
              title={`Backup of ${backup.deviceName}`}
              hint={isRestoring ? 'Restoring…' : describeBackup(backup)}
              trailing={isRestoring && spinner}
              isLink={!isRestoring}
              isDisabled={restoration.isPending}
              onPress={() => setSelection({ backup, key: (selection?.key ?? 0) + 1 })}
            />
          );
        }) ?? <ListPlaceholderRow query={query} errorTitle="Backups could not be loaded" />}
      </Section>
      {selection && (
        <BackupActions
          key={selection.key}
          backup={selection.backup}
          description={describeBackup(selection.backup)}
          onRestore={() =>
            restoration.mutate(selection.backup.id, {
              onSuccess: finishRestore,
              onError: showErrorToast,
            })
          }
        />
      )}
    </>
  );
}
