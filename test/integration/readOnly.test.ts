import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readUri } from '../../dev/node/readUri';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createSambaServices } from '../support/createSambaServices';
import { downloadVideo } from '../support/downloads';
import { startSamba } from '../support/samba';

const VIDEO_PATH = 'Movies/Film (2019).mkv';

/** Write data, append, write EA, delete child, write attributes, delete, write DAC and owner, maximum allowed, generic all and write. */
const WRITE_ACCESS_MASK =
  0x2 |
  0x4 |
  0x10 |
  0x40 |
  0x100 |
  0x1_0000 |
  0x4_0000 |
  0x8_0000 |
  0x200_0000 |
  0x1000_0000 |
  0x4000_0000;

function isModification(auditEntry) {
  const [operation, , accessMask, , disposition] = auditEntry.split('|');
  return (
    operation !== 'create_file' ||
    disposition !== 'open' ||
    (Number(accessMask) & WRITE_ACCESS_MASK) !== 0
  );
}

async function startAuditedSamba() {
  const samba = await startSamba({ shares: { Media: { isAudited: true } } });
  samba.writeFile(VIDEO_PATH, randomBytes(3_000_000));
  samba.writeFile('Movies/Film (2019).en.srt');
  return samba;
}

it('acceptance check 11: crawling, browsing, playing and downloading modify nothing', async () => {
  const samba = await startAuditedSamba();
  const { services, adapters, shareId, getRemoteFile } = await createSambaServices(samba);
  await services.start();

  await services.crawl.crawlShare(shareId);
  await services.browse.listMediaFiles({ shareId, path: 'Movies' });
  const video = await services.crawl.describeVideo(getRemoteFile(VIDEO_PATH));
  const stream = await services.servers.runAtPath(video.file, (location) =>
    adapters.smb.openStream(location, { purpose: 'playback' }),
  );
  expect(await readUri(stream.url)).toHaveLength(3_000_000);
  await adapters.smb.closeStream(stream.id);
  await downloadVideo(services, video);

  const auditLog = samba.readAuditLog();
  expect(auditLog).toContainEqual(expect.stringContaining(VIDEO_PATH));
  expect(auditLog.filter(isModification)).toEqual([]);
});

it.each([`put "${__filename}" copy.ts`, 'mkdir New', 'rename Movies Films', `del "${VIDEO_PATH}"`])(
  'detects a modification by another client in the audit log (case %#)',
  async (command) => {
    const samba = await startAuditedSamba();

    execFileSync(
      'smbclient',
      [`//${samba.host}/Media`, '-p', String(samba.port), '-U', TEST_LOGIN.username, '-c', command],
      {
        env: { ...process.env, PASSWD: TEST_LOGIN.password },
        stdio: 'pipe',
      },
    );

    expect(samba.readAuditLog().filter(isModification)).not.toEqual([]);
  },
);
