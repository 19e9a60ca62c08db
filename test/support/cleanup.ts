import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];

/** Runs the cleanups in reverse order of registration, except the first `retainedCount`. */
export async function runCleanups(retainedCount = 0): Promise<void> {
  const errors: unknown[] = [];
  for (const cleanup of cleanups.splice(retainedCount).reverse()) {
    try {
      await cleanup();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

/**
 * In Jest, `cleanup` runs after the current test, or after the file when it is registered in
 * `beforeAll`. Elsewhere it runs on `runCleanups`.
 */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export function countCleanups(): number {
  return cleanups.length;
}

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'homereel-'));
  addCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}

if (typeof afterEach === 'function') {
  let retainedCount = 0;
  beforeEach(() => {
    retainedCount = countCleanups();
  });
  afterEach(() => runCleanups(retainedCount));
  afterAll(() => runCleanups());
}
