import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PairingRequest } from '../lib/sync/pairingForm';
import type { RestoreResult } from '../services/sync/backupContent';
import type { BackupSummary } from '../services/sync/backups';
import type { IssuedCode, PairedDevice } from '../services/sync/devices';
import type { SyncStatus } from '../services/sync/syncService';
import { useServices } from './services';

type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

// The default error toast describes SMB errors, so the Sync screen shows these failures itself.
function useSyncMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): Mutation<Result, Variables> {
  return useMutation({ mutationFn, meta: { hasInlineError: true }, gcTime: 0 });
}

/** The data is null while the device is not paired. */
export function useSyncStatus(): UseQueryResult<SyncStatus | null> {
  return useQuery({
    queryKey: ['syncStatus'],
    queryFn: useServices().sync.getStatus,
    meta: { invalidatedBy: ['syncChanged', 'playbackStateChanged'] },
  });
}

/** `ownDeviceId` keeps the lists of two pairings apart. */
export function usePairedDevices(ownDeviceId: string): UseQueryResult<PairedDevice[]> {
  return useQuery({
    queryKey: ['pairedDevices', ownDeviceId],
    queryFn: useServices().sync.listDevices,
    meta: { invalidatedBy: ['syncChanged'] },
    gcTime: 0,
  });
}

export function useBackups(ownDeviceId: string): UseQueryResult<BackupSummary[]> {
  return useQuery({
    queryKey: ['backups', ownDeviceId],
    queryFn: useServices().sync.listBackups,
    meta: { invalidatedBy: ['syncChanged'] },
    gcTime: 0,
  });
}

export function usePairDevice(): Mutation<void, PairingRequest> {
  return useSyncMutation(useServices().sync.pairDevice);
}

export function useRequestCodeEmail(): Mutation<void, string> {
  return useSyncMutation(useServices().sync.requestCodeEmail);
}

export function useUnpairDevice(): Mutation<{ isRevoked: boolean }> {
  return useSyncMutation(useServices().sync.unpairDevice);
}

export function useSynchronize(): Mutation<void> {
  return useSyncMutation(useServices().sync.synchronize);
}

export function useIssueCode(): Mutation<IssuedCode> {
  return useSyncMutation(useServices().sync.issueCode);
}

export function useRenameDevice(deviceId: string): Mutation<void, string> {
  const { sync } = useServices();
  return useSyncMutation((name: string) => sync.renameDevice(deviceId, name));
}

export function useRevokeDevice(): Mutation<void, string> {
  return useSyncMutation(useServices().sync.revokeDevice);
}

export function useCreateBackup(): Mutation<BackupSummary> {
  return useSyncMutation(useServices().sync.createBackup);
}

export function useRestoreBackup(): Mutation<RestoreResult, string> {
  return useSyncMutation(useServices().sync.restoreBackup);
}

export function useDeleteBackup(): Mutation<void, string> {
  return useSyncMutation(useServices().sync.deleteBackup);
}
