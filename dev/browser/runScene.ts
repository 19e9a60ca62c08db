import { mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { Scene } from './scene';
import { VIEWPORTS, type ViewportName } from './viewports';
import { waitUntilSettled } from './waitUntilSettled';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../.cache/screenshots');
/** Includes Metro's first bundling. */
const LAUNCH_TIMEOUT_MS = 240_000;
const ACTION_TIMEOUT_MS = 30_000;

export interface SceneOptions {
  url: string;
  viewport: ViewportName;
  appearance: 'dark' | 'light';
  textScale: number;
}

export interface SceneResult {
  screenshotPaths: string[];
  errors: string[];
}

export function formatVariant({ viewport, appearance, textScale }: SceneOptions): string {
  return [
    viewport !== 'phone' && viewport,
    appearance !== 'dark' && appearance,
    textScale !== 1 && `text${textScale}`,
  ]
    .filter(Boolean)
    .map((part) => `.${part}`)
    .join('');
}

function createSceneUrl(scene: Scene, { url, appearance, textScale }: SceneOptions): string {
  const sceneUrl = new URL(url);
  const flags = {
    noHint: true,
    library: scene.start !== 'freshInstall',
    progress: scene.hasProgress,
    unusualTitles: scene.hasUnusualTitles,
    light: appearance === 'light',
  };
  for (const [name, isSet] of Object.entries(flags)) if (isSet) sceneUrl.searchParams.set(name, '');
  if (textScale !== 1) sceneUrl.searchParams.set('textScale', String(textScale));
  return sceneUrl.href;
}

async function openPage(browser: Browser, scene: Scene, options: SceneOptions): Promise<Page> {
  const { insets, ...viewport } = VIEWPORTS[options.viewport];
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    hasTouch: true,
    colorScheme: options.appearance,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // Fast Refresh would reload the page when a file is saved during a scene.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  // tsx wraps named functions in a `__name` helper, also in those that are sent to the page.
  await page.addInitScript(
    `window.__name = (value) => value; window.beforeHomereelLaunch = ${scene.beforeLaunch};`,
  );
  return page;
}

async function launchApp(page: Page, url: string): Promise<void> {
  const [bundle] = await Promise.all([
    page.waitForResponse(/\/index\.ts\.bundle/, { timeout: LAUNCH_TIMEOUT_MS }),
    page.goto(url, { timeout: LAUNCH_TIMEOUT_MS }),
  ]);
  if (!bundle.ok()) {
    const { message } = (await (await fetch(bundle.url())).json()) as { message: string };
    throw new Error(`Bundling failed: ${message}`);
  }
  await page.waitForFunction(() => window.homereel !== undefined, undefined, {
    timeout: 2 * ACTION_TIMEOUT_MS,
  });
}

/** Runs `scene` in a fresh browser profile. A failure is reported in `errors`, with a screenshot. */
export async function runScene(
  browser: Browser,
  scene: Scene,
  options: SceneOptions,
): Promise<SceneResult> {
  const result: SceneResult = { screenshotPaths: [], errors: [] };
  const page = await openPage(browser, scene, options);
  const recordError = (message: string): void => {
    if (!scene.expectedErrors?.test(message)) result.errors.push(message);
  };
  page.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      recordError(`${message.text()} (${message.location().url.slice(0, 100)})`),
  );
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));

  async function capture(step?: string): Promise<void> {
    const fileName = `${[scene.name, step].filter(Boolean).join('-')}${formatVariant(options)}.png`;
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await waitUntilSettled(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    result.screenshotPaths.push(path.join(OUTPUT_DIRECTORY, fileName));
  }

  try {
    await launchApp(page, createSceneUrl(scene, options));
    const app = await page.evaluateHandle(() => window.homereel);
    const navigate = (name: string, params?: object): Promise<void> =>
      app.evaluate(({ navigation }, route) => navigation.navigate(route as never), {
        name,
        params,
      });
    await scene.run?.({ page, app, navigate, capture });
    if (result.screenshotPaths.length === 0) await capture();
  } catch (error) {
    result.errors.push(String(error));
    await capture('failed').catch(() => undefined);
  }
  await page.close();
  return result;
}
