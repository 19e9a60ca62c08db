import { SmbError } from '../../lib/errors/smbError';
import type { SharePath } from '../../lib/media/types';
import type { StreamOptions } from '../../platform/smb';
import type { ServiceContext } from '../context';

type PreviewOptions = Omit<Extract<StreamOptions, { purpose: 'preview' }>, 'purpose'> & {
  signal: AbortSignal;
};

/**
 * Passes a proxy URL of `file` to `decode`. A decoder reports a lost connection like a corrupt
 * file, so after a failure the connection is checked, and its `SmbError` takes precedence.
 */
export function decodeRemoteFile<Result>(
  { adapters: { smb }, servers }: ServiceContext,
  file: SharePath,
  options: PreviewOptions,
  decode: (sourceUri: string) => Promise<Result>,
): Promise<Result> {
  const { signal } = options;
  return servers.runAtPath(file, async (location) => {
    const stream = await smb.openStream(location, {
      purpose: 'preview',
      priority: 'background',
      ...options,
    });
    // Closing the stream is what interrupts the decoder. It may already be closed.
    const closeStream = (): Promise<void> => smb.closeStream(stream.id).catch(() => undefined);
    signal.addEventListener('abort', closeStream);
    try {
      if (!signal.aborted) return await decode(stream.url);
    } catch (error) {
      if (!signal.aborted) {
        const { state, errorCode } = await smb.getStreamStatus(stream.id);
        if (state !== 'ready')
          throw new SmbError(errorCode ?? 'unreachable', `the stream is ${state}`);
        await smb.getFileInfo(location, { signal });
        throw error;
      }
    } finally {
      signal.removeEventListener('abort', closeStream);
      await closeStream();
    }
    throw new SmbError('cancelled', `decoding of path ${file.path} was cancelled`);
  });
}
