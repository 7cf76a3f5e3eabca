// The system's photo picker runs outside the app, so it needs no permission request.
import { LIMITS, fitsImageLimit } from '@plumjar/core';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { IMAGE_FORMAT, cropImage } from './imageFormat';

/** Side lengths in pixels, tried in order. The last one fits the limit even uncompressed. */
const OUTPUT_SIZES = [384, 256, 120];
const SAVE_OPTIONS = { format: IMAGE_FORMAT, compress: 0.8, base64: true };

function getCenterSquare({ width, height }) {
  const size = Math.min(width, height);
  return {
    originX: Math.floor((width - size) / 2),
    originY: Math.floor((height - size) / 2),
    width: size,
    height: size,
  };
}

/** Passes the rendered image to `readImage`, then frees the native bitmaps. */
async function withRenderedImage(context, readImage) {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

async function shrinkImage(sourceImage) {
  for (const size of OUTPUT_SIZES) {
    const context = ImageManipulator.manipulate(sourceImage);
    cropImage(context, getCenterSquare(sourceImage)).resize({ width: size, height: size });
    const { base64 } = await withRenderedImage(context, (image) => image.saveAsync(SAVE_OPTIONS));
    if (fitsImageLimit(base64)) return { mimeType: `image/${IMAGE_FORMAT}`, data: base64 };
  }
  throw new Error(`Encoded image exceeds ${LIMITS.imageBytes} bytes at every output size`);
}

/** @type {import('../services/imagePicker.js').ImagePicker} */
export const imagePicker = {
  async pickImage() {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    if (canceled) return null;
    // The asset's own width and height may be 0, so the crop uses those of the decoded image.
    return withRenderedImage(ImageManipulator.manipulate(assets[0].uri), shrinkImage);
  },
};
