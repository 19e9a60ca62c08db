import { readUri } from '../../dev/node/readUri';
import { TEST_LOGIN } from '../../dev/testLogin';
import { LIST_PAGE_SIZE, type SmbClient, type SmbLocation } from '../../src/platform/smb';
import { openShare, type ContractFixture, type CreateFixture } from './contractFixture';

export function describeSmbClientContract(createFixture: CreateFixture): void {
  let fixture: ContractFixture;
  let smb: SmbClient;
  let getLocation: (path: string) => SmbLocation;

  beforeEach(async () => {
    fixture = await createFixture();
    fixture.writeFile('Movies/Film.mkv', '0123456789');
    smb = fixture.adapters.smb;
    getLocation = await openShare(fixture);
  });

  describe('connecting', () => {
    it('rejects a wrong password with authFailed', async () => {
      const login = smb.connect(fixture.host, fixture.port, { ...TEST_LOGIN, password: 'wrong' });
      await expect(login).rejects.toMatchObject({ code: 'authFailed' });
    });

    it('rejects a login on a stopped server with unreachable', async () => {
      await fixture.stopServer();
      await expect(openShare(fixture)).rejects.toMatchObject({ code: 'unreachable' });
    });

    it('rejects a request with unreachable after the server stops', async () => {
      await fixture.stopServer();
      await expect(smb.list(getLocation(''))).rejects.toMatchObject({ code: 'unreachable' });
    });

    it('rejects a request on a disconnected session with cancelled', async () => {
      await smb.disconnect(getLocation('').sessionId);
      await expect(smb.list(getLocation(''))).rejects.toMatchObject({ code: 'cancelled' });
    });

    it('reports whether the port is open', async () => {
      expect(await smb.probePort(fixture.host, fixture.port, 10_000)).toBe(true);
      await fixture.stopServer();
      expect(await smb.probePort(fixture.host, fixture.port, 10_000)).toBe(false);
    });
  });

  describe('shares', () => {
    it('lists disk shares only', async () => {
      expect(await smb.listShares(getLocation('').sessionId)).toEqual(['Media']);
    });

    it('opens a share in any letter case', async () => {
      expect(await smb.getShareInfo(getLocation('').sessionId, 'MEDIA')).toEqual({
        encrypted: false,
      });
    });

    it('rejects an unknown share with notFound', async () => {
      await expect(smb.getShareInfo(getLocation('').sessionId, 'Other')).rejects.toMatchObject({
        code: 'notFound',
      });
    });
  });

  describe('listing', () => {
    it('reports the same size and time as getFileInfo', async () => {
      const { modifiedAt } = await smb.getFileInfo(getLocation('Movies/Film.mkv'));
      const { entries } = await smb.list(getLocation('Movies'));
      expect(entries).toEqual([{ name: 'Film.mkv', isDir: false, size: 10, modifiedAt }]);
    });

    it('reports the same ID for a directory and for its entry in the parent', async () => {
      const { directoryId } = await smb.list(getLocation('Movies'));
      const { entries } = await smb.list(getLocation(''));
      expect(entries).toMatchObject([{ name: 'Movies', isDir: true, directoryId }]);
    });

    it('returns each entry of a large directory once, in pages', async () => {
      const expectedNames = Array.from(
        { length: 2 * LIST_PAGE_SIZE + 1 },
        (_, index) => `${index}.jpg`,
      );
      for (const name of expectedNames) fixture.writeFile(`Photos/${name}`, name);

      const pages = [];
      let cursor: number | undefined;
      do {
        const page = await smb.list(getLocation('Photos'), { cursor });
        pages.push(page.entries.map(({ name }) => name));
        cursor = page.nextCursor ?? undefined;
      } while (cursor !== undefined);

      expect(Math.max(...pages.map((names) => names.length))).toBeLessThanOrEqual(LIST_PAGE_SIZE);
      expect(pages.flat().sort()).toEqual(expectedNames.sort());
    });

    it('rejects a missing directory with notFound', async () => {
      await expect(smb.list(getLocation('Missing'))).rejects.toMatchObject({ code: 'notFound' });
    });

    it('rejects an aborted request with cancelled', async () => {
      await expect(
        smb.list(getLocation(''), { signal: AbortSignal.abort() }),
      ).rejects.toMatchObject({
        code: 'cancelled',
      });
    });
  });

  describe('reading', () => {
    it.each([
      { offset: 2, length: 3, expected: '234' },
      { offset: 8, length: 5, expected: '89' },
      { offset: 10, length: 5, expected: '' },
    ])(
      'reads "$expected" for $length bytes at offset $offset',
      async ({ offset, length, expected }) => {
        const bytes = await smb.openRead(getLocation('Movies/Film.mkv'), offset, length);
        expect(Buffer.from(bytes).toString()).toBe(expected);
      },
    );

    it.each(['Agent #7 100% a+b & c.mkv', 'Ame\u0301lie.mkv', 'Party 🎉.mp4'])(
      'lists and reads %s',
      async (name) => {
        fixture.writeFile(`Names/${name}`, 'content');
        expect((await smb.list(getLocation('Names'))).entries).toMatchObject([{ name }]);
        expect(await smb.openRead(getLocation(`Names/${name}`), 0, 100)).toHaveLength(7);
      },
    );

    it('rejects a missing file with notFound', async () => {
      await expect(smb.openRead(getLocation('Missing.mkv'), 0, 1)).rejects.toMatchObject({
        code: 'notFound',
      });
    });
  });

  describe('streams', () => {
    it('serves a file at a loopback URL that has its extension but not its name', async () => {
      const { url, size } = await smb.openStream(getLocation('Movies/Film.mkv'), {
        purpose: 'playback',
      });
      expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/(?!.*Film).*\.mkv$/);
      expect(size).toBe(10);
      expect(String(await readUri(url))).toBe('0123456789');
    });

    it('serves a range as a whole file', async () => {
      const { url } = await smb.openStream(getLocation('Movies/Film.mkv'), {
        purpose: 'preview',
        range: { offset: 4, length: 3 },
        extension: 'jpg',
      });
      expect(url).toMatch(/\.jpg$/);
      expect(String(await readUri(url))).toBe('456');
    });

    it('answers a range that starts at the end of the file with 416', async () => {
      const { url } = await smb.openStream(getLocation('Movies/Film.mkv'), { purpose: 'playback' });
      expect((await fetch(url, { headers: { Range: 'bytes=10-' } })).status).toBe(416);
    });

    it('stops serving a closed stream', async () => {
      const { id, url } = await smb.openStream(getLocation('Movies/Film.mkv'), {
        purpose: 'playback',
      });
      await smb.closeStream(id);
      await expect(readUri(url)).rejects.toBeDefined();
    });
  });
}
