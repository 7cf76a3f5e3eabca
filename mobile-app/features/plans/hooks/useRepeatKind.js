import { useFormContext, useWatch } from 'react-hook-form';

/** Returns the plan form's repeat kind and its setter. */
export function useRepeatKind() {
  const { control, setValue, trigger } = useFormContext();
  const kind = useWatch({ control, name: 'repeat.kind' });

  function setKind(nextKind) {
    setValue('repeat.kind', nextKind, { shouldDirty: true });
    // The unit of the interval depends on the kind.
    setValue('repeat.interval', '1', { shouldDirty: true });
    trigger('repeat');
  }

  return [kind, setKind];
}
