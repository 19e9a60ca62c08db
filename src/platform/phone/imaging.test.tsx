import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { videoProbeModule } from '../../../modules/video-probe';
import { fileStore } from './fileStore';
import { imageResizer } from './imageResizer';
import { videoProbe } from './videoProbe';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('../../../modules/video-probe', () => ({
  videoProbeModule: { readVideoInfo: jest.fn(), extractFrameWithVlc: jest.fn() },
}));

const destination = { area: 'cache', path: 'thumbnails/0/1.jpg' };
const REQUEST = { sourceUri: 'http://127.0.0.1:1/token', maxSize: 400, destination };
const FRAME_REQUEST = { ...REQUEST, positionRatio: 0.1 };
const VIDEO_INFO = { durationSec: 61.2345, width: 1920, height: 1080 };

function writeTemporaryFile(name) {
  const file = new File(Paths.cache, name);
  file.write('jpeg');
  return file.uri;
}

const release = jest.fn();
const rotate = jest.fn();
const saveAsync = jest.fn();

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  await fileStore.remove(destination);
  Image.loadAsync.mockResolvedValue({ release });
  const renderAsync = async () => ({ release, saveAsync });
  ImageManipulator.manipulate.mockReturnValue({ release, rotate, renderAsync });
  saveAsync.mockImplementation(async () => {
    return { uri: writeTemporaryFile('saved.jpg'), width: 400, height: 300 };
  });
  getThumbnailAsync.mockImplementation(async () => ({ uri: writeTemporaryFile('frame.jpg') }));
  videoProbeModule.readVideoInfo.mockResolvedValue(VIDEO_INFO);
});

describe('imageResizer', () => {
  it('decodes at the reduced size and moves the rotated result to the destination', async () => {
    const size = await imageResizer.resizeImage({ ...REQUEST, rotationDegrees: 90 });

    expect(Image.loadAsync).toHaveBeenCalledWith(REQUEST.sourceUri, {
      maxWidth: 400,
      maxHeight: 400,
    });
    expect(rotate).toHaveBeenCalledWith(90);
    expect(size).toEqual({ width: 400, height: 300 });
    expect(await fileStore.getFileSize(destination)).toBe(4);
  });

  it('releases its native objects when saving fails', async () => {
    saveAsync.mockRejectedValue(new Error('disk full'));
    await expect(imageResizer.resizeImage(REQUEST)).rejects.toThrow('disk full');
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe('videoProbe', () => {
  it('asks the system for the frame in whole milliseconds', async () => {
    expect(await videoProbe.extractFrame(FRAME_REQUEST)).toEqual(VIDEO_INFO);
    expect(getThumbnailAsync.mock.lastCall[1].time).toBe(6123);
  });

  it('deletes the full-size frame', async () => {
    await videoProbe.extractFrame(FRAME_REQUEST);
    expect(new File(Paths.cache, 'frame.jpg').exists).toBe(false);
  });

  it('uses VLC on iOS for a file that the system cannot open', async () => {
    videoProbeModule.readVideoInfo.mockRejectedValue(new Error('unsupported'));
    const frameUri = writeTemporaryFile('vlc.jpg');
    videoProbeModule.extractFrameWithVlc.mockResolvedValue({ ...VIDEO_INFO, frameUri });

    expect(await videoProbe.extractFrame(FRAME_REQUEST)).toEqual(VIDEO_INFO);
    expect(Image.loadAsync.mock.lastCall[0]).toBe(frameUri);
  });

  it('rejects such a file on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    videoProbeModule.readVideoInfo.mockRejectedValue(new Error('unsupported'));
    await expect(videoProbe.extractFrame(FRAME_REQUEST)).rejects.toThrow('unsupported');
  });
});
