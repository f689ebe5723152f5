export const TIME_ZONES = ['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'];

/** Sets the time zone until the current test ends. The default is Europe/London. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}
