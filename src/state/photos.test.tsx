import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../test/support/createTestServices';
import { renderWithServices } from '../../test/support/renderApp';
import type { RemoteFile } from '../lib/media/types';
import { usePhotoThumbnail } from './photos';

function Cell({ file }: { file: RemoteFile }) {
  usePhotoThumbnail(file);
  return null;
}

it('cancels the transfer of a thumbnail when its cell is recycled', async () => {
  const test = await createTestServices({ files: ['a.jpg', 'b.jpg'] });
  test.smb.onRequest = () => new Promise(() => {});
  const { rerender } = renderWithServices(<Cell file={test.getRemoteFile('a.jpg')} />, test);
  await waitFor(() => expect(test.smb.requests).toHaveLength(1));

  rerender(<Cell file={test.getRemoteFile('b.jpg')} />);

  await waitFor(() => expect(test.smb.requests).toHaveLength(2));
  expect(test.smb.requests.map(({ path, signal }) => [path, signal.aborted])).toEqual([
    ['a.jpg', true],
    ['b.jpg', false],
  ]);
});
