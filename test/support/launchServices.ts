import type { ServiceAdapters } from '../../src/platform/adapters';
import { createServices, type Services } from '../../src/services/createServices';
import { addCleanup } from './cleanup';

export interface LaunchedServices {
  /** Replaced by `relaunch`. */
  services: Services;
  /** Closes the services and opens new ones on the same data. They are not started. */
  relaunch(): Promise<Services>;
  close(): Promise<void>;
}

/** Opens the services without starting them, and registers their cleanup. */
export async function launchServices(adapters: ServiceAdapters): Promise<LaunchedServices> {
  let isOpen = true;
  const launched: LaunchedServices = {
    services: await createServices(adapters),
    async relaunch() {
      await launched.close();
      launched.services = await createServices(adapters);
      isOpen = true;
      return launched.services;
    },
    async close() {
      if (!isOpen) return;
      isOpen = false;
      await launched.services.close();
    },
  };
  addCleanup(launched.close);
  return launched;
}
