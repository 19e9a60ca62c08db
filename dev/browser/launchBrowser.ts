import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import { addCleanup } from '../../test/support/cleanup';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`PATH has none of these programs: ${EXECUTABLE_NAMES.join(', ')}`);
  return executablePath;
}

/** Launches a Chromium that can reach loopback only. It is closed with the other cleanups. */
export async function launchBrowser(): Promise<Browser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-features=MediaRouter',
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
    ],
  });
  addCleanup(() => browser.close());
  return browser;
}
