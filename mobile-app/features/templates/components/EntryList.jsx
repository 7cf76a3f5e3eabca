import { LIMITS } from '@plumjar/core';
import Plus from 'lucide-react-native/icons/plus';
import { get, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AlertText, Button, Card, FoldRow, SectionTitle } from '../../../components';
import { translateValidationMessage } from '../../../i18n';

/** Folded to its title, unless it is new or invalid. */
function EntryCard({ titleName, placeholder, hasError, onRemove, children }) {
  const { t } = useTranslation();
  const typedTitle = useWatch({ name: titleName })?.trim();
  const title = typedTitle || placeholder;

  return (
    <Card isList>
      <FoldRow title={title} isInitiallyOpen={!typedTitle} hasError={hasError}>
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
 * @param {string} props.titleKey The entry's field that names it.
 * @param {() => object} props.createEntry
 * @param {React.ElementType} props.fieldsComponent Receives the entry's form path as `path`.
 */
export default function EntryList({ name, titleKey, createEntry, fieldsComponent: Fields }) {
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
          titleName={`${name}.${index}.${titleKey}`}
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
        onPress={() => append(createEntry(), { focusName: `${name}.${fields.length}.${titleKey}` })}
      />
    </>
  );
}
