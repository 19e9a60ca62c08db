import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCrawledLibrary } from '../../../test/support/crawledLibrary';
import { browseTo } from '../../../test/support/libraryFlow';
import { renderApp, renderWithServices } from '../../../test/support/renderApp';
import { Text } from '../../ui/Text';
import { LibraryScreen } from './LibraryScreen';

// Every part of the screen displays text, so the renders of `Text` show which parts rendered.
jest.mock('../../ui/Text', () => {
  const actual = jest.requireActual('../../ui/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});

const MOVIE_COUNT = 600;
/** Jest measures each row as 100 high in a list that is 852 high. */
const MAX_MOUNTED_ROW_COUNT = 20;

function createMovieFiles(count) {
  return Array.from({ length: count }, (_, index) => `Movies/Film ${index} (2000).mkv`);
}

it('re-renders only the banner on crawl progress', async () => {
  const test = await createCrawledLibrary(createMovieFiles(6));
  const listeners = new Set();
  let progress = [];
  Object.assign(test.services.crawl, {
    getProgress: () => progress,
    subscribeToProgress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  function reportProgress(videoCount) {
    progress = [
      {
        shareId: test.shareId,
        directoryCount: 1,
        fileCount: videoCount,
        videoCount,
        photoCount: 0,
      },
    ];
    act(() => listeners.forEach((listener) => listener()));
  }
  const Stack = createNativeStackNavigator();
  renderWithServices(
    <Stack.Navigator>
      <Stack.Screen name="Library" component={LibraryScreen} />
    </Stack.Navigator>,
    test,
  );
  await screen.findByRole('button', { name: 'Film 5, 2000' });
  reportProgress(1);

  Text.mockClear();
  reportProgress(1200);
  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([
    'Indexing',
    '1,200 videos · 0 images',
  ]);
});

it('mounts about a screenful of the grid, and loads further pages on scroll', async () => {
  await renderApp(await createCrawledLibrary(createMovieFiles(MOVIE_COUNT)));
  await screen.findByRole('button', { name: 'Film 0, 2000' });
  const grid = screen.getByTestId('tile-grid');
  const countTiles = () => screen.getAllByLabelText(/^Film \d+, 2000$/).length;
  const columnCount = screen.UNSAFE_getAllByProps({ testID: 'tile-grid' })[0].props.data[0].length;
  expect(countTiles()).toBeLessThan(MAX_MOUNTED_ROW_COUNT * columnCount);

  const y = (150 / columnCount) * 100;
  await waitFor(() => {
    fireEvent.scroll(grid, {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 393, height: y },
        layoutMeasurement: { width: 393, height: 852 },
      },
    });
    expect(screen.getByLabelText('Film 152, 2000')).toBeOnTheScreen();
  });
  expect(countTiles()).toBeLessThan(MAX_MOUNTED_ROW_COUNT * columnCount);
});

it('mounts about a screenful of a directory in Browse', async () => {
  await renderApp(await createCrawledLibrary(createMovieFiles(MOVIE_COUNT)));
  await browseTo('Movies');
  await screen.findByText(`${MOVIE_COUNT} items`);
  expect(screen.getAllByLabelText(/^Film .*\.mkv$/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
