import { fileStore } from './fileStore';

// expo-file-system runs on the in-memory native module that it ships for Jest.
const DIRECTORY = { area: 'documents', path: 'downloads' };
const FILE = { area: 'documents', path: 'downloads/7/Film [1080p] #1 100% 🎬.srt' };

afterEach(() => fileStore.remove(DIRECTORY));

it('encodes every reserved character in a URI', () => {
  expect(fileStore.getUri(FILE)).toBe(
    'file:///mock/document/homereel/downloads/7/Film%20%5B1080p%5D%20%231%20100%25%20%F0%9F%8E%AC.srt',
  );
});

it('gives the core a plain path', () => {
  expect(fileStore.getAbsolutePath(FILE)).toBe(`/mock/document/homereel/${FILE.path}`);
});

it('creates the parents of a written file, and lists it under its plain name', async () => {
  await fileStore.writeFile(FILE, new Uint8Array(3));
  expect(await fileStore.listDirectory(DIRECTORY)).toEqual([{ name: '7', isDir: true, size: 0 }]);
  expect(await fileStore.listDirectory({ ...DIRECTORY, path: 'downloads/7' })).toEqual([
    { name: 'Film [1080p] #1 100% 🎬.srt', isDir: false, size: 3 },
  ]);
});

it('replaces the destination of a copy', async () => {
  const destination = { ...DIRECTORY, path: 'downloads/8/copy.srt' };
  await fileStore.writeFile(FILE, new Uint8Array(3));
  await fileStore.writeFile(destination, new Uint8Array(9));
  await fileStore.copyFile(FILE, destination);
  expect(await fileStore.getFileSize(destination)).toBe(3);
});

it('removes a directory with its contents', async () => {
  await fileStore.writeFile(FILE, new Uint8Array(3));
  await fileStore.remove(DIRECTORY);
  expect(await fileStore.getFileSize(FILE)).toBeNull();
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory(DIRECTORY)).toEqual([]);
});
