import type { JSHandle, Page } from 'playwright-core';
import type { RootStackParams } from '../../src/navigation/routes';
import type { DemoNetwork } from '../preview/demoNetwork';
import type { PreviewHandle } from '../preview/previewHandle';

export interface SceneContext {
  page: Page;
  /** `app.evaluate((app, argument) => …, argument)` runs in the page, without closure variables. */
  app: JSHandle<PreviewHandle>;
  navigate<Name extends keyof RootStackParams>(
    name: Name,
    params?: RootStackParams[Name],
  ): Promise<void>;
  /** Waits until the screen has settled, then writes `<feature>-<scene>[-<step>].png`. */
  capture(step?: string): Promise<void>;
}

/** Each file in scenes/ exports an array of these as `scenes`. */
export interface Scene {
  name: string;
  /** `library`: the demo share is saved and crawled. Default: `library`. */
  start?: 'freshInstall' | 'library';
  hasProgress?: boolean;
  hasUnusualTitles?: boolean;
  /** Runs in the page, without closure variables, before the app launches. */
  beforeLaunch?: (network: DemoNetwork) => void;
  /** Console errors that the scene causes on purpose. */
  expectedErrors?: RegExp;
  /** A scene that does not call `capture` is captured when it ends. */
  run?(context: SceneContext): Promise<void>;
}
