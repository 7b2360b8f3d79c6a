import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createRef } from 'react';

import { camera } from '@/adapters/camera';
import { photoPicker } from '@/adapters/photoPicker';

import { disk, resetDisk } from './memoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));
jest.mock('expo-camera', () => ({ Camera: {}, CameraView: 'CameraView' }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));

/** A mock image's content is its size, such as "4000x3000". */
function createContext(uri) {
  let [width, height] = disk.files.get(uri).split('x').map(Number);
  const context = {
    release() {},
    resize(size) {
      ({ width, height } = size);
      return context;
    },
    async renderAsync() {
      if (!width) throw new Error('Cannot decode');
      const saveAsync = async () => {
        disk.files.set('cache/ImageManipulator/output', `${width}x${height}`);
        return { uri: 'cache/ImageManipulator/output', base64: `${width}x${height}` };
      };
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

function createAsset(content, index = 0) {
  const uri = `cache/ImagePicker/${index}`;
  disk.files.set(uri, content);
  return { uri };
}

function selectPhotos(...contents) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: contents.map(createAsset) });
}

beforeEach(() => {
  resetDisk();
  ImageManipulator.manipulate = createContext;
});

test.each([
  ['4000x3000', '1600x1200'],
  ['3000x4000', '1200x1600'],
  ['800x600', '800x600'],
  ['9000x1', '1600x1'],
])('a picked photo of %s becomes a JPEG of %s', async (size, expectedSize) => {
  selectPhotos(size);

  expect(await photoPicker.pickPhotos(3)).toEqual([`data:image/jpeg;base64,${expectedSize}`]);
});

test('photos beyond maxCount are dropped and no file remains', async () => {
  selectPhotos('1x1', '2x2', '3x3');

  expect(await photoPicker.pickPhotos(2)).toHaveLength(2);
  expect(disk.files.size).toBe(0);
});

test('no file remains when one photo cannot be decoded', async () => {
  selectPhotos('1x1', 'corrupt', '3x3');

  await expect(photoPicker.pickPhotos(3)).rejects.toThrow('Cannot decode');
  expect(disk.files.size).toBe(0);
});

test('cancelling the picker yields no photos', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(3)).toEqual([]);
});

test('a selection made while the activity was destroyed is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [createAsset('20x10')] });

  expect(await photoPicker.getPendingPhotos()).toEqual(['data:image/jpeg;base64,20x10']);
});

test.each([null, { code: 'ERR_PICKER' }])(
  'the pending result %j yields no photos',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual([]);
  },
);

test('the camera takes a silent, resized photo and leaves no file', async () => {
  const takePictureAsync = jest.fn(async () => createAsset('3200x2400'));
  const cameraRef = createRef();
  render(<camera.View ref={cameraRef} facing="back" />, {
    createNodeMock: () => ({ takePictureAsync }),
  });

  expect(await cameraRef.current.takePhoto()).toBe('data:image/jpeg;base64,1600x1200');
  expect(takePictureAsync).toHaveBeenCalledWith({ shutterSound: false });
  expect(disk.files.size).toBe(0);
});
