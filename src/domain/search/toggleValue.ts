/** `values` without `value` if it is there, and with `value` appended otherwise. */
export const toggleValue = <Value>(values: Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((candidate) => candidate !== value) : [...values, value];
