import { findImageUri, toDataUri } from '@plumjar/core';
import { useFamilyQuery } from '../../../hooks';

/** The URI of the photo that a form shows: `newImage` if one was picked, else the stored one. */
export function usePhotoUri(newImage, storedImageId) {
  const storedImageUri = useFamilyQuery(findImageUri, storedImageId);
  return newImage ? toDataUri(newImage) : storedImageUri;
}
