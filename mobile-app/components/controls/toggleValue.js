/** Returns a copy of `values` with `value` removed if it is present, or appended if it is not. */
export function toggleValue(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
