// Images are records of their own, so that renaming their owner does not send the bytes again.
import * as v from 'valibot';
import { isInlineImage } from '../records/fields.js';
import { createRecord, reviseRecord } from '../records/revisions.js';
import { imageFields } from '../records/schemas.js';
import { findLiveRecord } from '../snapshot/readSnapshot.js';

/** A newly picked image in a form: `{ mimeType, data }`, with base64 data. */
export const newImageField = v.nullish(v.object(imageFields));

/** Whether `base64` is valid image data of at most LIMITS.imageBytes. */
export const fitsImageLimit = (base64) => v.is(imageFields.data, base64);

export const toDataUri = ({ mimeType, data }) => `data:${mimeType};base64,${data}`;

const findImage = (snapshot, imageId) =>
  imageId ? findLiveRecord(snapshot, 'images', { id: imageId }) : null;

/** Null when `imageId` is unset, deleted or not synced yet. Never a URL that would be fetched. */
export function findImageUri(snapshot, imageId) {
  if (isInlineImage(imageId)) return imageId;
  const image = findImage(snapshot, imageId);
  return image ? toDataUri(image) : null;
}

/** The tombstone drops the bytes. */
export function deleteImage(snapshot, imageId, context) {
  const image = findImage(snapshot, imageId);
  return image ? [reviseRecord(image, { deleted: true, data: '' }, context)] : [];
}

/**
 * Replaces, keeps or removes an owner's image.
 * @returns {{ imageId: string | null, images: object[] }} The id to store and the changed records.
 */
export function replaceImage(snapshot, { currentImageId, newImage, keepsCurrent }, context) {
  if (!newImage && keepsCurrent) return { imageId: currentImageId ?? null, images: [] };
  const tombstones = deleteImage(snapshot, currentImageId, context);
  if (!newImage) return { imageId: null, images: tombstones };
  const image = createRecord(newImage, context);
  return { imageId: image.id, images: [image, ...tombstones] };
}
