import { useMutation } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import type { Preferences } from '../lib/preferences/preferences';
import { useServices } from './services';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  const { events, preferences } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      events.on('preferencesChanged', listener);
      return () => events.off('preferencesChanged', listener);
    },
    [events],
  );
  return useSyncExternalStore(subscribe, () => preferences.getPreferences()[key]);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useServices();
  return useMutation({ mutationFn: preferences.updatePreferences }).mutate;
}
