import { BLANK_GOAL_ITEM_DRAFT, LIMITS } from '@plumjar/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Field,
  IconButton,
  ListRow,
  ReorderList,
  SectionTitle,
  TextField,
} from '../../../components';
import { SIZES, SPACING } from '../../../constants';

/**
 * The form's `items`. Reordering is a separate mode, because its handle and buttons would leave no
 * room to type on a phone.
 */
export default function GoalItemFields({ control, hasError, scrollRef }) {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const { fields, append, remove, move } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  if (hasError && isReordering) setIsReordering(false);

  const canAddItem = fields.length < LIMITS.goalItemCount;
  const getItemName = (index) => t('specialPlans.item', { position: index + 1 });
  const getItemLabel = (field, index) => items[index]?.text || getItemName(index);
  const handleAdd = () =>
    append(BLANK_GOAL_ITEM_DRAFT, { focusName: `items.${fields.length}.text` });

  function renderTextField(field, index) {
    const addsItemOnSubmit =
      canAddItem && index === fields.length - 1 && Boolean(items[index]?.text);
    return (
      <Field
        key={field.id}
        control={control}
        name={`items.${index}.text`}
        component={TextField}
        isLabelHidden
        label={getItemName(index)}
        placeholder={getItemName(index)}
        submitBehavior={addsItemOnSubmit ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={addsItemOnSubmit ? handleAdd : undefined}
        trailing={
          <IconButton
            icon={X}
            variant="plain"
            tone="muted"
            label={t('specialPlans.removeItem', { position: index + 1 })}
            onPress={() => remove(index)}
          />
        }
      />
    );
  }

  const modeButton = fields.length > 1 && (
    <Button
      variant="text"
      label={isReordering ? t('common.done') : t('specialPlans.reorder')}
      isDisabled={hasError}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Card>
      <SectionTitle title={t('specialPlans.items')} trailing={modeButton} style={styles.heading} />
      {isReordering ? (
        <ReorderList
          items={fields}
          getLabel={getItemLabel}
          renderItem={(field, index) => <ListRow title={getItemLabel(field, index)} />}
          onReorder={(reorderedFields, { fromIndex, toIndex }) => move(fromIndex, toIndex)}
          scrollRef={scrollRef}
        />
      ) : (
        fields.map(renderTextField)
      )}
      {!isReordering && canAddItem && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('specialPlans.addItem')}
          onPress={handleAdd}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reserves the mode button's height, so that the fields do not move when it appears.
  heading: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.sm },
});
