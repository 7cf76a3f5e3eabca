import { changeRepeatKind, moveRepeatStart } from '@plumjar/core';
import { useFormContext, useWatch } from 'react-hook-form';

/**
 * Returns the plan form's repeat kind, and the setters that change several fields together.
 * `date` and `repeat.startDate` always hold the same value.
 */
export function useSchedule() {
  const { control, getFieldState, getValues, setValue, trigger } = useFormContext();
  const kind = useWatch({ control, name: 'repeat.kind' });

  function updateRepeat(reviseRepeat, value) {
    const isEndDateFixed = getFieldState('repeat.endDate').isTouched;
    const repeat = reviseRepeat(getValues('repeat'), value, { isEndDateFixed });
    setValue('repeat', repeat, { shouldDirty: true });
    setValue('date', repeat.startDate, { shouldDirty: true });
    trigger(['date', 'repeat']);
  }

  return {
    kind,
    setKind: (nextKind) => updateRepeat(changeRepeatKind, nextKind),
    setDate: (date) => updateRepeat(moveRepeatStart, date),
  };
}
