import { SaveFormat } from 'expo-image-manipulator';

// JPEG would turn a transparent background black.
export const IMAGE_FORMAT = SaveFormat.WEBP;

export const cropImage = (context, rectangle) => context.crop(rectangle);
