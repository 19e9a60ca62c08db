import { Worker } from 'node:worker_threads';
import type { SqlDriver, SqlValue } from '../../src/platform/storage';
import type { SqlReply, SqlRequest } from './sqlWorker';

/** Runs statements on another thread, as expo-sqlite does, so that they block no JavaScript. */
export function openThreadedSqlDriver(dataDirectory: string): SqlDriver {
  const worker = new Worker(require.resolve('./sqlWorker.ts'), {
    workerData: dataDirectory,
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
  // The worker replies in the order of the requests.
  const replyHandlers: ((reply: SqlReply) => void)[] = [];
  let failure: unknown = new Error('the database is closed');
  let hasExited = false;
  worker.on('message', (reply: SqlReply) => replyHandlers.shift()?.(reply));
  worker.on('error', (error) => (failure = error));
  const exit = new Promise((resolve) => worker.on('exit', resolve)).then(() => {
    hasExited = true;
    for (const handleReply of replyHandlers) handleReply({ error: failure });
  });

  function sendRequest(request: SqlRequest): Promise<SqlValue[][]> {
    if (hasExited) return Promise.reject(failure);
    return new Promise((resolve, reject) => {
      replyHandlers.push((reply) => ('error' in reply ? reject(reply.error) : resolve(reply.rows)));
      worker.postMessage(request);
    });
  }

  return {
    executeQuery: (source, parameters) => sendRequest({ source, parameters }),
    async executeScript(source) {
      await sendRequest({ source });
    },
    async close() {
      worker.postMessage('close');
      await exit;
    },
  };
}
