import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmojiTile, FieldFrame, IconButton } from '../../../components';
import { SPACING } from '../../../constants';
import { useBusyHandler } from '../../../hooks';
import { useServices } from '../../../services/AppContext';
import { usePhotoUri } from '../hooks/usePhotoUri';

const PREVIEW_SIZE = 112;

/**
 * Picks a photo from the library and previews it.
 *
 * @param {object} props
 * @param {import('../../../services/imagePicker.js').PickedImage | null} props.value
 * @param {(image: object) => void} props.onChange
 * @param {string | null} [props.storedImageId] Previewed while `value` is null.
 * @param {() => void} [props.onRemove] Adds a button that removes the photo.
 */
export default function PhotoField({ value, onChange, storedImageId, onRemove, error }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const [hasPickFailed, setHasPickFailed] = useState(false);
  const photoUri = usePhotoUri(value, storedImageId);

  const [handlePick, isPicking] = useBusyHandler(async () => {
    setHasPickFailed(false);
    try {
      const image = await imagePicker.pickImage();
      if (image) onChange(image);
    } catch (pickError) {
      console.warn('Failed to read the picked image', pickError);
      setHasPickFailed(true);
    }
  });

  return (
    <FieldFrame error={hasPickFailed ? t('photos.unreadable') : error}>
      {photoUri && <EmojiTile imageUri={photoUri} size={PREVIEW_SIZE} style={styles.preview} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={photoUri ? t('photos.change') : t('photos.choose')}
          isBusy={isPicking}
          onPress={handlePick}
          style={styles.pickButton}
        />
        {photoUri && onRemove && (
          <IconButton icon={X} variant="tinted" label={t('photos.remove')} onPress={onRemove} />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', marginBottom: SPACING.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  pickButton: { flex: 1 },
});
