// `endHour` is exclusive.
const TIMES_OF_DAY = [
  { name: 'night', endHour: 5 },
  { name: 'morning', endHour: 12 },
  { name: 'afternoon', endHour: 17 },
  { name: 'evening', endHour: 24 },
];

function findTimeOfDay(nowMs) {
  const hour = new Date(nowMs).getHours();
  return TIMES_OF_DAY.find(({ endHour }) => hour < endHour);
}

/** Returns 'night', 'morning', 'afternoon' or 'evening' for the local time of `nowMs`. */
export function getTimeOfDay(nowMs) {
  return findTimeOfDay(nowMs).name;
}

export function getMillisecondsUntilNextTimeOfDay(nowMs) {
  const endMs = new Date(nowMs).setHours(findTimeOfDay(nowMs).endHour, 0, 0, 0);
  return endMs - nowMs;
}
