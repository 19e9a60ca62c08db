import type { ApiSchemas } from '../../api/client';
import { buildPairingLink } from '../../lib/sync/serverUrl';
import type { EventBus } from '../events';
import type { DeviceSession } from './deviceSession';

export type PairedDevice = ApiSchemas['DeviceSummary'];

export interface IssuedCode {
  code: string;
  serverUrl: string;
  link: string;
  /** On this device's clock. */
  expiresAt: number;
}

export interface DeviceOperations {
  listDevices(): Promise<PairedDevice[]>;
  renameDevice(deviceId: string, name: string): Promise<void>;
  revokeDevice(deviceId: string): Promise<void>;
  /** Issues a code with which another device can pair. */
  issueCode(): Promise<IssuedCode>;
}

export async function sendRevocation(session: DeviceSession, deviceId: string): Promise<void> {
  const params = { path: { device_id: deviceId } };
  await session.sendRequest((client, signal) =>
    client.DELETE('/v1/devices/{device_id}', { params, signal }),
  );
}

export function createDeviceOperations(
  events: EventBus,
  getSession: () => DeviceSession,
): DeviceOperations {
  return {
    listDevices: async () =>
      getSession().sendRequest((client, signal) => client.GET('/v1/devices', { signal })),

    async renameDevice(deviceId, name) {
      const params = { path: { device_id: deviceId } };
      await getSession().sendRequest((client, signal) =>
        client.PATCH('/v1/devices/{device_id}', { params, body: { name }, signal }),
      );
      events.emit('syncChanged');
    },

    async revokeDevice(deviceId) {
      await sendRevocation(getSession(), deviceId);
      events.emit('syncChanged');
    },

    async issueCode() {
      const session = getSession();
      const { code, expiresInSec } = await session.sendRequest((client, signal) =>
        client.POST('/v1/pairing/codes', { signal }),
      );
      return {
        code,
        serverUrl: session.serverUrl,
        link: buildPairingLink(session.serverUrl, code),
        expiresAt: Date.now() + expiresInSec * 1000,
      };
    },
  };
}
