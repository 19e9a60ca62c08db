import { statSync } from 'node:fs';
import path from 'node:path';
import { startDelayProxy, type DelayProxy } from '../../bench/delayProxy/startDelayProxy';
import { getPartialPath } from '../../src/lib/downloads/localPaths';
import { createTemporaryDirectory } from './cleanup';
import { runCli, startCli, type CliProcess } from './runCli';
import type { Samba } from './samba';

export interface DownloadCli {
  proxy: DelayProxy;
  dataDirectory: string;
  crawlShare(): Promise<void>;
  /** Runs `download-file` in a process of its own, so that a test can kill it. */
  startDownload(filePath: string): CliProcess;
  /** 0 before the transfer, and after its rename. */
  getPartialSize(downloadId: number): number;
}

/** One data directory, which reaches `samba` over a link of `bytesPerSecond`. */
export async function createDownloadCli(
  samba: Samba,
  bytesPerSecond: number,
): Promise<DownloadCli> {
  const proxy = await startDelayProxy(samba.port, { roundTripMs: 4, bytesPerSecond });
  const dataDirectory = createTemporaryDirectory();
  const getArguments = (command: string, filePath: string): string[] => [
    command,
    samba.getUrl(filePath, proxy.port),
    '--data-dir',
    dataDirectory,
  ];
  return {
    proxy,
    dataDirectory,
    startDownload: (filePath) => startCli(getArguments('download-file', filePath)),
    async crawlShare() {
      const { exitCode, lines } = await runCli(getArguments('crawl-share', ''));
      if (exitCode !== 0) throw new Error(`crawl-share failed: ${JSON.stringify(lines)}`);
    },
    getPartialSize(downloadId) {
      const partialPath = path.join(
        dataDirectory,
        'documents',
        getPartialPath(downloadId, 'video'),
      );
      return statSync(partialPath, { throwIfNoEntry: false })?.size ?? 0;
    },
  };
}
