import { LIMITS } from '@plumjar/core';
import { useTranslation } from 'react-i18next';
import { Field, NumberField } from '../../../components';
import { GIFT_EMOJI } from '../../../constants';
import EmojiTextField from './EmojiTextField';

export default function GiftFields({ path }) {
  const { t } = useTranslation();

  return (
    <>
      <EmojiTextField
        name={`${path}.name`}
        emojiName={`${path}.icon`}
        emojiOptions={GIFT_EMOJI}
        label={t('templates.editor.giftName')}
      />
      <Field
        name={`${path}.cost`}
        component={NumberField}
        label={t('templates.editor.cost')}
        min={1}
        max={LIMITS.points}
      />
    </>
  );
}
