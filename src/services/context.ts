import type { Database } from '../db/database';
import type { ServiceAdapters } from '../platform/adapters';
import type { EventBus } from './events';
import type { PreferenceService } from './preferences/preferenceService';
import type { ServerService } from './servers/serverService';

/** What every feature service is built from. */
export interface ServiceContext {
  adapters: ServiceAdapters;
  database: Database;
  events: EventBus;
  preferences: PreferenceService;
  servers: ServerService;
}

/** A service that works by itself between `start` and `stop`. Its factory has no side effects. */
export interface BackgroundService {
  /** Resolves quickly, without waiting for the network. */
  start(): Promise<void>;
  /** Resolves when no more database access can follow. Safe to call without `start`. */
  stop(): Promise<void>;
}
