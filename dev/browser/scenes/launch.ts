import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'fresh-install', start: 'freshInstall' },
  { name: 'library', hasProgress: true },
];
