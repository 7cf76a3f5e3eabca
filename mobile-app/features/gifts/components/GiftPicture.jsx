import { findImageUri } from '@plumjar/core';
import { EmojiTile } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import { getGiftEmoji } from '../services/getGiftEmoji';

/** A gift's photo, or its emoji if it has none. Other props go to EmojiTile. */
export default function GiftPicture({ icon, imageId, ...tileProps }) {
  const imageUri = useFamilyQuery(findImageUri, imageId);
  return <EmojiTile emoji={getGiftEmoji(icon)} imageUri={imageUri} {...tileProps} />;
}
