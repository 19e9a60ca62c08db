import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import type { FakeFileList } from '../../../dev/fake-smb/fakeShare';
import { crawlFakeShare } from '../../../test/support/crawlFakeShare';
import { buildJpeg } from '../../../test/support/photos/photoFixtures';
import { renderWithServices } from '../../../test/support/renderApp';
import { useViewedPhotoStore } from '../shared/photos/viewedPhoto';
import { PhotoTimeline } from './PhotoTimeline';

const JUNE = Date.UTC(2024, 5, 15, 12);
const DAY_MS = 86_400_000;

const Stack = createNativeStackNavigator();

function PhotosScreen() {
  return (
    <PhotoTimeline
      header={<Text>Header</Text>}
      emptyState={<Text>No photos</Text>}
      isRefreshing={false}
      onRefresh={jest.fn()}
    />
  );
}

async function renderTimeline(files: FakeFileList) {
  const test = await crawlFakeShare(files);
  renderWithServices(
    <Stack.Navigator>
      <Stack.Screen name="Photos" component={PhotosScreen} options={{ headerShown: false }} />
    </Stack.Navigator>,
    test,
  );
  return test;
}

function scrollTimeline(y: number) {
  const size = { width: 750, height: 1334 };
  fireEvent.scroll(screen.getByTestId('photo-timeline'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { ...size, height: 50_000 },
      layoutMeasurement: size,
    },
  });
}

const listMonths = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const createDailyPhotos = (count: number) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `${index}.jpg`,
      { modifiedAt: JUNE - index * DAY_MS },
    ]),
  );

it('shows the empty state under the header', async () => {
  await renderTimeline([]);
  expect(await screen.findByText('No photos')).toBeOnTheScreen();
  expect(screen.getByText('Header')).toBeOnTheScreen();
});

it('groups photos under their months, newest first', async () => {
  await renderTimeline({
    'old.jpg': { modifiedAt: Date.UTC(2019, 0, 15) },
    'new.jpg': { modifiedAt: JUNE },
  });
  await screen.findByRole('button', { name: /^old\.jpg/ });
  expect(listMonths()).toEqual(['June 2024', 'January 2019']);
});

it('shows a RAW pair and a Live Photo as one marked tile each', async () => {
  await renderTimeline(['IMG_1.JPG', 'IMG_1.CR3', 'IMG_2.HEIC', 'IMG_2.MOV']);
  expect(await screen.findByRole('button', { name: /^IMG_1\.JPG.*RAW$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^IMG_2\.HEIC.*Live Photo$/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(2);
});

it('shows a placeholder for a damaged photo', async () => {
  await renderTimeline({ 'damaged.jpg': { content: 'not a photo' } });
  expect(await screen.findByTestId('photo-placeholder')).toBeOnTheScreen();
});

it('mounts only the first rows of a long timeline', async () => {
  await renderTimeline(createDailyPhotos(2000));
  await screen.findByRole('button', { name: /^0\.jpg/ });
  expect(screen.getAllByRole('button').length).toBeLessThan(100);
});

it('holds its order while it is scrolled, and applies new dates back at the top', async () => {
  const test = await renderTimeline({ 'a.jpg': { content: await buildJpeg(), modifiedAt: JUNE } });
  await screen.findByRole('button', { name: /^a\.jpg/ });
  scrollTimeline(500);
  const getTimeline = jest.spyOn(test.services.photos, 'getTimeline');
  await act(() => test.services.photos.readPendingMetadata());
  act(() => test.services.events.emit('indexChanged'));
  await screen.findByRole('button', { name: /5 March 2024/ });
  expect(getTimeline).not.toHaveBeenCalled();
  expect(listMonths()).toEqual(['June 2024']);
  scrollTimeline(0);
  await waitFor(() => expect(listMonths()).toEqual(['March 2024']));
});

it('drops a deleted photo although it is scrolled', async () => {
  const test = await renderTimeline({
    'a.jpg': { modifiedAt: JUNE },
    'b.jpg': { modifiedAt: JUNE },
  });
  await screen.findByText('2 photos');
  scrollTimeline(500);
  test.share.remove('a.jpg');
  await act(() => test.crawl());
  expect(await screen.findByText('1 photo')).toBeOnTheScreen();
});

it.each([
  ['scrolls to a viewed photo that is off screen', '200.jpg', 1],
  ['stays in position for a viewed photo that is on screen', '1.jpg', 0],
])('%s', async (_, path, expectedScrollCount) => {
  const test = await renderTimeline(createDailyPhotos(400));
  await screen.findByRole('button', { name: /^0\.jpg/ });
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset').mockClear();
  const findPhotoId = jest.spyOn(test.services.photos, 'findPhotoId');
  await act(async () => {
    useViewedPhotoStore.setState({ file: test.getRemoteFile(path) });
    await findPhotoId.mock.results[0]?.value;
  });
  expect(scrollToOffset).toHaveBeenCalledTimes(expectedScrollCount);
});

it('names the month at the top on the scrubber', async () => {
  await renderTimeline(createDailyPhotos(400));
  await screen.findByRole('slider', { name: 'Date', value: { text: 'June 2024' } });
  scrollTimeline(600);
  expect(screen.getByRole('slider', { name: 'Date' })).toHaveAccessibilityValue({
    text: 'May 2024',
  });
});
