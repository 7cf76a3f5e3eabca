import { LIMITS } from '@plumjar/core';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { WEBP: 'webp' },
}));

const SMALL_BASE64 = 'AAAA';
const OVERSIZED_BASE64 = 'A'.repeat(LIMITS.imageBytes * 2);

/** The user picks a 4000 × 3000 photo, for which the picker reports no dimensions. */
function mockPickedPhoto() {
  const image = {
    width: 4000,
    height: 3000,
    saveAsync: jest.fn().mockResolvedValue({ base64: SMALL_BASE64 }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/photo.heic', width: 0, height: 0 }],
  });
  return { context, image };
}

test('the library is opened for images only', async () => {
  mockPickedPhoto();
  await imagePicker.pickImage();
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
});

test('cancelling resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await imagePicker.pickImage()).toBeNull();
});

test('a photo is cropped to its centre square', async () => {
  const { context } = mockPickedPhoto();
  await imagePicker.pickImage();
  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
});

test('a photo is returned as base64 WebP', async () => {
  const { image } = mockPickedPhoto();
  expect(await imagePicker.pickImage()).toEqual({ mimeType: 'image/webp', data: SMALL_BASE64 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'webp', compress: 0.8, base64: true });
});

test('a result over the byte limit is encoded again at a smaller size', async () => {
  const { context, image } = mockPickedPhoto();
  image.saveAsync.mockResolvedValueOnce({ base64: OVERSIZED_BASE64 });
  expect((await imagePicker.pickImage()).data).toBe(SMALL_BASE64);
  expect(context.resize).toHaveBeenLastCalledWith({ width: 256, height: 256 });
});

test('a file that cannot be decoded rejects', async () => {
  const { context } = mockPickedPhoto();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(imagePicker.pickImage()).rejects.toThrow('Could not load the image');
});
