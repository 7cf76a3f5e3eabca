import { SaveFormat } from 'expo-image-manipulator';

// Safari's canvas cannot encode WebP.
export const IMAGE_FORMAT = SaveFormat.JPEG;

/** Crops onto white, because JPEG would turn a transparent background black. */
export const cropImage = (context, rectangle) =>
  context.extent({ ...rectangle, backgroundColor: 'white' });
