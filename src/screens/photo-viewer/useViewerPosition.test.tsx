import { act, waitFor } from '@testing-library/react-native';
import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { renderWithServices } from '../../../test/support/renderApp';
import { useViewerPosition } from './useViewerPosition';

it('moves its window near the end of the loaded files, and keeps the current one', async () => {
  const test = await crawlFakeShare(Array.from({ length: 600 }, (_, index) => `${index}.jpg`));
  const parameters = { file: test.getRemoteFile('599.jpg'), scope: 'timeline' } as const;
  const recordPosition = jest.fn();
  const getPosition = () => recordPosition.mock.lastCall[0];
  function Probe() {
    recordPosition(useViewerPosition(parameters));
    return null;
  }
  renderWithServices(<Probe />, test);
  await waitFor(() => expect(getPosition().files).toHaveLength(201));

  act(() => getPosition().selectIndex(200));

  await waitFor(() => expect(getPosition().files).toHaveLength(401));
  expect(getPosition()).toMatchObject({ index: 200, file: { path: '399.jpg' } });
});
