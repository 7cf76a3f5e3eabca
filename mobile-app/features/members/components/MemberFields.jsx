import { AVATAR_TYPES } from '@plumjar/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ColorSwatches, EmojiGrid, Field, TextField } from '../../../components';
import { AVATAR_EMOJI, SIZES } from '../../../constants';
import { PhotoField, usePhotoUri } from '../../photos';
import AvatarTypeField from './AvatarTypeField';

/** A photo avatar without a photo is saved as a colour avatar, so it is previewed as one. */
function createAvatarPreview({ name, avatarType, emoji, color }, photoUri) {
  const avatarValue = { emoji, color, image: photoUri }[avatarType];
  return avatarValue
    ? { name, avatarType, avatarValue }
    : { name, avatarType: 'color', avatarValue: color };
}

/** The name and avatar fields, shared by first run and the member editor. */
export default function MemberFields({
  control,
  storedImageId,
  avatarTypes = AVATAR_TYPES,
  emojiOptions = AVATAR_EMOJI,
}) {
  const { t } = useTranslation();
  const draft = useWatch({ control });
  const preview = createAvatarPreview(draft, usePhotoUri(draft.newImage, storedImageId));

  return (
    <Card>
      <Field
        control={control}
        name="name"
        component={TextField}
        label={t('members.name')}
        autoCapitalize="words"
        returnKeyType="done"
        sideControl={<Avatar member={preview} size={SIZES.field} />}
      />
      <Field
        control={control}
        name="avatarType"
        component={AvatarTypeField}
        avatarTypes={avatarTypes}
        hasStoredPhoto={Boolean(storedImageId)}
      />
      {draft.avatarType === 'image' && (
        <Field
          control={control}
          name="newImage"
          component={PhotoField}
          storedImageId={storedImageId}
        />
      )}
      {draft.avatarType === 'emoji' && (
        <Field
          control={control}
          name="emoji"
          component={EmojiGrid}
          label={t('members.chooseEmoji')}
          options={emojiOptions}
        />
      )}
      {draft.avatarType === 'color' && (
        <Field
          control={control}
          name="color"
          component={ColorSwatches}
          label={t('members.chooseColor')}
        />
      )}
    </Card>
  );
}
