import { existsSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import koffi from 'koffi';
import type { CoreBinding } from '../../modules/smb/src/coreBinding';
import { SmbError } from '../../src/lib/errors/smbError';

const LIBRARY_NAME = process.platform === 'darwin' ? 'libsmb_core.dylib' : 'libsmb_core.so';
const BUILD_DIRECTORY = path.resolve(__dirname, '../../modules/smb/core/build');

export interface NodeCoreBinding extends CoreBinding {
  /** Cancels the pending requests and stops the core's threads. Await it before `process.exit`. */
  close(): Promise<void>;
}

function loadLibrary() {
  const libraryPath = path.join(BUILD_DIRECTORY, LIBRARY_NAME);
  if (!existsSync(libraryPath)) {
    throw new Error(`${libraryPath} does not exist. Build it with "npm run build:core".`);
  }
  const library = koffi.load(libraryPath);
  const eventCallback = koffi.pointer(koffi.proto('void', ['void *', 'str', 'size_t']));
  return {
    eventCallback,
    createClient: library.func('smb_core_create_client', 'void *', [eventCallback, 'void *']),
    submitRequest: library.func('smb_core_submit_request', 'void', ['void *', 'int32_t', 'str']),
    cancelRequest: library.func('smb_core_cancel_request', 'void', ['void *', 'int32_t']),
    destroyClient: library.func('smb_core_destroy_client', 'void', ['void *']),
  };
}

let loadedLibrary: ReturnType<typeof loadLibrary> | undefined;

export function createCoreBinding(): NodeCoreBinding {
  const library = (loadedLibrary ??= loadLibrary());
  const listeners: ((eventJson: string) => void)[] = [];
  const callback = koffi.register((_context: unknown, eventJson: string) => {
    // Leaves the native frame first: an exception must not unwind through it.
    queueMicrotask(() => listeners.forEach((listener) => listener(eventJson)));
  }, library.eventCallback);

  let client: unknown = library.createClient(callback, null);
  if (!client) throw new Error('smb_core_create_client returned NULL');
  // The core's threads are invisible to the event loop, which would otherwise end mid-request.
  const keepAliveTimer = setInterval(() => {}, 2 ** 30);

  let destruction: Promise<void> | undefined;

  async function destroyClient(): Promise<void> {
    const destroyedClient = client;
    client = null;
    // Asynchronous, because the core waits for its last events, which need this thread.
    await promisify(library.destroyClient.async)(destroyedClient);
    koffi.unregister(callback);
    clearInterval(keepAliveTimer);
  }

  return {
    submitRequest(requestId, requestJson) {
      if (!client) throw new SmbError('cancelled', 'the core is closed');
      library.submitRequest(client, requestId, requestJson);
    },
    cancelRequest(requestId) {
      if (client) library.cancelRequest(client, requestId);
    },
    addEventListener(listener) {
      listeners.push(listener);
    },
    close: () => (destruction ??= destroyClient()),
  };
}
