import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  ColorSwatches,
  EmojiGrid,
  Field,
  SegmentedControl,
  TextField,
} from '../../../components';
import { AVATAR_EMOJI, SIZES } from '../../../constants';

const AVATAR_TYPES = ['emoji', 'color'];

/** The name and avatar fields, shared by first run and the member editor. */
export default function MemberFields({ control, emojiOptions = AVATAR_EMOJI }) {
  const { t } = useTranslation();
  const draft = useWatch({ control });
  const preview = { ...draft, avatarValue: draft[draft.avatarType] };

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
        component={SegmentedControl}
        label={t('members.avatar')}
        options={AVATAR_TYPES.map((value) => ({ value, label: t(`members.avatarTypes.${value}`) }))}
      />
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
