// Usage: npm run screenshots -- [PREFIX…] [--viewport NAME] [--appearance light] [--text-scale 2]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { listModules } from '../node/listModules';
import { runScenes } from './runScenes';
import type { Scene } from './scene';
import { VIEWPORTS, type ViewportName } from './viewports';

const variantSchema = z.object({
  viewport: z.enum(Object.keys(VIEWPORTS) as ViewportName[]).default('phone'),
  appearance: z.enum(['dark', 'light']).default('dark'),
  textScale: z.coerce.number().positive().default(1),
});

/** Loads the scenes whose full name, `<feature>-<scene>`, starts with one of `prefixes`. */
async function loadScenes(prefixes: string[]): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const [feature, moduleUrl] of listModules(path.join(__dirname, 'scenes'))) {
    if (!prefixes.some((prefix) => feature.startsWith(prefix) || prefix.startsWith(feature)))
      continue;
    const module = (await import(moduleUrl)) as { scenes: Scene[] };
    scenes.push(...module.scenes.map((scene) => ({ ...scene, name: `${feature}-${scene.name}` })));
  }
  return scenes.filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      viewport: { type: 'string' },
      appearance: { type: 'string' },
      'text-scale': { type: 'string' },
    },
  });
  const variant = variantSchema.parse({ ...values, textScale: values['text-scale'] });
  const scenes = await loadScenes(positionals.length > 0 ? positionals : ['']);
  if (scenes.length === 0) throw new Error(`No scene starts with: ${positionals.join(', ')}`);
  await runScenes(positionals[0] ?? 'all', scenes, variant);
}

void captureScreenshots();
