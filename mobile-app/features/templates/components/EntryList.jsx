import { LIMITS } from '@plumjar/core';
import Plus from 'lucide-react-native/icons/plus';
import { get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AlertText, Button, Card, EmojiTile, FoldRow, SectionTitle } from '../../../components';
import { translateValidationMessage } from '../../../i18n';

/** Folded to its title, unless it is new or invalid. */
function EntryCard({ path, summarizeEntry, placeholder, hasError, onRemove, children }) {
  const { t } = useTranslation();
  // A removed entry has no value during its last render.
  const summary = summarizeEntry(useWatch({ name: path }) ?? {});
  const typedTitle = summary.title?.trim();
  const title = typedTitle || placeholder;

  return (
    <Card isList>
      <FoldRow
        aria-label={title}
        leading={summary.emoji ? <EmojiTile emoji={summary.emoji} size={36} /> : null}
        summary={summary.detail}
        title={title}
        isInitiallyOpen={!typedTitle}
        hasError={hasError}
      >
        {children}
        <Button
          variant="danger"
          label={t('common.remove')}
          aria-label={t('templates.editor.removeNamed', { name: title })}
          onPress={onRemove}
        />
      </FoldRow>
    </Card>
  );
}

/**
 * Edits one of the template form's arrays.
 *
 * @param {object} props
 * @param {'items' | 'gifts'} props.name
 * @param {(entry: object) => { title: string, emoji?: string, detail?: string }} props.summarizeEntry
 * @param {() => object} props.createEntry
 * @param {React.ElementType} props.fieldsComponent Receives the entry's form path as `path`.
 */
export default function EntryList({ name, summarizeEntry, createEntry, fieldsComponent: Fields }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name });
  const { errors } = useFormState({ name });
  const listError = errors[name]?.message ?? errors[name]?.root?.message;

  return (
    <>
      <SectionTitle title={t(`templates.editor.${name}.title`)} />
      {fields.map(({ id }, index) => (
        <EntryCard
          key={id}
          path={`${name}.${index}`}
          summarizeEntry={summarizeEntry}
          placeholder={t(`templates.editor.${name}.untitled`)}
          hasError={Boolean(get(errors, `${name}.${index}`))}
          onRemove={() => remove(index)}
        >
          <Fields path={`${name}.${index}`} />
        </EntryCard>
      ))}
      {listError && <AlertText message={translateValidationMessage(t, listError)} />}
      <Button
        variant="secondary"
        icon={Plus}
        label={t(`templates.editor.${name}.add`)}
        isDisabled={fields.length >= LIMITS.templateItemCount}
        onPress={() => append(createEntry(), { shouldFocus: false })}
      />
    </>
  );
}
