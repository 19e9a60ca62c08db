import { Mutex } from 'async-mutex';
import { countPendingEntries, markAllPending } from '../../db/queries/progressSync';
import { deletePairing, insertPairing, selectPairing } from '../../db/queries/syncPairing';
import type { SyncPairing } from '../../db/schema/syncPairing';
import type { PairingRequest } from '../../lib/sync/pairingForm';
import { getSyncErrorCode, SyncError, type SyncErrorCode } from '../../lib/sync/syncError';
import type { BackgroundService } from '../context';
import type { BackupContext } from './backupContent';
import { createBackupOperations, type BackupOperations } from './backups';
import { createDeviceOperations, sendRevocation, type DeviceOperations } from './devices';
import { DEVICE_SECRET_KEY, DeviceSession } from './deviceSession';
import { redeemCode, requestCodeEmail } from './pairingRequests';
import { SyncLoop } from './syncLoop';

const UNPAIR_TIMEOUT_MS = 3_000;

export interface SyncStatus extends Omit<SyncPairing, 'cursor'> {
  /** The local changes that the server has not acknowledged. */
  pendingCount: number;
  /** The failure of the last exchange, or null. */
  errorCode: SyncErrorCode | null;
}

/** Until the device is paired, only `pairDevice` and `requestCodeEmail` use the network. */
export interface SyncService extends BackgroundService, DeviceOperations, BackupOperations {
  /** Resolves to null while the device is not paired. Makes no request. */
  getStatus(): Promise<SyncStatus | null>;
  /** Replaces the current pairing, if any, once the server has accepted the code. */
  pairDevice(request: PairingRequest): Promise<void>;
  requestCodeEmail(serverUrl: string): Promise<void>;
  /** Succeeds without the server; `isRevoked` is then false. Watch progress is kept. */
  unpairDevice(): Promise<{ isRevoked: boolean }>;
  synchronize(): Promise<void>;
}

export function createSyncService(context: BackupContext): SyncService {
  const { adapters, database, events } = context;
  const { credentialStore } = adapters;
  const pairingMutex = new Mutex();
  let loop: SyncLoop | undefined;

  function getLoop(): SyncLoop {
    if (!loop) throw new SyncError('revoked', 'the device is not paired');
    return loop;
  }

  async function startLoop(): Promise<void> {
    const pairing = await selectPairing(database);
    if (!pairing || loop) return;
    const session = new DeviceSession(pairing.serverUrl, pairing.deviceId, credentialStore);
    loop = new SyncLoop(context, session);
    loop.start();
  }

  async function stopLoop(): Promise<void> {
    await loop?.stop();
    loop = undefined;
  }

  async function revokeOwnDevice({ serverUrl, deviceId }: SyncPairing): Promise<boolean> {
    const session = new DeviceSession(serverUrl, deviceId, credentialStore);
    const timer = setTimeout(() => session.close(), UNPAIR_TIMEOUT_MS);
    try {
      await sendRevocation(session, deviceId);
      return true;
    } catch (error) {
      return getSyncErrorCode(error) === 'revoked';
    } finally {
      clearTimeout(timer);
    }
  }

  async function removePairing(): Promise<{ isRevoked: boolean }> {
    await stopLoop();
    const pairing = await selectPairing(database);
    const isRevoked = !pairing || (await revokeOwnDevice(pairing));
    await deletePairing(database);
    await credentialStore.removeItem(DEVICE_SECRET_KEY);
    return { isRevoked };
  }

  async function replacePairing(request: PairingRequest): Promise<void> {
    const { deviceId, secret } = await redeemCode(request);
    await removePairing();
    await credentialStore.setItem(DEVICE_SECRET_KEY, secret);
    await database.runTransaction(async (transaction) => {
      const { serverUrl } = request;
      await insertPairing(transaction, { deviceId, serverUrl, cursor: 0, lastSyncAt: null });
      await markAllPending(transaction);
    });
    await startLoop();
  }

  function changePairing<Result>(change: () => Promise<Result>): Promise<Result> {
    return pairingMutex.runExclusive(change).finally(() => events.emit('syncChanged'));
  }

  return {
    ...createDeviceOperations(events, () => getLoop().session),
    ...createBackupOperations(context, getLoop),
    requestCodeEmail,
    pairDevice: (request) => changePairing(() => replacePairing(request)),
    unpairDevice: () => changePairing(removePairing),
    synchronize: async () => getLoop().synchronize(),
    start: () => pairingMutex.runExclusive(startLoop),
    stop: () => pairingMutex.runExclusive(stopLoop),

    async getStatus() {
      const pairing = await selectPairing(database);
      if (!pairing) return null;
      const { serverUrl, deviceId, lastSyncAt } = pairing;
      const pendingCount = await countPendingEntries(database);
      return { serverUrl, deviceId, lastSyncAt, pendingCount, errorCode: loop?.errorCode ?? null };
    },
  };
}
