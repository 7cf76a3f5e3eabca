import { listTagNodes } from '@plumjar/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, Sheet } from '../../../components';
import { useFamilyQuery } from '../../../hooks';
import NewTagForm from './NewTagForm';
import TagOptions from './TagOptions';

/** A form field whose value is a tag id or null. It can also create a tag, which it then selects. */
export default function TagField({ label, value, onChange, error }) {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const nodes = useFamilyQuery(listTagNodes);

  function handleCreated(tag) {
    setIsCreating(false);
    onChange(tag.id);
  }

  return (
    <FieldFrame label={label} error={error}>
      <TagOptions
        nodes={nodes}
        label={label ?? t('tags.tag')}
        emptyLabel={t('tags.noTag')}
        value={value}
        onChange={onChange}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t('tags.newTitle')}
        onPress={() => setIsCreating(true)}
      />
      <Sheet isOpen={isCreating} onClose={() => setIsCreating(false)} title={t('tags.newTitle')}>
        <NewTagForm onCreated={handleCreated} />
      </Sheet>
    </FieldFrame>
  );
}
