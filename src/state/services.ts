import { createContext, use } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import type { Services } from '../services/createServices';

export interface AppDependencies {
  services: Services;
  adapters: PlatformAdapters;
}

export const AppDependencyContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppDependencyContext);
  if (!dependencies) throw new Error('AppDependencyContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useAdapters(): PlatformAdapters {
  return useAppDependencies().adapters;
}
