import { parentPort, workerData } from 'node:worker_threads';
import type { SqlValue } from '../../src/platform/storage';
import { getDatabasePath, openNodeSqlDriver } from './sqlDriver';

/** Without `parameters`, `source` is a script. */
export interface SqlRequest {
  source: string;
  parameters?: SqlValue[];
}

export type SqlReply = { rows: SqlValue[][] } | { error: unknown };

const driver = openNodeSqlDriver(getDatabasePath(workerData as string));

async function executeRequest({ source, parameters }: SqlRequest): Promise<SqlReply> {
  try {
    if (parameters) return { rows: await driver.executeQuery(source, parameters) };
    await driver.executeScript(source);
    return { rows: [] };
  } catch (error) {
    // A SqliteError is no native error, so it would lose its message between threads.
    return { error: new Error((error as Error).message) };
  }
}

parentPort?.on('message', async (request: SqlRequest | 'close') => {
  if (request === 'close') await driver.close().finally(() => parentPort?.close());
  else parentPort?.postMessage(await executeRequest(request));
});
