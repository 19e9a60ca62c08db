import { printJson, runWithShare, type Command } from '../command';

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function waitForTermination(): Promise<void> {
  return new Promise((resolve) => {
    // The proxy runs on native threads, which do not keep Node's event loop alive.
    const keepAliveTimer = setInterval(() => undefined, MAX_TIMER_DELAY_MS);
    for (const signal of ['SIGTERM', 'SIGINT']) {
      process.on(signal, () => resolve(clearInterval(keepAliveTimer)));
    }
  });
}

export const runCommand: Command = (commandArguments) =>
  runWithShare(commandArguments, async ({ servers, adapters: { smb } }, file) => {
    const stream = await servers.runAtPath(file, (location) =>
      smb.openStream(location, { purpose: 'playback' }),
    );
    const termination = waitForTermination();
    printJson({ url: stream.url });
    await termination;
    await smb.closeStream(stream.id);
  });
