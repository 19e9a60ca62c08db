import { preferencesSchema, type Preferences } from '../../lib/preferences/preferences';
import type { KeyValueStore } from '../../platform/storage';
import type { EventBus } from '../events';

const STORAGE_KEY = 'preferences';

export interface PreferenceService {
  getPreferences(): Preferences;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function loadPreferenceService(
  settingsStore: KeyValueStore,
  events: EventBus,
): Promise<PreferenceService> {
  let preferences = preferencesSchema.parse(
    JSON.parse((await settingsStore.getItem(STORAGE_KEY)) ?? '{}'),
  );
  return {
    getPreferences: () => preferences,
    async updatePreferences(changes) {
      preferences = { ...preferences, ...changes };
      events.emit('preferencesChanged');
      await settingsStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
    },
  };
}
