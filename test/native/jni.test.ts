import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createDownloader } from '../../modules/smb/src/createDownloader';
import { createSmbClient } from '../../modules/smb/src/createSmbClient';
import { addCleanup, createTemporaryDirectory } from '../support/cleanup';
import { startSamba } from '../support/samba';
import { BUILD_TIMEOUT_MS, REPOSITORY_DIRECTORY, runBuildTool } from './support';

const BUILD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/jni');
const JAR_PATH = path.join(BUILD_DIRECTORY, 'relay.jar');
const FILE_NAME = 'Amélie 🎬 (2001).mkv';
const CONTENT = 'frames';

let samba;

beforeAll(async () => {
  const jobCount = process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());
  runBuildTool('cmake', ['-S', 'test/native/jvm', '-B', BUILD_DIRECTORY]);
  runBuildTool('cmake', ['--build', BUILD_DIRECTORY, '--parallel', jobCount]);
  runBuildTool('kotlinc', [
    'modules/smb/android/src/main/java/expo/modules/smb/SmbCore.kt',
    'test/native/jvm/CoreRelay.kt',
    ...['-include-runtime', '-d', JAR_PATH],
  ]);
  samba = await startSamba();
  samba.writeFile(FILE_NAME, CONTENT);
}, BUILD_TIMEOUT_MS);

/** The app's `SmbClient` and `Downloader` over Kotlin and JNI, with the JVM's JNI checks on. */
function startJvm() {
  const jvm = spawn(
    'java',
    [
      ...['-Xcheck:jni', '-XX:+DisplayVMOutputToStderr', `-Djava.library.path=${BUILD_DIRECTORY}`],
      ...['-classpath', JAR_PATH, 'CoreRelayKt'],
    ],
    { stdio: 'pipe' },
  );
  addCleanup(() => jvm.kill('SIGKILL'));
  const closure = once(jvm, 'close');
  let diagnostics = '';
  jvm.stderr.on('data', (chunk) => (diagnostics += chunk));

  const binding = {
    submitRequest: (requestId, json) => jvm.stdin.write(`submit ${requestId} ${json}\n`),
    cancelRequest: (requestId) => jvm.stdin.write(`cancel ${requestId}\n`),
    addEventListener: (listener) => createInterface({ input: jvm.stdout }).on('line', listener),
  };

  async function stopJvm() {
    jvm.stdin.end();
    const [exitCode] = await closure;
    return { exitCode, diagnostics };
  }

  return {
    smb: createSmbClient(binding, jest.fn()),
    downloader: createDownloader(binding),
    stopJvm,
  };
}

async function connectToShare(smb) {
  return { sessionId: await smb.connect(samba.host, samba.port, TEST_LOGIN), share: 'Media' };
}

it('lists a file with an emoji in its name', async () => {
  const { smb } = startJvm();
  const { entries } = await smb.list({ ...(await connectToShare(smb)), path: '' });
  expect(entries.map(({ name }) => name)).toEqual([FILE_NAME]);
});

it('reads that file through the proxy', async () => {
  const { smb } = startJvm();
  const bytes = await smb.openRead({ ...(await connectToShare(smb)), path: FILE_NAME }, 0, 100);
  expect(Buffer.from(bytes).toString()).toBe(CONTENT);
});

it('downloads to a local path with an emoji', async () => {
  const { smb, downloader } = startJvm();
  const source = { ...(await connectToShare(smb)), path: FILE_NAME };
  const finalPath = path.join(createTemporaryDirectory(), FILE_NAME);
  await downloader.transferFile({
    source,
    expected: await smb.getFileInfo(source),
    partialPath: `${finalPath}.part`,
    finalPath,
    offset: 0,
    onProgress: jest.fn(),
  });
  expect(readFileSync(finalPath, 'utf8')).toBe(CONTENT);
});

it('cancels a request', async () => {
  const controller = new AbortController();
  const delay = startJvm().downloader.waitForDelay(BUILD_TIMEOUT_MS, controller.signal);
  controller.abort();
  await expect(delay).rejects.toMatchObject({ code: 'cancelled' });
});

it('closes after many events without a JNI warning', async () => {
  const { smb, downloader, stopJvm } = startJvm();
  await connectToShare(smb);
  for (let index = 0; index < 200; index++) await downloader.waitForDelay(0);

  const { exitCode, diagnostics } = await stopJvm();

  expect(diagnostics).not.toMatch(/WARNING in native method|JNI local refs|FATAL ERROR/);
  expect(exitCode).toBe(0);
});
