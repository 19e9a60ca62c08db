import type { RemoteFile } from '../../lib/media/types';
import type { ByteSource } from '../../lib/photos/byteReader';
import type { RequestOptions } from '../../platform/smb';
import type { ServiceContext } from '../context';

export function createRemoteSource(
  { adapters, servers }: ServiceContext,
  file: RemoteFile,
  options: RequestOptions,
): ByteSource {
  return {
    size: file.size,
    readRange: (offset, length) =>
      servers.runAtPath(file, (location) =>
        adapters.smb.openRead(location, offset, length, options),
      ),
  };
}
