/** Returns the element at `index`, wrapping around the end of `values`. */
export function getCyclicValue(values, index) {
  return values[index % values.length];
}

/** Returns the ISO timestamp of the local `time` (HH:mm) on `date`. */
export function buildTimestamp(date, time) {
  return new Date(`${date}T${time}`).toISOString();
}
