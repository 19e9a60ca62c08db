import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { Downloader, TransferRequest } from '../../src/platform/downloader';
import { openShare, type ContractFixture, type CreateFixture } from './contractFixture';

const CONTENT = randomBytes(3_500_000);

export function describeDownloaderContract(createFixture: CreateFixture): void {
  let fixture: ContractFixture;
  let downloader: Downloader;
  let request: TransferRequest;

  beforeEach(async () => {
    fixture = await createFixture();
    fixture.writeFile('Film.mkv', CONTENT);
    const { smb, files } = fixture.adapters;
    const source = (await openShare(fixture))('Film.mkv');
    await files.createDirectory({ area: 'documents', path: '' });
    downloader = fixture.adapters.downloader;
    request = {
      source,
      expected: await smb.getFileInfo(source),
      partialPath: files.getAbsolutePath({ area: 'documents', path: 'film.part' }),
      finalPath: files.getAbsolutePath({ area: 'documents', path: 'film.mkv' }),
      offset: 0,
      onProgress: () => undefined,
    };
  });

  it('copies the file to finalPath and leaves no partial file', async () => {
    await downloader.transferFile(request);
    expect(readFileSync(request.finalPath).equals(CONTENT)).toBe(true);
    expect(existsSync(request.partialPath)).toBe(false);
  });

  it('copies an empty file', async () => {
    fixture.writeFile('Film.mkv', '');
    await downloader.transferFile({
      ...request,
      expected: await fixture.adapters.smb.getFileInfo(request.source),
    });
    expect(readFileSync(request.finalPath)).toHaveLength(0);
  });

  it('reports ascending progress up to the size of the file', async () => {
    const reports: number[] = [];
    await downloader.transferFile({
      ...request,
      onProgress: (bytesDone) => reports.push(bytesDone),
    });
    expect(reports).toEqual([...reports].sort((left, right) => left - right));
    expect(reports.at(-1)).toBe(CONTENT.length);
  });

  it('keeps the bytes before offset and replaces those after it', async () => {
    const offset = 1_234_567;
    writeFileSync(request.partialPath, Buffer.alloc(2_000_000, 'x'));
    await downloader.transferFile({ ...request, offset });
    const expected = Buffer.concat([Buffer.alloc(offset, 'x'), CONTENT.subarray(offset)]);
    expect(readFileSync(request.finalPath).equals(expected)).toBe(true);
  });

  it('rejects an offset beyond the partial file with invalidArgument', async () => {
    writeFileSync(request.partialPath, 'short');
    await expect(downloader.transferFile({ ...request, offset: 1000 })).rejects.toMatchObject({
      code: 'invalidArgument',
    });
  });

  it('rejects a replaced source with sourceChanged', async () => {
    fixture.writeFile('Film.mkv', 'another version');
    await expect(downloader.transferFile(request)).rejects.toMatchObject({ code: 'sourceChanged' });
    expect(existsSync(request.finalPath)).toBe(false);
  });

  it('rejects a missing source with notFound', async () => {
    const source = { ...request.source, path: 'Missing.mkv' };
    await expect(downloader.transferFile({ ...request, source })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('keeps the partial file when the server is unreachable', async () => {
    writeFileSync(request.partialPath, CONTENT.subarray(0, 1000));
    await fixture.stopServer();
    await expect(downloader.transferFile({ ...request, offset: 1000 })).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(readFileSync(request.partialPath)).toHaveLength(1000);
  });

  it('rejects an aborted transfer with cancelled', async () => {
    await expect(
      downloader.transferFile({ ...request, signal: AbortSignal.abort() }),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('rejects an aborted delay with cancelled', async () => {
    const controller = new AbortController();
    const delay = downloader.waitForDelay(600_000, controller.signal);
    controller.abort();
    await expect(delay).rejects.toMatchObject({ code: 'cancelled' });
  });
}
