import { execFileSync } from 'node:child_process';
import { createCipheriv, createHash } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { createDownloadCli, type DownloadCli } from '../support/downloadCli';
import { hashFile } from '../support/downloads';
import type { CliProcess } from '../support/runCli';
import { startSamba, type Samba } from '../support/samba';
import { MEBIBYTE } from '../support/units';
import { waitUntil } from '../support/waitUntil';

const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? 10);
const FAULT_SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS_PER_FAULT = 30_000;
const FILE_SIZE = 24 * MEBIBYTE + 12_345;
const FAULT_TYPES = [
  'processKill',
  'droppedConnection',
  'serverRestart',
  'fullDisk',
  'replacedSource',
] as const;

interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** How many bytes cross the link between the previous fault and this one. */
  afterByteCount: number;
}

/** Every five consecutive faults have each type once, so that a short series covers them all. */
function generateFaults(): Fault[] {
  const types = fc.shuffledSubarray([...FAULT_TYPES], { minLength: FAULT_TYPES.length });
  const byteCounts = fc.sample(fc.noBias(fc.integer({ min: MEBIBYTE / 4, max: 10 * MEBIBYTE })), {
    seed: FAULT_SEED,
    numRuns: FAULT_COUNT,
  });
  const faultTypes = fc.sample(fc.noBias(types), { seed: FAULT_SEED, numRuns: FAULT_COUNT }).flat();
  return byteCounts.map((afterByteCount, index) => ({ type: faultTypes[index], afterByteCount }));
}

/** Pseudo-random bytes that differ everywhere between two values of `label`. */
function generateContent(label: string): Buffer {
  const key = createHash('sha256').update(`${FAULT_SEED} ${label}`).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(FILE_SIZE));
}

/** The download of one file, by as many processes as its faults make necessary. */
class FaultyDownload {
  private process: CliProcess;
  private versionCount = 0;
  private expectedErrors = new Set<string>();

  constructor(
    private readonly samba: Samba,
    private readonly cli: DownloadCli,
    private readonly filePath: string,
    private readonly downloadId: number,
  ) {
    this.process = cli.startDownload(filePath);
  }

  /** Resolves to false when the download ended before the fault was due. */
  async injectFault({ type, afterByteCount }: Fault): Promise<boolean> {
    const { proxy } = this.cli;
    const getByteCount = async () => (await proxy.getTrafficCounts()).downstreamByteCount;
    const dueByteCount = (await getByteCount()) + afterByteCount;
    await waitUntil(
      async () =>
        (await this.isComplete()) ||
        ((await getByteCount()) >= dueByteCount && this.getPartialSize() > 0),
      60_000,
    );
    // With the link stalled and bytes outstanding, the fault is certain to precede the final check.
    await proxy.stall();
    const partialSize = this.getPartialSize();
    const isRunning =
      partialSize > 0 && partialSize < FILE_SIZE && this.process.child.exitCode === null;
    if (isRunning) await this.applyFault(type, partialSize);
    await proxy.resume();
    if (isRunning && type === 'fullDisk') await this.process.exitCode;
    return isRunning;
  }

  async waitForLocalPath(): Promise<string> {
    await waitUntil(() => this.isComplete(), 60_000);
    return this.process.lines[0].localPath as string;
  }

  private getPartialSize(): number {
    return this.cli.getPartialSize(this.downloadId);
  }

  /** Relaunches a process that a fault has ended, as a user would. */
  private async isComplete(): Promise<boolean> {
    const { child, lines, exitCode } = this.process;
    if (child.exitCode === null && child.signalCode === null) return false;
    if ((await exitCode) === 0) return true;
    expect([...this.expectedErrors]).toContain(child.signalCode ?? lines[0]?.error);
    this.expectedErrors.clear();
    this.process = this.cli.startDownload(this.filePath);
    return false;
  }

  private async applyFault(type: Fault['type'], partialSize: number): Promise<void> {
    const { child, exitCode } = this.process;
    switch (type) {
      case 'processKill':
        this.expectedErrors.add('SIGKILL');
        child.kill('SIGKILL');
        await exitCode;
        return;
      case 'droppedConnection':
        await this.cli.proxy.dropConnections();
        return;
      case 'serverRestart':
        await this.samba.kill();
        return this.samba.start();
      case 'fullDisk':
        // The kernel then refuses writes past the limit, with a short write first, as on a full disk.
        this.expectedErrors.add('storageFull');
        execFileSync('prlimit', ['--pid', String(child.pid), `--fsize=${partialSize + 1000}`]);
        return;
      case 'replacedSource':
        this.expectedErrors.add('sourceChanged');
        return this.replaceSource();
    }
  }

  /** Keeps the size, and alternates between an overwrite in place and a rename over the file. */
  private replaceSource(): void {
    const sourcePath = this.samba.getPath(this.filePath);
    const content = generateContent(`${this.filePath} ${++this.versionCount}`);
    if ((this.downloadId + this.versionCount) % 2 === 0)
      return writeFileSync(sourcePath, content, { flag: 'r+' });
    writeFileSync(`${sourcePath}.new`, content);
    renameSync(`${sourcePath}.new`, sourcePath);
  }
}

it(
  `ends with the SHA-256 of the source after each of ${FAULT_COUNT} faults (seed ${FAULT_SEED})`,
  async () => {
    const samba = await startSamba();
    const cli = await createDownloadCli(samba, 30 * MEBIBYTE);
    const faults = generateFaults();
    for (let downloadId = 1; faults.length > 0; downloadId += 1) {
      const filePath = `Movies/Film ${downloadId} (2019).mkv`;
      const sourcePath = samba.writeFile(filePath, generateContent(filePath));
      await cli.crawlShare();

      const download = new FaultyDownload(samba, cli, filePath, downloadId);
      while (faults.length > 0 && (await download.injectFault(faults[0]))) faults.shift();
      const localPath = await download.waitForLocalPath();

      expect(await hashFile(localPath)).toBe(await hashFile(sourcePath));
      for (const finishedPath of [localPath, sourcePath]) rmSync(finishedPath);
    }
  },
  FAULT_COUNT * TIMEOUT_MS_PER_FAULT,
);
