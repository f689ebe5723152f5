export function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getMedian(values) {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return getMean([sortedValues[Math.floor(middleIndex)], sortedValues[Math.ceil(middleIndex)]]);
}
