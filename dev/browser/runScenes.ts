import path from 'node:path';
import { runCleanups } from '../../test/support/cleanup';
import { writeContactSheet } from './contactSheet';
import { launchBrowser } from './launchBrowser';
import { startPreviewServer } from './previewServer';
import { formatVariant, OUTPUT_DIRECTORY, runScene, type SceneOptions } from './runScene';
import type { Scene } from './scene';
import { VIEWPORTS } from './viewports';

const MAX_ERROR_LENGTH = 1200;

/**
 * Runs the scenes against the server at `PREVIEW_URL`, or against one of its own. Any error sets
 * the exit code.
 */
export async function runScenes(
  runName: string,
  scenes: Scene[],
  variant: Omit<SceneOptions, 'url'>,
): Promise<void> {
  try {
    const options = { ...variant, url: process.env.PREVIEW_URL ?? (await startPreviewServer()) };
    const browser = await launchBrowser();
    const screenshotPaths: string[] = [];
    for (const scene of scenes) {
      const result = await runScene(browser, scene, options);
      screenshotPaths.push(...result.screenshotPaths);
      console.log(`${result.errors.length === 0 ? 'ok' : 'FAILED'} ${scene.name}`);
      for (const error of new Set(result.errors))
        console.log(`  ${error.slice(0, MAX_ERROR_LENGTH)}`);
      if (result.errors.length > 0) process.exitCode = 1;
    }
    if (screenshotPaths.length === 0) return;
    const sheetPath = path.join(OUTPUT_DIRECTORY, `sheet-${runName}${formatVariant(options)}.png`);
    await writeContactSheet(screenshotPaths, VIEWPORTS[options.viewport], sheetPath);
    console.log(`Contact sheet: ${sheetPath}`);
  } finally {
    await runCleanups();
  }
}
