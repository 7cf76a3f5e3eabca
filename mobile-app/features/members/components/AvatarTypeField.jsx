import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components';
import { useFeatureGate } from '../../../hooks';

/** Chooses one of `avatarTypes`. Without Plus, 'image' opens the paywall unless a photo is stored. */
export default function AvatarTypeField({ avatarTypes, hasStoredPhoto, value, onChange }) {
  const { t } = useTranslation();
  const requestFeature = useFeatureGate();

  function handleChange(avatarType) {
    const needsNewPhoto = avatarType === 'image' && !hasStoredPhoto;
    if (!needsNewPhoto || requestFeature('imageAvatars')) onChange(avatarType);
  }

  return (
    <SegmentedControl
      label={t('members.avatar')}
      options={avatarTypes.map((type) => ({
        value: type,
        label: t(`members.avatarTypes.${type}`),
      }))}
      value={value}
      onChange={handleChange}
    />
  );
}
