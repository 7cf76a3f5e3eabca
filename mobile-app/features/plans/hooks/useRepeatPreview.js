import { previewRepeat } from '@plumjar/core';
import { useWatch } from 'react-hook-form';

/** The result of previewRepeat() for the plan form's current values. */
export function useRepeatPreview() {
  const [repeat, memberIds, turnUnit] = useWatch({ name: ['repeat', 'memberIds', 'turnUnit'] });
  return previewRepeat({ repeat, memberIds, turnUnit });
}
