import type { RemoteFile } from '../../lib/media/types';
import type { TransferRequest } from '../../platform/downloader';
import type { ServiceContext } from '../context';
import { getDocumentPath } from './localFiles';

/** `partialPath` and `finalPath` are relative to the document directory. */
type CopyRequest = Omit<TransferRequest, 'source' | 'expected'>;

export function copyFile(
  { adapters, servers }: ServiceContext,
  file: RemoteFile,
  request: CopyRequest,
): Promise<void> {
  const { downloader, files } = adapters;
  return servers.runAtPath(file, (source) =>
    downloader.transferFile({
      ...request,
      source,
      expected: { size: file.size, modifiedAt: file.modifiedAt },
      partialPath: files.getAbsolutePath(getDocumentPath(request.partialPath)),
      finalPath: files.getAbsolutePath(getDocumentPath(request.finalPath)),
    }),
  );
}
