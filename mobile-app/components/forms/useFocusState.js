import { useState } from 'react';

/** Tracks the focus of an input, and forwards its blur to `onBlur`. */
export function useFocusState(onBlur) {
  const [isFocused, setIsFocused] = useState(false);

  return {
    isFocused,
    handleFocus: () => setIsFocused(true),
    handleBlur: () => {
      setIsFocused(false);
      onBlur?.();
    },
  };
}
